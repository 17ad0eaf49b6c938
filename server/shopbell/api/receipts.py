from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.payment import Receipt, ReceiptStatus
from shopbell.schemas.payments import ReceiptDetailResponse, ReceiptReviewRequest
from shopbell.services.payments import review
from shopbell.services.records import get_owned_record

blueprint = Blueprint("receipts", __name__, url_prefix="/api/v1/receipts")


@blueprint.patch("/<uuid:receipt_id>")
@define_operation(tags=["Orders", "Products", "Appointments"])
def review_receipt(receipt_id: UUID, json: ReceiptReviewRequest) -> ReceiptDetailResponse:
    """Approve a receipt, which confirms its order or appointment, or ask for a new one."""
    receipt = get_owned_record(Receipt, get_current_business(), receipt_id)
    review.review_receipt(receipt, ReceiptStatus(json.status))
    db.session.commit()
    return ReceiptDetailResponse.model_validate(receipt)
