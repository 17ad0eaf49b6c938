import pytest

from shopbell.bot.replies import draft_reply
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
