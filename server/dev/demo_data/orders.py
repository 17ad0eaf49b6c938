from datetime import timedelta
from pathlib import Path
from typing import Any

import yaml

from dev.demo_data.conversations import BOT_DELAY, HUMAN_DELAY
from dev.demo_data.message_content import build_message
from dev.demo_data.product_pictures import draw_product
from dev.sample_media import create_receipt, encode_image
from shopbell.channels.outbound import MediaContent
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.conversation import Conversation
from shopbell.models.media_file import MediaFile
from shopbell.models.message import MediaStatus, MessageAuthor, MessageType
from shopbell.models.order import Order
from shopbell.models.payment import Receipt
from shopbell.models.product import Product
from shopbell.schemas.orders import OrderRequest, OrderUpdateRequest
from shopbell.services.media.decoding import decode_media
from shopbell.services.media.files import store_media
from shopbell.services.messaging.messages import append_message
from shopbell.services.messaging.notices import create_localizer
from shopbell.services.orders.creation import create_manual_order, notify_new_order
from shopbell.services.orders.texts import render_placed_order
from shopbell.services.orders.updates import update_order
from shopbell.services.payments.lifecycle import update_receipt_to_check
from shopbell.services.payments.receipts import detect_reuse, notify_receipt
from shopbell.services.records import select_owned

SCRIPTS_PATH = Path(__file__).with_name("orders.yaml")


def seed_orders(business: Business) -> None:
    products = {row.name: row for row in db.session.scalars(select_owned(Product, business))}
    conversations = {
        row.contact.display_name: row
        for row in db.session.scalars(select_owned(Conversation, business))
    }
    current_stock = {name: product.stock for name, product in products.items()}
    for script in yaml.safe_load(SCRIPTS_PATH.read_text(encoding="utf-8")):
        # Created for a walk-in customer, so that it sends no message.
        order = create_walk_in_order(business, script, products)
        if conversation := conversations.get(script["customer"]):
            order.contact, order.conversation = conversation.contact, conversation
            order.payment.conversation_id = conversation.id
            order.walk_in_name = ""
        if "message" in script:
            seed_receipt_chat(order, script["message"])
    for name, product in products.items():
        product.stock = current_stock[name]
        product.image = store_image(business, encode_image(draw_product(name), f"{name}.jpg"))


def create_walk_in_order(
    business: Business, script: dict[str, Any], products: dict[str, Product]
) -> Order:
    request = OrderRequest(
        customer_name=script["customer"],
        items=[
            {"productId": products[name].id, "qty": qty} for name, qty in script["items"].items()
        ],
        delivery_address=script.get("address"),
        note=script.get("note", ""),
    )
    order = create_manual_order(business, request)
    for status in script["statuses"]:
        update_order(order, OrderUpdateRequest(status=status))
    for record in (order, order.payment):
        for column in record.__table__.columns:
            if column.name.endswith("_at") and (timestamp := getattr(record, column.name)):
                setattr(record, column.name, timestamp - timedelta(minutes=script["minutes_ago"]))
    return order


def seed_receipt_chat(order: Order, customer_text: str) -> None:
    business, conversation = order.business, order.conversation
    localizer = create_localizer(conversation)
    request_text = render_placed_order(localizer, order, business.payment_instructions)
    request_message = build_message(conversation, MessageAuthor.BOT, request_text)
    request_message.is_notice = True
    receipt_message = build_message(conversation, MessageAuthor.CUSTOMER, {})
    receipt_image = create_receipt(f"${order.total}", business.name, f"Order {order.number}")
    receipt_message.media_file = store_image(business, receipt_image)
    receipt_message.type, receipt_message.media_status = MessageType.IMAGE, MediaStatus.READY
    delays = {
        build_message(conversation, MessageAuthor.CUSTOMER, customer_text): -BOT_DELAY,
        request_message: timedelta(0),
        receipt_message: HUMAN_DELAY,
    }
    for message, delay in delays.items():
        message.sent_at = message.created_at = order.created_at + delay
        append_message(conversation, message)
    conversation.last_inbound_at = receipt_message.sent_at
    conversation.last_answered_sequence = conversation.last_sequence

    receipt = Receipt(business_id=business.id, payment=order.payment, message=receipt_message)
    db.session.add(receipt)
    receipt_message.is_receipt = True
    detect_reuse(receipt)
    update_receipt_to_check(conversation)
    notify_new_order(order)
    notify_receipt(conversation, receipt)


def store_image(business: Business, content: MediaContent) -> MediaFile:
    return store_media(business.id, content, decode_media(content).preview)
