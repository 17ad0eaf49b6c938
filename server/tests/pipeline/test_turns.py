from datetime import timedelta

from shopbell.bot.draft import RequestHandoff
from shopbell.models.conversation import AttentionReason, ConversationMode
from shopbell.models.message import MessageAuthor
from tests.support.owner_actions import send_owner_message


def ingest_message(chat, text):
    chat.post_message(text)
    chat.worker.run_queued_tasks(max_wait=timedelta())


def send_one_per_second(chat, clock, texts):
    for text in texts:
        ingest_message(chat, text)
        clock.shift(timedelta(seconds=1))
        chat.worker.run_queued_tasks(max_wait=timedelta())
    chat.worker.run_queued_tasks()


def raise_engine_error():
    raise RuntimeError("engine failed")


def test_burst_gets_one_reply_that_covers_it(chat, stopped_clock):
    send_one_per_second(chat, stopped_clock, ["hi", "do you deliver", "to the centre?"])

    assert chat.replies == ["Re: hi + do you deliver + to the centre?"]


def test_long_burst_is_answered_four_seconds_after_its_start(chat, stopped_clock):
    send_one_per_second(chat, stopped_clock, "abcdef")

    assert chat.replies == ["Re: a + b + c + d", "Re: e + f"]


def test_message_during_generation_discards_the_draft(chat, engine):
    engine.callbacks = [lambda: ingest_message(chat, "b")]

    chat.send_message("a")

    assert chat.replies == ["Re: a + b"]


def test_third_stale_draft_is_sent(chat, engine):
    engine.callbacks = [lambda text=text: ingest_message(chat, text) for text in "bcd"]

    chat.send_message("a")

    assert chat.replies == ["Re: a + b + c", "Re: d"]


def test_stale_draft_with_actions_is_never_sent(chat, engine):
    engine.callbacks = [lambda text=text: ingest_message(chat, text) for text in "bcd"]
    engine.actions = [RequestHandoff(AttentionReason.UNSURE)]

    chat.send_message("a")

    assert chat.replies == ["Re: a + b + c + d"]


def test_owner_message_during_generation_discards_the_draft(chat, engine, owner_client):
    engine.callbacks = [lambda: send_owner_message(owner_client, chat.conversation, "It's Ana")]

    chat.send_message("Hello")

    assert chat.replies == ["It's Ana"]


def test_block_during_generation_discards_the_draft(chat, engine, owner_client):
    def block_contact():
        contact_path = f"/api/v1/contacts/{chat.conversation.contact_id}"
        owner_client.patch(contact_path, json={"blocked": True})

    engine.callbacks = [block_contact]

    chat.send_message("Hello")

    assert [message.author for message in chat.messages] == [MessageAuthor.CUSTOMER]


def test_pause_during_generation_discards_the_draft(chat, engine, owner_client):
    channel_path = f"/api/v1/channels/{chat.channel.id}"
    engine.callbacks = [lambda: owner_client.patch(channel_path, json={"paused": True})]

    chat.send_message("Hello")

    assert chat.replies == []


def test_engine_error_is_retried(chat, engine):
    engine.callbacks = [raise_engine_error]

    chat.send_message("Hello")

    assert chat.replies == ["Re: Hello"]


def test_third_engine_error_flags_the_conversation(chat, engine):
    engine.callbacks = [raise_engine_error] * 3

    chat.send_message("Hello")

    assert (chat.replies, chat.conversation.attention_reason) == ([], AttentionReason.REPLY_FAILED)


def test_request_for_a_person_switches_to_human_mode(chat, engine):
    engine.actions = [RequestHandoff(AttentionReason.PERSON_REQUESTED)]

    chat.send_message("A person, please")

    assert chat.conversation.mode is ConversationMode.HUMAN


def test_handoff_shows_the_owner_the_customers_message(chat, engine, worker):
    engine.actions = [RequestHandoff(AttentionReason.UNSURE)]

    chat.send_message("Is it nut-free?")

    assert worker.get_payloads("conversation.updated")[-1]["attentionText"] == "Is it nut-free?"
