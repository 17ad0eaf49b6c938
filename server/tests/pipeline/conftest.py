import pytest

from tests.support.echo_engine import EchoEngine


@pytest.fixture(autouse=True)
def engine(monkeypatch):
    engine = EchoEngine()
    monkeypatch.setattr("shopbell.workers.replies.draft_reply", engine.draft_reply)
    return engine
