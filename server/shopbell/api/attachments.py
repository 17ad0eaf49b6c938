from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.rate_limits import get_business_key, limiter
from shopbell.api.support.uploads import define_upload_operation
from shopbell.core.database import db
from shopbell.models.conversation import Conversation
from shopbell.schemas.messages import AttachmentForm, MessageResponse
from shopbell.services.messaging.attachments import send_owner_file, store_attachment
from shopbell.services.messaging.messages import find_by_client_id
from shopbell.services.records import get_owned_record, lock_owned_record

blueprint = Blueprint("attachments", __name__, url_prefix="/api/v1/messages/attachments")


@blueprint.post("")
@define_upload_operation(tags=["Conversation"])
@limiter.limit("60 per minute", key_func=get_business_key)
def send_attachment(form: AttachmentForm) -> MessageResponse:
    """Send the owner's file, of up to 25 MB, and take the conversation over.

    Photos, videos and audio are converted for the channel where possible.
    """
    business = get_current_business()
    conversation = get_owned_record(Conversation, business, form.conversation_id)
    if existing_message := find_by_client_id(conversation, form.client_id):
        return MessageResponse.model_validate(existing_message)
    # End the transaction before the conversion.
    db.session.commit()
    media_file = store_attachment(conversation, form.file)
    conversation = lock_owned_record(Conversation, business, conversation.id)
    message = send_owner_file(conversation, form.client_id, media_file)
    db.session.commit()
    return MessageResponse.model_validate(message)
