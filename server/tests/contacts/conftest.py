import pytest

from tests.support.echo_engine import EchoEngine


@pytest.fixture(autouse=True)
def engine(monkeypatch):
    monkeypatch.setattr("shopbell.workers.replies.draft_reply", EchoEngine().draft_reply)
