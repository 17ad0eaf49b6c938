from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from shopbell.core.database import db
from shopbell.models.conversation import ConversationMode, ReceiptToCheck
from shopbell.services.localization import Localizer
from shopbell.services.messaging.follow_ups import render_follow_up
from shopbell.services.messaging.notices import send_notice
from shopbell.services.messaging.opt_outs import find_opt_out_language
from tests.support.appointments import ServiceFactory, create_appointment, prepare_bookings
from tests.support.chats import create_chat
from tests.support.concurrency import run_concurrently
from tests.support.database import update_row
from tests.support.follow_ups import run_follow_ups_after
from tests.support.model_server import enable_model

CUSTOM_TEXT = "Are you still interested?"
RECEIPT = ReceiptToCheck(id=uuid4(), message_id=None, amount=28, currency="USD")


@pytest.fixture(autouse=True)
def follow_up_settings(business):
    update_row(business, follow_up_minutes=30, follow_up_text=CUSTOM_TEXT)


def test_each_idle_period_has_its_own_follow_up(chat, worker):
    for text in ("Hello", "Yes"):
        chat.send_message(text)
        run_follow_ups_after(worker, minutes=31)

    assert chat.replies == ["Re: Hello", CUSTOM_TEXT, "Re: Yes", CUSTOM_TEXT]


def test_new_message_restarts_the_delay(chat, worker):
    for text in ("Hello", "Yes"):
        chat.send_message(text)
        run_follow_ups_after(worker, minutes=20)

    assert chat.replies == ["Re: Hello", "Re: Yes"]


def test_two_beat_processes_send_one_follow_up(chat, clock, worker):
    chat.send_message("Hello")
    clock.shift(timedelta(minutes=31))

    run_concurrently([partial(worker.run_task, "enqueue_due_follow_ups")] * 2)
    first_task, second_task = worker.queued_tasks
    run_concurrently(
        [partial(worker.run_task, task.name, *task.arguments) for task in (first_task, second_task)]
    )
    worker.run_queued_tasks()

    assert chat.replies == ["Re: Hello", CUSTOM_TEXT]


def test_chat_that_was_idle_before_enabling_gets_none(business, chat, owner_client, worker):
    update_row(business, follow_up_minutes=None)
    chat.send_message("Hello")

    owner_client.patch("/api/v1/business", json={"followUpMinutes": 30})
    run_follow_ups_after(worker, minutes=31)

    assert chat.replies == ["Re: Hello"]


@pytest.mark.parametrize(
    ("row_name", "changes"),
    [
        ("business", {"follow_up_minutes": None}),
        ("contact", {"blocked": True}),
        ("channel", {"paused": True}),
        (None, {"mode": ConversationMode.HUMAN}),
        (None, {"receipt_to_check": RECEIPT}),
    ],
)
def test_change_during_the_delay_skips_the_follow_up(row_name, changes, chat, worker):
    chat.send_message("Hello")
    update_row(getattr(chat.conversation, row_name) if row_name else chat.conversation, **changes)

    run_follow_ups_after(worker, minutes=31)

    assert chat.messages[-1].text == "Re: Hello"


def test_closed_window_skips_the_follow_up(business, chat, worker):
    update_row(business, follow_up_minutes=25 * 60)
    chat.send_message("Hello")

    run_follow_ups_after(worker, hours=26)

    assert chat.messages[-1].text == "Re: Hello"


def test_marketplace_gets_no_follow_up(business, simulator, worker):
    chat = create_chat(business, simulator.services["ebay"], worker)
    chat.send_message("Hello")

    run_follow_ups_after(worker, minutes=31)

    assert chat.messages[-1].text == "Re: Hello"


def test_confirmation_gets_no_follow_up(chat, worker):
    chat.send_message("Hello")
    send_notice(chat.conversation, "Your order is confirmed.")
    db.session.commit()

    run_follow_ups_after(worker, minutes=31)

    assert chat.replies == ["Re: Hello", "Your order is confirmed."]


def test_reply_that_confirms_a_booking_gets_no_follow_up(business, chat, clock, worker):
    prepare_bookings(business, clock)
    chat.send_message("Tuesday at 10")
    create_appointment(chat.conversation, ServiceFactory(business=business))

    run_follow_ups_after(worker, minutes=31)

    assert chat.replies == ["Re: Tuesday at 10"]


def test_default_text_follows_the_customer_language(business, chat, worker):
    update_row(business, follow_up_text="")
    chat.send_message("Olá")
    update_row(chat.conversation.contact, language="pt")

    run_follow_ups_after(worker, minutes=31)

    assert chat.replies[-1].startswith("Olá, Lucía! Posso ajudar")


def test_model_translates_the_custom_text(chat, monkeypatch, simulator, worker):
    enable_model(simulator, monkeypatch).queue_responses("Ainda tem interesse?")
    chat.send_message("Olá")
    update_row(chat.conversation.contact, language="pt")

    run_follow_ups_after(worker, minutes=31)

    assert chat.replies[-1] == "Ainda tem interesse?"


@pytest.mark.parametrize(
    ("name", "expected"), [("Maya Singh", "Hi, Maya! {0} [10%]"), ("", "Hi! {0} [10%]")]
)
def test_custom_text_has_only_the_name_placeholder(name, expected):
    localizer = Localizer("en", customer_name=name)

    assert render_follow_up(localizer, "Hi, {name}! {0} [10%]") == expected


def test_stop_is_acknowledged_without_a_handoff(chat):
    chat.send_message("STOP")

    assert "No more follow-ups" in chat.replies[0]
    assert not chat.conversation.needs_attention


def test_stop_ends_follow_ups_but_not_replies(chat, worker):
    chat.send_message("Stop")
    chat.send_message("Hello")

    run_follow_ups_after(worker, minutes=31)

    assert chat.replies[-1] == "Re: Hello"


def test_question_sent_together_with_stop_is_answered(chat):
    chat.post_message("Do you deliver?")
    chat.send_message("stop")

    assert chat.replies[0].startswith("Re: Do you deliver?\n\nUnderstood")


@pytest.mark.parametrize(
    ("text", "expected_language"),
    [("Stop!", "es"), ("parar", "es"), ("СТОП", "ru"), ("退订", "zh"), ("Can I stop by?", None)],
)
def test_opt_out_language_for_a_spanish_contact(text, expected_language):
    assert find_opt_out_language(text, "es") == expected_language


def test_options_list_the_window_of_a_connected_channel(chat, owner_client):
    [channel] = owner_client.get("/api/v1/follow-up-options").json["channels"]

    assert (channel["channel"]["kind"], channel["windowMinutes"]) == ("whatsapp", 1440)
