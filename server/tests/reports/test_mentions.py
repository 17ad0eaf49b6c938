from uuid import uuid4

import pytest
from hypothesis import given, strategies

from shopbell.bot.topics.mentions import MAX_LABEL_LENGTH, extract_mentions
from shopbell.bot.topics.snapshots import group_messages
from shopbell.core.clock import get_current_time
from shopbell.services.reports.snapshots import CustomerMessage, MessageSample


def build_message(text, language="en"):
    return CustomerMessage(uuid4(), uuid4(), get_current_time(), text, language, "Maya Singh")


def list_mentions(text):
    return [(mention.kind, mention.text) for mention in extract_mentions(build_message(text))]


def list_group_sizes(texts, language="en"):
    messages = [build_message(text, language) for text in texts]
    sample = MessageSample(messages, get_current_time(), is_truncated=False)
    return [len(group) for group in group_messages(sample, uses_model=False)]


@pytest.mark.parametrize(
    "text",
    [
        "Hello!",
        "Hi, how are you?",
        "Thanks a lot 🙏",
        "Hola, buenos días",
        "???",
        "My name is John Carter",
        "+1 202 555 0114",
        "john@example.com",
        "18 Orchard Lane",
        "Deliver to 18 Orchard Lane",
        "I want 2 lemon tarts",
        "delivery please",
        "Loved the quick delivery",
    ],
)
def test_text_that_asks_nothing_has_no_mention(text):
    assert list_mentions(text) == []


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("Good morning! Do you deliver? Thanks", "Do you deliver?"),
        ("hi how much is delivery", "How much is delivery"),
        ("Hello, this is John, do you deliver?", "Do you deliver?"),
        ("my name is john carter, is there parking?", "Is there parking?"),
        ("Is the cake for maya singh ready?", "Is the cake for … ready?"),
        ("can you deliver to 18 orchard lane?", "Can you deliver to …?"),
        ("Can you send the menu to john@example.com?", "Can you send the menu to …?"),
        ("Can you send the menu to +1 (202) 555-0114?", "Can you send the menu to …?"),
        ("Hi I'm John do you deliver?", "I'm … do you deliver?"),
        ("Is Mrs Robinson's cake ready?", "Is Mrs … cake ready?"),
        ("Can you come to 4 Elm Road early?", "Can you come to … early?"),
        ("Are you a bot?", "Are you a bot?"),
        ("Where is my order #1042?", "Where is my order …?"),
        ("Do you have salt and pepper rolls?", "Do you have salt and pepper rolls?"),
        ("What if my cake arrived damaged?", "What if my cake arrived damaged?"),
        ("Hola, ¿cuánto cuesta el envío?", "¿Cuánto cuesta el envío?"),
        ("你好，有停车场吗？", "有停车场吗？"),
    ],
)
def test_label_has_no_greeting_or_personal_detail(text, expected_label):
    assert list_mentions(text) == [("question", expected_label)]


def test_message_can_have_a_complaint_and_a_question():
    assert list_mentions("The bread was stale. Can I get a refund?") == [
        ("complaint", "The bread was stale"),
        ("question", "Can I get a refund?"),
    ]


@pytest.mark.parametrize(
    "texts",
    [
        ["how much is delivery?", "delivery cost", "Shipping fee?", "¿Cuánto cuesta el envío?"],
        ["What time do you open?", "opening hours", "When do you close?"],
        ["How much are the brownies?", "brownie price"],
        ["My order is late", "Still waiting for my cake!", "Mi pedido no ha llegado"],
        ["The bread was stale", "stale bread again"],
    ],
)
def test_wordings_of_one_meaning_form_one_group(texts):
    assert list_group_sizes(texts) == [len(texts)]


def test_different_meanings_form_separate_groups():
    texts = [
        "Do you deliver?",
        "How much is delivery?",
        "How much is a birthday cake?",
        "How much is a carrot cake?",
        "Is the chocolate cake nut-free?",
        "Is the chocolate cake gluten-free?",
        "The delivery was late",
        "The delivery driver was rude",
    ]

    assert list_group_sizes(texts) == [1] * len(texts)


def test_language_without_locale_files_groups_only_repeats():
    texts = ["配達はありますか？", "配達はありますか?", "駐車場はありますか？"]

    assert list_group_sizes(texts, "ja") == [2, 1]


@given(strategies.text(max_size=500))
def test_any_text_gives_bounded_labels(text):
    assert all(0 < len(label) <= MAX_LABEL_LENGTH for _kind, label in list_mentions(f"{text}?"))
