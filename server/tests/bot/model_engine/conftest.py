import pytest

from tests.support.model_server import enable_model


@pytest.fixture(autouse=True)
def model(simulator, monkeypatch):
    return enable_model(simulator, monkeypatch)
