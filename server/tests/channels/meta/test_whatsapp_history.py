import pytest

from tests.support.meta import build_whatsapp_text, send_whatsapp_change


def test_history_is_stored_in_time_order_without_a_reply_or_takeover(chat):
    messages = [
        build_whatsapp_text("Thanks", sender="34600000001", timestamp="1700000002"),
        build_whatsapp_text("It's ready", sender="34911111111", timestamp="1700000001"),
    ]
    history = [{"threads": [{"id": "34600000001", "messages": messages}]}]

    send_whatsapp_change(chat, "history", {"history": history})

    stored_messages = sorted(chat.messages, key=lambda message: message.sequence)
    assert [(message.author, message.text) for message in stored_messages] == [
        ("owner", "It's ready"),
        ("customer", "Thanks"),
    ]
    assert (chat.conversation.mode, chat.conversation.unread) == ("bot", False)


@pytest.mark.parametrize(
    ("key", "parties", "expected_author"),
    [("messages", {}, "customer"), ("message_echoes", {"to": "34600000002"}, "owner")],
)
def test_history_outside_a_thread_is_stored_without_a_reply_or_takeover(
    chat, key, parties, expected_author
):
    send_whatsapp_change(chat, "history", {key: [build_whatsapp_text("This one", **parties)]})

    assert [message.author for message in chat.messages] == [expected_author]
    assert chat.conversation.mode == "bot"
