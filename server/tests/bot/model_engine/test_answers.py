import pytest

from dev.simulator.services.model_server import build_message_response, build_tool_call_response
from shopbell.core.database import db
from shopbell.models.conversation import ConversationMode
from shopbell.models.knowledge_item import KnowledgeSource
from shopbell.models.notification import Notification, NotificationType
from shopbell.services.localization import Localizer
from tests.support.database import list_rows, update_row
from tests.support.factories import KnowledgeItemFactory, ProductFactory
from tests.support.media import build_content

DISCLOSURE = "virtual assistant"


def test_plain_question_takes_one_model_call(chat, model, business):
    KnowledgeItemFactory(business=business)

    chat.send_message("Do you deliver?")

    assert chat.replies[0].startswith("We deliver to the city centre for $5.")
    assert (chat.messages[-1].trace.engine, len(model.requests)) == ("model", 1)


def test_trace_names_the_entry_that_the_reply_resembles(chat, model, business):
    KnowledgeItemFactory(business=business, title="Parking", body="There is a garage next door.")
    entry = KnowledgeItemFactory(business=business)
    model.queue_responses("Yes, we deliver to the city centre for $5.")

    chat.send_message("Could somebody bring it round?")

    assert [source.id for source in chat.messages[-1].trace.sources] == [str(entry.id)]


def test_trace_names_the_product_of_a_translated_reply(chat, model, business):
    product = ProductFactory(business=business)
    model.queue_responses("El pastel de cítricos cuesta $28.00.")

    chat.send_message("Hola, ¿precio?")

    assert chat.messages[-1].trace.sources[0].id == str(product.id)


def test_only_first_reply_has_disclosure(chat, model):
    model.queue_responses("Hello!", "Hello again!")

    chat.send_message("Hello")
    chat.send_message("Good morning")

    assert [DISCLOSURE in reply for reply in chat.replies] == [True, False]


@pytest.mark.parametrize(
    "responses",
    [
        ["<think>Plan the answer.</think>We bake daily."],
        [build_message_response("We bake daily.", reasoning="Plan the answer.")],
        ["We bake **daily**."],
        [build_message_response("We bake daily. And we al", finish_reason="length")],
        ['```json\n{"name": "search_knowledge", "arguments": {}}\n```', "We bake daily."],
        ["<tool_call>search_knowledge</tool_call>", "We bake daily."],
        ['search_knowledge(query="baking")', "We bake daily."],
    ],
)
def test_customer_receives_plain_complete_text(chat, model, business, responses):
    update_row(business, disclose_bot=False)
    model.queue_responses(*responses)

    chat.send_message("How often do you bake?")

    assert chat.replies == ["We bake daily."]


def test_promise_of_person_without_tool_call_notifies_owner(chat, model):
    model.queue_responses("Someone from our team will get back to you.")

    chat.send_message("Can you make a cake shaped like a boat?")

    assert chat.conversation.needs_attention
    assert [row.type for row in list_rows(Notification)] == [NotificationType.HANDOFF]


def test_promise_after_request_for_person_starts_takeover(chat, model):
    model.queue_responses("Of course, a colleague will reply soon.")

    chat.send_message("I want to talk to a human")

    assert chat.conversation.mode is ConversationMode.HUMAN


@pytest.mark.parametrize(
    ("question", "guess"),
    [
        ("Is the lemon tart nut-free?", "It is!"),
        ("Is the lemon tart nut-free?", "It has no nuts, but a colleague will confirm."),
        ("Can I eat the lemon tart while pregnant?", "Absolutely."),
        ("Can I get a refund?", "Within a month, yes."),
        ("Is there a student discount?", "No, sorry."),
    ],
)
def test_uncovered_sensitive_question_is_handed_off(chat, model, business, question, guess):
    ProductFactory(business=business)
    model.queue_responses(guess)

    chat.send_message(question)

    assert guess not in chat.replies[0]
    assert chat.conversation.needs_attention


def test_covered_sensitive_question_is_answered(chat, model, business):
    KnowledgeItemFactory(business=business, title="Ingredients", body="We never use nuts.")
    model.queue_responses("Yes, we never use nuts.")

    chat.send_message("I'm allergic to nuts. Is the tart OK?")

    assert chat.replies[0].startswith("Yes, we never use nuts.")


@pytest.mark.parametrize(
    ("title", "body"),
    [
        ("Menu", "Our famous lemon tart, baked daily, is just $22."),
        ("Lemon tart | Lemon Tree", "Baked daily.\nPrice: $22"),
    ],
)
def test_product_price_replaces_older_crawled_price(chat, model, business, title, body):
    ProductFactory(business=business)
    KnowledgeItemFactory(business=business, source=KnowledgeSource.WEBSITE, title=title, body=body)
    model.queue_responses("It's $22.")

    chat.send_message("How much is the lemon tart?")

    assert "$28.00" in chat.replies[0]
    assert "$22" not in chat.replies[0]


def test_reply_in_language_of_instructions_gets_portuguese_handoff(chat, model, business):
    update_row(business, language="zh", instructions="请保持礼貌。")
    model.queue_responses("抱歉，我不确定，同事会尽快回复您。")

    chat.send_message("Olá, vocês fazem bolos de casamento?")

    assert Localizer("pt").render_text("replies.unsure") in chat.replies[0]


def test_unreadable_file_is_answered_without_model_call(chat, model, stopped_clock):
    chat.send_message(media=build_content(b"\x00\x01\x02", "archive.bin"))

    assert len(chat.replies) == 1
    assert not model.requests


def test_no_database_connection_is_held_during_model_calls(chat, model, business, worker):
    KnowledgeItemFactory(business=business)
    pool = db.engine.pool
    connection_counts = []

    def record_connection_count(_body):
        connection_counts.append(pool.checkedout())
        return build_tool_call_response("search_knowledge", query="delivery")

    model.queue_responses(record_connection_count, record_connection_count)
    chat.post_message("Do you deliver?")
    db.session.commit()

    worker.run_queued_tasks()

    assert connection_counts == [0, 0]
