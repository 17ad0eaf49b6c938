"""A business with one row of every kind that a request can refer to."""

from dataclasses import dataclass

from shopbell.models.asset import Asset
from shopbell.models.business import Business
from shopbell.models.notification import Notification
from shopbell.models.report_snapshot import TopicMention
from shopbell.models.unanswered_question import UnansweredQuestion
from shopbell.services.training.unanswered_questions import record_question
from tests.support import google
from tests.support.api_client import ApiClient, create_owner_client
from tests.support.appointments import ServiceFactory, create_appointment, prepare_bookings
from tests.support.chats import create_chat
from tests.support.connections import RETURN_URL
from tests.support.database import list_rows
from tests.support.factories import BusinessFactory, KnowledgeItemFactory, ProductFactory
from tests.support.media import upload_asset
from tests.support.openapi import PHOTO
from tests.support.orders import create_order, receive_image
from tests.support.reports import get_report


@dataclass(frozen=True)
class SampleBusiness:
    business: Business
    client: ApiClient
    # By field, or by "operationId.field" where one field name has two meanings.
    ids: dict

    def get_ids(self, operation):
        """Raise KeyError for a field that create_sample_business has no row for."""
        return {
            field: self.ids.get(f"{operation.name}.{field}") or self.ids[field]
            for field in operation.id_fields
        }


def create_sample_business(simulator, worker):
    business = BusinessFactory()
    prepare_bookings(business, worker.clock)
    client = create_owner_client(business)
    chat = create_chat(business, simulator.services["instagram"], worker)
    chat.send_message("Is there parking?")
    chat.send_comment("Do you deliver?")
    upload_asset(client, PHOTO)
    get_report(client)
    conversation = chat.conversation
    record_question(conversation, "Do you cater?", "en", keywords=["cater"])
    product = ProductFactory(business=business)
    service = ServiceFactory(business=business)

    def create_row(path, **body):
        return client.post(f"/api/v1/{path}", json=body).json

    def get_row(model):
        return list_rows(model, business_id=business.id)[0]

    ids = {
        "appointment_id": create_appointment(conversation, service).id,
        "asset_id": get_row(Asset).id,
        "channel_id": chat.channel.id,
        "comment_id": chat.comment.id,
        "completeGoogleConnection.connection_id": google.start_connection(client).json["id"],
        "connection_id": create_row("connections", provider="tiktok", returnUrl=RETURN_URL)["id"],
        "entry_id": create_row("blacklist-entries", channelKind="tiktok", identifier="spam")["id"],
        "group_id": get_row(UnansweredQuestion).group_id,
        "item_id": KnowledgeItemFactory(business=business).id,
        "keyword_id": create_row("alert-keywords", word="refund")["id"],
        "markAlertsSeen.ids": get_row(Notification).id,
        "order_id": create_order(conversation, product).id,
        "previewId": create_row("bot/previews", text="Hello")["previewId"],
        "receipt_id": receive_image(conversation).receipt.id,
        "time_off_id": create_row("time-off", start="2030-06-01", end="2030-06-02")["id"],
        "topic_id": get_row(TopicMention).id,
        **dict.fromkeys(["contact_id", "contactId"], conversation.contact_id),
        **dict.fromkeys(["conversation_id", "conversationId"], conversation.id),
        **dict.fromkeys(["message_id", "aroundMessageId"], chat.messages[0].id),
        **dict.fromkeys(["product_id", "productId"], product.id),
        **dict.fromkeys(["service_id", "serviceId"], service.id),
    }
    worker.queued_tasks.clear()
    return SampleBusiness(business, client, ids)
