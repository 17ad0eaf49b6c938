"""Validation and pricing of an order's content."""

from collections import Counter
from collections.abc import Mapping
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.order import Order, OrderItem
from shopbell.models.product import Product
from shopbell.schemas.orders import OrderContent
from shopbell.services.money import quantize_amount
from shopbell.services.orders.errors import OrderRefusal, OrderRefusedError
from shopbell.services.orders.stock import check_availability, select_products


def quote_order(business_id: UUID, content: OrderContent) -> Order:
    """Return an unsaved order. Reads on its own connection, which returns to the pool at once."""
    statement = select_products(business_id, [item.product_id for item in content.items])
    with Session(db.engine) as session:
        products = {product.id: product for product in session.scalars(statement)}
        return build_order(session.get_one(Business, business_id), content, products)


def build_order(
    business: Business, content: OrderContent, products: Mapping[UUID, Product]
) -> Order:
    items = build_items(content, products)
    delivery_fee = get_delivery_fee(business, content)
    currencies = {products[item.product_id].currency for item in content.items}
    if delivery_fee:
        currencies.add(business.currency)
    if len(currencies) > 1:
        raise OrderRefusedError(OrderRefusal.MIXED_CURRENCIES)
    [currency] = currencies
    return Order(
        business_id=business.id,
        items=items,
        currency=currency,
        delivery_fee=quantize_amount(delivery_fee, currency),
        total=quantize_amount(sum((item.total for item in items), delivery_fee), currency),
        delivery_address=content.delivery_address,
        note=content.note,
    )


def build_items(content: OrderContent, products: Mapping[UUID, Product]) -> list[OrderItem]:
    quantities: Counter[UUID] = Counter()
    for item in content.items:
        quantities[item.product_id] += item.qty
    items: list[OrderItem] = []
    for product_id, qty in quantities.items():
        product = products.get(product_id)
        if product is None or not product.active:
            raise OrderRefusedError(OrderRefusal.PRODUCT_UNAVAILABLE)
        check_availability(product, qty)
        items.append(
            OrderItem(
                position=len(items),
                product_id=product_id,
                name=product.name,
                qty=qty,
                unit_price=product.price,
            )
        )
    return items


def get_delivery_fee(business: Business, content: OrderContent) -> Decimal:
    if content.delivery_address is None:
        return Decimal(0)
    if not business.delivery_enabled:
        raise OrderRefusedError(OrderRefusal.DELIVERY_UNAVAILABLE)
    return business.delivery_fee
