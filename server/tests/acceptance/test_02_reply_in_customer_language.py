from datetime import timedelta

import pytest
from lingua import Language, LanguageDetectorBuilder

from tests.support.chats import create_chat
from tests.support.factories import ProductFactory
from tests.support.providers import DIRECT_MESSAGE_PROVIDERS


@pytest.mark.parametrize("provider", DIRECT_MESSAGE_PROVIDERS)
def test_spanish_question_gets_a_spanish_reply_by_name_and_stays_unread(
    provider, business, simulator, worker, owner_client
):
    ProductFactory(business=business, name="Tarta de limón")
    chat = create_chat(business, simulator.services[provider], worker)

    chat.post_message("Hola, ¿precio?")
    worker.run_queued_tasks(max_wait=timedelta(seconds=10))

    [reply] = chat.replies
    detector = LanguageDetectorBuilder.from_languages(Language.ENGLISH, Language.SPANISH).build()
    assert detector.detect_language_of(reply) == Language.SPANISH
    assert "Lucía" in reply
    [conversation] = owner_client.get("/api/v1/conversations").json["items"]
    assert conversation["unread"]
