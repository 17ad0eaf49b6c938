from datetime import timedelta

from time_machine import Traveller

from dev.demo_data.chat import DemoChat
from dev.demo_data.scripts import Script
from dev.demo_data.shop import DemoShop
from shopbell.models.message import MessageAuthor
from shopbell.models.order import Order, OrderStatus
from shopbell.schemas.orders import OrderContent, OrderItemRequest, OrderRequest, OrderUpdateRequest
from shopbell.services.messaging.notices import create_localizer
from shopbell.services.orders.creation import create_manual_order, place_order
from shopbell.services.orders.texts import render_order_summary, render_placed_order
from shopbell.services.orders.updates import update_order

STATUS_DELAYS = {
    OrderStatus.PAID: timedelta(minutes=6),
    OrderStatus.FULFILLED: timedelta(hours=2),
    OrderStatus.CANCELLED: timedelta(hours=3),
}


def build_content(shop: DemoShop, script: Script) -> OrderContent:
    return OrderContent(
        items=[
            OrderItemRequest(product_id=shop.products[name].id, qty=qty)
            for name, qty in script["items"].items()
        ],
        delivery_address=script.get("address"),
        note=script.get("note", ""),
    )


def create_counter_order(shop: DemoShop, customer_name: str, script: Script) -> Order:
    content = dict(build_content(shop, script))
    request = OrderRequest(customer_name=customer_name, status="draft", **content)
    return create_manual_order(shop.business, request)


def order_in_chat(shop: DemoShop, chat: DemoChat, script: Script) -> Order:
    localizer = create_localizer(chat.conversation)
    sources = [shop.sources[name] for name in script["items"]]
    chat.add_message(MessageAuthor.CUSTOMER, script["request"])
    order = place_order(chat.conversation, build_content(shop, script))
    heading_key = "checkout.heading" if order.delivery_address else "checkout.pickup_heading"
    read_back = [
        localizer.render_text(heading_key),
        render_order_summary(localizer, order),
        localizer.render_text("checkout.ask_to_place"),
    ]
    chat.add_message(MessageAuthor.BOT, "\n".join(read_back), *sources)
    chat.add_message(MessageAuthor.CUSTOMER, script["agreement"])
    payment_request = render_placed_order(localizer, order, shop.business.payment_instructions)
    chat.add_message(MessageAuthor.BOT, payment_request, *sources)
    if script.get("receipt"):
        chat.add_receipt(order.payment)
    return order


def advance_order(order: Order, script: Script, clock: Traveller) -> None:
    for status in script.get("statuses", []):
        clock.shift(STATUS_DELAYS[status])
        update_order(order, OrderUpdateRequest(status=status))
