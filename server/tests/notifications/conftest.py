import pytest

from tests.support.echo_engine import EchoEngine


@pytest.fixture(autouse=True)
def engine(monkeypatch):
    """Replace the engines, but not the acknowledgement of an opt-out."""
    monkeypatch.setattr("shopbell.bot.replies.draft_answer", EchoEngine().draft_reply)


@pytest.fixture
def expo(simulator):
    return simulator.services["expo_push"]
