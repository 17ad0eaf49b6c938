import pytest

from tests.support.stub_internet import PUBLIC_ADDRESS, StubInternet
from tests.support.websites import SITE_HOST, Website


@pytest.fixture
def internet(monkeypatch):
    internet = StubInternet({SITE_HOST: PUBLIC_ADDRESS, "example.org": PUBLIC_ADDRESS})
    internet.install_stubs(monkeypatch)
    return internet


@pytest.fixture
def website(internet, owner_client, worker):
    return Website(internet, owner_client, worker)
