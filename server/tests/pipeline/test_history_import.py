from datetime import timedelta

import pytest

from shopbell.bot.draft import RequestHandoff
from shopbell.channels.events import Customer, MessageReceived
from shopbell.core.clock import get_current_time
from shopbell.models.conversation import AttentionReason
from shopbell.workers.ingestion import ingest_event
from shopbell.workers.webhooks import get_limited_address, sort_events

TEXTS_NEWEST_FIRST = ["2 days ago", "30 days ago", "90 days ago"]


def build_message(chat, age, is_history=True):
    return MessageReceived(
        external_account_id=chat.channel.external_account_id,
        customer=Customer(external_user_id="customer"),
        external_id=str(age),
        sent_at=get_current_time() - age,
        text=f"{age.days} days ago",
        is_history=is_history,
    )


def import_messages(chat, *ages_in_days):
    for day_count in ages_in_days:
        ingest_event(chat.channel.provider, build_message(chat, timedelta(days=day_count)))


def receive_live_message(chat, age=timedelta()):
    ingest_event(chat.channel.provider, build_message(chat, age, is_history=False))
    chat.run_pipeline()


def fetch_page(owner_client, chat, **query):
    path = f"/api/v1/conversations/{chat.conversation.id}/messages"
    return owner_client.get(path, query_string=query).json


def list_texts(page):
    return [message["text"] for message in page["items"]]


def test_imported_message_is_not_answered_with_the_next_one(chat):
    import_messages(chat, 90)

    receive_live_message(chat)

    assert chat.conversation.last_message.text == "Re: 0 days ago"


@pytest.mark.parametrize("ages_in_days", [(2, 30, 90), (90, 30, 2), (2, 90, 30)])
def test_history_is_listed_in_time_order(chat, owner_client, ages_in_days):
    import_messages(chat, *ages_in_days)

    assert list_texts(fetch_page(owner_client, chat)) == TEXTS_NEWEST_FIRST


def test_newest_imported_message_is_the_preview(chat):
    import_messages(chat, 30, 2, 90)

    conversation = chat.conversation
    assert conversation.last_message.text == "2 days ago"
    assert conversation.last_message_at == conversation.last_message.sent_at


def test_late_history_precedes_live_messages(chat, owner_client):
    receive_live_message(chat)

    import_messages(chat, 90)

    assert list_texts(fetch_page(owner_client, chat))[-2:] == ["0 days ago", "90 days ago"]


@pytest.mark.parametrize("ages_in_days", [(2, 30), (30, 2)])
def test_history_of_a_disconnected_period_follows_older_live_messages(
    chat, owner_client, ages_in_days
):
    receive_live_message(chat, age=timedelta(days=90))

    import_messages(chat, *ages_in_days)

    assert list_texts(fetch_page(owner_client, chat)) == TEXTS_NEWEST_FIRST


def test_handoff_keeps_its_message_when_history_renumbers_it(chat, engine, clock):
    engine.actions = [RequestHandoff(AttentionReason.UNSURE)]
    receive_live_message(chat)
    clock.shift(timedelta(days=5))

    import_messages(chat, 1, 2)

    assert chat.conversation.attention_text == "0 days ago"


def test_history_is_not_answered_by_a_pending_reply(chat, clock):
    receive_live_message(chat, age=timedelta(seconds=1))
    clock.shift(timedelta(days=5))
    ingest_event(chat.channel.provider, build_message(chat, timedelta(), is_history=False))

    import_messages(chat, 2)
    chat.run_pipeline()

    assert chat.conversation.last_message.text == "Re: 0 days ago"


def test_page_around_a_live_message_continues_into_history(chat, owner_client):
    import_messages(chat, 90)
    receive_live_message(chat)
    [live_message] = [message for message in chat.messages if message.sequence == 1]

    page = fetch_page(owner_client, chat, aroundMessageId=live_message.id, limit=1)

    assert list_texts(fetch_page(owner_client, chat, cursor=page["nextCursor"])) == ["90 days ago"]


def test_history_does_not_take_the_ingestion_slot_of_live_messages(chat):
    assert get_limited_address([build_message(chat, timedelta(days=2))]) is None


def test_live_batch_is_applied_oldest_first(chat):
    newer, older = (build_message(chat, timedelta(seconds=age), False) for age in (1, 2))

    assert sort_events([newer, older]) == [older, newer]
