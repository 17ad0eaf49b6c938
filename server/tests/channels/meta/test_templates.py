from datetime import timedelta

import pytest

from shopbell.integrations.container import get_adapter
from shopbell.models.message_details import MessageTemplate, TemplateName
from shopbell.services.connections.channels import load_account
from tests.support.chats import create_chat
from tests.support.meta import send_bot_message

PARAMETERS = {"service": "Tasting", "time": "10:00", "items": "2 × Tart", "total": "€9.00"}


@pytest.fixture(params=["whatsapp", "messenger"])
def closed_chat(request, business, simulator, worker):
    return close_window(create_chat(business, simulator.services[request.param], worker))


def close_window(chat):
    chat.send_message("Hello")
    chat.worker.clock.shift(timedelta(hours=24, minutes=1))
    return chat


def send_template(chat, name=TemplateName.APPOINTMENT_REMINDER, language="en", **parameters):
    template = MessageTemplate(name=name, language=language, parameters=PARAMETERS | parameters)
    return send_bot_message(chat, text="See you soon", template=template)


def set_template_status(chat, status, language=None):
    for template in chat.account.details["templates"]:
        if language in (None, template["language"]):
            template["status"] = status


@pytest.mark.parametrize(
    ("name", "expected_text"),
    [
        (TemplateName.ORDER_CONFIRMATION, "confirmed: 2 × Tart. The total is €9.00."),
        (TemplateName.APPOINTMENT_CONFIRMATION, "Tasting is confirmed. Date and time: 10:00."),
        (TemplateName.APPOINTMENT_REMINDER, "reminder of your appointment for Tasting."),
    ],
)
def test_template_is_sent_after_the_window_closed(closed_chat, name, expected_text):
    send_template(closed_chat, name)

    assert expected_text in closed_chat.replies[-1]


def test_language_matches_a_regional_template(closed_chat):
    send_template(closed_chat, language="pt")

    assert closed_chat.replies[-1].startswith("Este é um lembrete")


@pytest.mark.parametrize("language", ["sw", "es"])
def test_missing_or_paused_language_falls_back_to_english(closed_chat, language):
    set_template_status(closed_chat, "PAUSED", "es")

    send_template(closed_chat, language=language)

    assert closed_chat.replies[-1].startswith("This is a reminder")


def test_message_fails_as_window_closed_while_no_template_is_approved(closed_chat):
    set_template_status(closed_chat, "PENDING")

    assert send_template(closed_chat).failure_reason == "window_closed"


def test_long_multiline_parameter_is_shortened_to_one_line(closed_chat):
    send_template(closed_chat, TemplateName.ORDER_CONFIRMATION, items="1 × Tart\n" * 200)

    assert "…. The total is €9.00." in closed_chat.replies[-1]


def test_refresh_recreates_a_deleted_template(chat):
    templates = chat.account.details["templates"]
    deleted_template = templates.pop(0)

    get_adapter("whatsapp").refresh_account(load_account(chat.channel))

    assert templates[-1]["text"] == deleted_template["text"]


def test_unpaid_template_fails_without_stopping_free_replies(chat):
    close_window(chat).account.details["delivery_error_code"] = 131042

    message = send_template(chat)

    assert (message.status, chat.channel.status) == ("failed", "connected")


def test_instagram_has_no_template(instagram_chat):
    assert send_template(close_window(instagram_chat)).failure_reason == "window_closed"
