"""The effect of orders on stock. Items whose product was deleted have none."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select, select

from shopbell.core.database import db
from shopbell.models.order import Order, OrderItem
from shopbell.models.product import MAX_STOCK, Product
from shopbell.services.orders.errors import OrderRefusal, OrderRefusedError


def select_products(business_id: UUID, product_ids: Iterable[UUID | None]) -> Select[Product]:
    return select(Product).where(Product.business_id == business_id, Product.id.in_(product_ids))


def lock_products(statement: Select[Product]) -> dict[UUID, Product]:
    # Lock rows in id order to prevent deadlocks.
    products = db.session.scalars(
        statement.order_by(Product.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {product.id: product for product in products}


def lock_item_products(order: Order) -> list[tuple[OrderItem, Product]]:
    product_ids = [item.product_id for item in order.items]
    products = lock_products(select_products(order.business_id, product_ids))
    return [
        (item, products[item.product_id]) for item in order.items if item.product_id in products
    ]


def check_availability(product: Product, qty: int) -> None:
    available_quantity = product.available_quantity
    if available_quantity is not None and qty > available_quantity:
        reason = OrderRefusal.INSUFFICIENT_STOCK if available_quantity else OrderRefusal.SOLD_OUT
        raise OrderRefusedError(reason, product=product.name, count=available_quantity)


def reserve_stock(order: Order) -> None:
    item_products = lock_item_products(order)
    for item, product in item_products:
        check_availability(product, item.qty)
    for item, product in item_products:
        product.reserved += item.qty


def release_stock(order: Order) -> None:
    for item, product in lock_item_products(order):
        product.reserved -= item.qty


def deduct_reserved_stock(order: Order) -> None:
    for item, product in lock_item_products(order):
        product.reserved -= item.qty
        if not product.unlimited:
            product.stock -= item.qty
            item.is_stock_deducted = True


def restore_stock(order: Order) -> None:
    for item, product in lock_item_products(order):
        if item.is_stock_deducted:
            product.stock = min(product.stock + item.qty, MAX_STOCK)
            item.is_stock_deducted = False
