from uuid import UUID

import structlog
from celery import shared_task

from shopbell.channels.errors import ProviderError
from shopbell.core.database import db
from shopbell.services.messaging.delivery import (
    claim_delivery,
    record_failure,
    record_success,
    send_delivery,
)
from shopbell.services.metrics import measure_sent_reply
from shopbell.workers.accounts import use_account
from shopbell.workers.concurrency_limits import ConcurrencyLimit

logger = structlog.get_logger()


@shared_task(name="deliver_messages")
def deliver_messages(conversation_id: UUID, business_id: UUID) -> None:
    delivery_limit.submit_job(business_id, conversation_id)


def send_pending_messages(conversation_id: UUID) -> None:
    while delivery := claim_delivery(conversation_id):
        try:
            # use_account commits the claim.
            with use_account(delivery.conversation.channel) as account:
                external_id = send_delivery(delivery, account)
        except ProviderError as error:
            logger.warning("send_failed", message_id=str(delivery.message.id), error=repr(error))
            record_failure(delivery.message, error)
        else:
            record_success(delivery.message, external_id)
        db.session.commit()
        measure_sent_reply(delivery.message)
        if delivery.message.sequence == delivery.conversation.last_sequence:
            return
    db.session.commit()


delivery_limit = ConcurrencyLimit(
    send_pending_messages, max_running_count=20, saturated_running_count=10
)
