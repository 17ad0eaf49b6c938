from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.payment import PaymentKind, PaymentStatus, ReceiptStatus
from shopbell.schemas.channels import ChannelSummary
from shopbell.schemas.contacts import ContactResponse
from shopbell.schemas.media import MediaFileResponse


class ReceiptReviewRequest(Schema):
    status: Literal["approved", "rejected"]


class PaymentSummary(Schema):
    kind: PaymentKind
    subject_id: UUID = Field(description="The id of the order or the appointment.")
    label: str = Field(description='"#1042" for an order, the service for an appointment.')
    amount: Decimal
    currency: str
    status: PaymentStatus


class ReceiptResponse(Schema):
    id: UUID
    message_id: UUID | None
    status: ReceiptStatus
    payment: PaymentSummary = Field(
        description="A pending receipt of a cancelled payment arrived after the cancellation."
    )
    reused_from: PaymentSummary | None = Field(
        description="The payment for which the same file was sent before."
    )
    created_at: datetime
    reviewed_at: datetime | None


class ReceiptDetailResponse(ReceiptResponse):
    media_file: MediaFileResponse | None = Field(
        description="Null until the file is downloaded, and after the customer deletes it."
    )


class PayableResponse(Schema):
    id: UUID
    business_id: UUID
    contact_id: UUID | None
    conversation_id: UUID | None
    contact: ContactResponse | None = Field(description="Null for a walk-in or deleted contact.")
    channel: ChannelSummary | None
    customer_name: str
    has_receipt_to_check: bool
    payment_due_at: datetime | None = Field(
        description="When it is cancelled if unpaid. Null while a receipt awaits review."
    )
    created_at: datetime
