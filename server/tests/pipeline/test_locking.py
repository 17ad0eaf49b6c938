from datetime import timedelta

from sqlalchemy import select, text

from shopbell.bot.turns import claim_turn, commit_turn
from shopbell.channels.events import Customer
from shopbell.core.database import db
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.services.contacts import upsert_contact
from shopbell.services.records import lock_record
from tests.support.concurrency import run_concurrently
from tests.support.factories import ContactFactory

HAS_WAITER = text(
    "SELECT EXISTS (SELECT FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def test_contact_upsert_does_not_block_foreign_key_checks():
    contact = ContactFactory()

    upsert_contact(contact.channel, Customer(external_user_id=contact.external_user_id))

    key_share = select(Contact.id).with_for_update(read=True, key_share=True, nowait=True)
    with db.engine.connect() as connection:
        assert connection.scalar(key_share) == contact.id


def test_first_reply_waits_for_the_contact_before_locking_the_conversation(chat, engine, clock):
    chat.post_message("Hello")
    chat.worker.run_queued_tasks(max_wait=timedelta())
    clock.shift(timedelta(seconds=2))
    turn = claim_turn(chat.conversation.id)
    db.session.commit()
    lock_record(Contact, turn.contact_id)
    ingestion = db.session()

    def lock_conversation_when_awaited():
        try:
            assert any(ingestion.scalar(HAS_WAITER) for _ in range(10_000))
            return ingestion.scalar(select(Conversation.id).with_for_update(nowait=True))
        finally:
            ingestion.rollback()

    locked_id, _ = run_concurrently(
        [
            lock_conversation_when_awaited,
            lambda: commit_turn(turn, engine.draft_reply(turn.context)),
        ]
    )

    assert locked_id == turn.conversation_id
