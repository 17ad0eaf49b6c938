from datetime import timedelta
from itertools import cycle, islice
from random import Random

import pytest

from shopbell.models.conversation import AttentionReason
from shopbell.models.notification import Notification
from tests.support.database import list_rows

MESSAGE_COUNT = 14


def generate_paragraphs():
    random = Random(1)
    return ["".join(random.choices("abcdefgh ", k=200)) for _ in range(MESSAGE_COUNT)]


RESPONDER_TEXTS = {
    "constant": ["Thanks, we will get back to you soon."],
    "ticket number": [f"Ticket #{index * 7919} was created" for index in range(MESSAGE_COUNT)],
    "rotating": ["Welcome!", "Choose an option", "I did not understand", "Type MENU"],
    "generated": generate_paragraphs(),
}
ORDER_TEXTS = [
    "hi",
    "two lemon tarts",
    "yes",
    "and a coffee",
    "yes",
    "make it three",
    "ok",
    "a brownie too",
    "yes",
    "delivery",
    "18 Orchard Lane",
    "yes",
    "Saturday",
    "ok",
    "yes",
    "thanks",
]


def send_texts(chat, texts):
    for text in islice(cycle(texts), max(MESSAGE_COUNT, len(texts))):
        chat.send_message(text)


@pytest.mark.parametrize("texts", RESPONDER_TEXTS.values(), ids=RESPONDER_TEXTS)
def test_bot_stops_within_ten_replies(chat, texts):
    send_texts(chat, texts)

    assert len(chat.replies) <= 10


def test_conversation_is_flagged_once(chat):
    send_texts(chat, RESPONDER_TEXTS["constant"])

    assert chat.conversation.attention_reason is AttentionReason.AUTO_RESPONDER
    assert len(list_rows(Notification)) == 1


def test_person_is_answered_after_their_auto_responder(chat, clock):
    send_texts(chat, RESPONDER_TEXTS["constant"])
    clock.shift(timedelta(minutes=10))

    chat.send_message("Sorry, that was my away message")

    assert chat.replies[-1] == "Re: Sorry, that was my away message"


def test_long_order_is_answered_in_full(chat):
    send_texts(chat, ORDER_TEXTS)

    assert len(chat.replies) == len(ORDER_TEXTS)
