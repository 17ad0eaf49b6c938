from collections.abc import Iterator
from datetime import timedelta
from typing import Any

from shopbell.channels.events import AccessChanged, ChannelEvent, DeliveryState, DeliveryUpdated
from shopbell.channels.meta.whatsapp.errors import (
    TEMPLATE_CALLBACK_PREFIX,
    TEMPLATE_ERROR_RULES,
    WHATSAPP_ERROR_RULES,
)
from shopbell.channels.outbound import parse_message_id
from shopbell.channels.parsing import parse_timestamp
from shopbell.models.channel import ChannelErrorReason
from shopbell.models.message import FailureReason

DELIVERY_STATES = {
    "sent": DeliveryState.SENT,
    "delivered": DeliveryState.DELIVERED,
    "read": DeliveryState.READ,
    "played": DeliveryState.READ,
    "failed": DeliveryState.FAILED,
}


def parse_status(account_id: str, status: Any) -> Iterator[ChannelEvent]:
    if status["status"] not in DELIVERY_STATES:
        return
    callback_data = str(status.get("biz_opaque_callback_data"))
    message_id = parse_message_id(callback_data.removeprefix(TEMPLATE_CALLBACK_PREFIX))
    is_template = callback_data.startswith(TEMPLATE_CALLBACK_PREFIX)
    rules = TEMPLATE_ERROR_RULES if is_template else WHATSAPP_ERROR_RULES
    rule = rules.get(status["errors"][0]["code"]) if status.get("errors") else None
    yield DeliveryUpdated(
        external_account_id=account_id,
        external_id=status["id"],
        message_id=message_id,
        state=DELIVERY_STATES[status["status"]],
        occurred_at=parse_timestamp(status["timestamp"]),
        failure_reason=get_failure_reason(rule),
    )
    # A status without our message id is the failure of another application's send.
    if isinstance(rule, ChannelErrorReason) and message_id is not None:
        yield AccessChanged(external_account_id=account_id, error_reason=rule)


def get_failure_reason(
    rule: FailureReason | ChannelErrorReason | timedelta | None,
) -> FailureReason:
    if isinstance(rule, ChannelErrorReason):
        return FailureReason.CHANNEL_UNAVAILABLE
    if isinstance(rule, timedelta):
        return FailureReason.PROVIDER_UNAVAILABLE
    return rule or FailureReason.PROVIDER_REJECTED
