from uuid import UUID

import structlog
from celery import shared_task

from shopbell.channels.errors import PermanentProviderError, ProviderError
from shopbell.core.database import db
from shopbell.core.metrics import count_provider_error
from shopbell.integrations.container import get_integrations
from shopbell.services.alerting import pushes

logger = structlog.get_logger()


@shared_task(name="send_push")
def send_push(delivery_id: UUID) -> None:
    delivery = pushes.claim_delivery(delivery_id)
    if delivery is None:
        db.session.commit()
        return
    message = pushes.build_push_message(delivery)
    db.session.commit()
    try:
        pushes.record_result(delivery, get_integrations().push_client.send_message(message))
    except PermanentProviderError as error:
        count_provider_error("expo", error)
        logger.error("push_rejected", delivery_id=str(delivery_id), error=str(error))
        pushes.delete_delivery(delivery)
    except ProviderError as error:
        count_provider_error("expo", error)
        logger.warning("push_failed", delivery_id=str(delivery_id), error=str(error))
        pushes.schedule_retry(delivery)
    db.session.commit()


@shared_task(name="requeue_overdue_pushes")
def requeue_overdue_pushes() -> None:
    pushes.requeue_overdue_deliveries()
    db.session.commit()


@shared_task(name="check_push_receipts")
def check_push_receipts() -> None:
    deliveries = pushes.claim_receipt_checks()
    db.session.commit()
    if not deliveries:
        return
    receipts = get_integrations().push_client.fetch_receipts(list(deliveries))
    for ticket_id in deliveries.keys() & receipts.keys():
        pushes.record_result(deliveries[ticket_id], receipts[ticket_id])
        db.session.commit()
