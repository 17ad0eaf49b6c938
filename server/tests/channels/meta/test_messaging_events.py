from shopbell.channels.meta.messaging.webhooks import MessagingEventParser
from tests.support.meta import send_messaging_event


def test_edit_replaces_the_text(messaging_chat, worker):
    messaging_chat.service.edit_message(messaging_chat.send_message("Two tarts"), "Three tarts")
    worker.run_queued_tasks()

    assert messaging_chat.messages[0].text == "Three tarts"


def test_read_receipt_marks_the_reply_read(messaging_chat, worker):
    messaging_chat.send_message("Hello")
    [reply] = messaging_chat.service.list_messages(messaging_chat.account, "api")

    messaging_chat.service.publish_read_receipt(reply)
    worker.run_queued_tasks()

    assert messaging_chat.messages[-1].read_at is not None


def test_repeated_postback_without_a_mid_is_stored_once(messenger_chat):
    event = {"timestamp": 1700000000000, "postback": {"title": "Get started", "payload": "START"}}

    send_messaging_event(messenger_chat, "messaging_postbacks", event)
    send_messaging_event(messenger_chat, "messaging_postbacks", event)

    assert [message.text for message in messenger_chat.messages] == ["Get started"]


def test_postback_without_a_sender_id_is_ignored():
    event = {"sender": {"user_ref": 7}, "timestamp": 1700000000000, "postback": {"payload": "GO"}}

    assert list(MessagingEventParser("100", "1").parse_event(event)) == []


def test_standby_message_is_stored_without_a_reply(messaging_chat):
    send_messaging_event(messaging_chat, "standby", {"message": {"mid": "m_1", "text": "Hello"}})

    assert [message.text for message in messaging_chat.messages] == ["Hello"]


def test_policy_block_restricts_the_channel(messenger_chat):
    event = {"policy_enforcement": {"action": "block", "reason": "Spam"}}

    send_messaging_event(messenger_chat, "messaging_policy_enforcement", event)

    assert messenger_chat.channel.last_error == "account_restricted"
