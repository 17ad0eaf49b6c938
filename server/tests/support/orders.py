from uuid import uuid4

from shopbell.channels.events import Customer, MessageReceived
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.conversation import Conversation
from shopbell.models.media_file import MediaFile
from shopbell.models.message import Message, MessageType
from shopbell.schemas.orders import OrderContent
from shopbell.services.messaging.inbound import receive_message
from shopbell.services.orders.creation import place_order
from shopbell.services.records import lock_record
from tests.support.database import list_rows

PAYMENT_INSTRUCTIONS = "Transfer to account 0123 4567 89.\nReference: [your {name}]"


def create_order(conversation, product, qty=1, **content):
    """Place a customer's order, as the bot's commit step does."""
    content = OrderContent(items=[{"product_id": product.id, "qty": qty}], **content)
    order = place_order(lock_record(Conversation, conversation.id), content)
    db.session.commit()
    return order


def post_order(owner_client, product, qty=1, **fields):
    items = [{"productId": product.id, "qty": qty}]
    body = {"customerName": "Sam Carter", "items": items} | fields
    return owner_client.post("/api/v1/orders", json=body)


def patch_order(owner_client, order, **fields):
    return owner_client.patch(f"/api/v1/orders/{order.id}", json=fields)


def receive_image(conversation, sha256=None, **fields):
    """Store a customer's image that has no bytes, without a provider. Return its message."""
    media_file = MediaFile(
        business_id=conversation.business_id,
        storage_key=uuid4().hex,
        file_name="receipt.png",
        mime="image/png",
        size_bytes=1,
        sha256=sha256 or uuid4().hex,
    )
    event = MessageReceived(
        external_account_id=conversation.channel.external_account_id,
        customer=Customer(external_user_id=conversation.contact.external_user_id),
        external_id=uuid4().hex,
        sent_at=get_current_time(),
        **{"type": MessageType.IMAGE} | fields,
    )
    message = receive_message(conversation.channel, event, media_file=media_file)
    db.session.commit()
    return message


def review_receipt(owner_client, receipt, status):
    return owner_client.patch(f"/api/v1/receipts/{receipt.id}", json={"status": status})


def run_payment_expiry(worker):
    """Run the periodic task and the tasks that it requests, and no other queued task."""
    first_index = len(worker.queued_tasks)
    worker.run_task("enqueue_overdue_payments")
    for task in worker.queued_tasks[first_index:]:
        worker.queued_tasks.remove(task)
        worker.run_task(task.name, *task.arguments)


def list_notices(conversation):
    messages = list_rows(Message, conversation_id=conversation.id, is_notice=True)
    return [message.text for message in messages]
