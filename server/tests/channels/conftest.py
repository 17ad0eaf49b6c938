import pytest

from shopbell.bot.replies import draft_reply
from tests.support.chats import create_chat
from tests.support.echo_engine import EchoEngine

DRAFT_FUNCTION_PATHS = (
    "shopbell.workers.replies.draft_reply",
    "shopbell.workers.comments.draft_reply",
)


@pytest.fixture(autouse=True)
def engine(monkeypatch):
    engine = EchoEngine()
    for path in DRAFT_FUNCTION_PATHS:
        monkeypatch.setattr(path, engine.draft_reply)
    return engine


@pytest.fixture
def built_in_engine(engine, monkeypatch):
    for path in DRAFT_FUNCTION_PATHS:
        monkeypatch.setattr(path, draft_reply)


@pytest.fixture
def provider():
    """Override or parametrize this fixture to run a test on other providers."""
    return "whatsapp"


@pytest.fixture
def chat(provider, business, simulator, worker):
    return create_chat(business, simulator.services[provider], worker)
