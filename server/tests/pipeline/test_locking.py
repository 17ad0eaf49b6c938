from datetime import timedelta

from sqlalchemy import select, text

from shopbell.bot.turns import claim_turn, commit_turn
from shopbell.channels.events import Customer
from shopbell.core.database import db
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.order import Order
from shopbell.services.customers.contacts import upsert_contact
from shopbell.services.records import lock_record
from tests.support.concurrency import run_concurrently
from tests.support.factories import ContactFactory, ConversationFactory
from tests.support.reports import PaidOrderFactory

HAS_WAITER = text(
    "SELECT EXISTS (SELECT FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def lock_row_while_blocking(model, function):
    """Once `function` waits for this session, lock the only row of `model` and return its id."""
    session = db.session()

    def lock_row():
        try:
            assert any(session.scalar(HAS_WAITER) for _ in range(10_000))
            return session.scalar(select(model.id).with_for_update(nowait=True))
        finally:
            session.rollback()

    return run_concurrently([lock_row, function])[0]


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

    locked_id = lock_row_while_blocking(
        Conversation, lambda: commit_turn(turn, engine.draft_reply(turn.context))
    )

    assert locked_id == turn.conversation_id


def test_confirmation_waits_for_the_conversation_without_locking_the_order(business, worker):
    conversation = ConversationFactory(business=business)
    order_id = PaidOrderFactory(business=business, conversation=conversation).id
    lock_record(Conversation, conversation.id)

    locked_id = lock_row_while_blocking(
        Order, lambda: worker.run_task("process_paid_order", order_id)
    )

    assert locked_id == order_id
