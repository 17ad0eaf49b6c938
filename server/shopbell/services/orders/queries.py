import re
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, select, true
from sqlalchemy.orm import Session, joinedload

from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.contact import Contact
from shopbell.models.order import PAID_STATUSES, UNPAID_STATUSES, Order, OrderStatus
from shopbell.models.payment import Receipt, ReceiptStatus
from shopbell.models.product import build_search_key
from shopbell.schemas.orders import (
    CurrencyTotal,
    OrderDetailResponse,
    OrderQuery,
    OrderResponse,
    OrderSummaryResponse,
)
from shopbell.schemas.payments import ReceiptDetailResponse
from shopbell.services.messaging.search import build_word_condition, parse_terms
from shopbell.services.money import quantize_amount
from shopbell.services.orders.transitions import list_next_statuses
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import select_owned
from shopbell.services.reports.periods import build_period, get_local_date

CUSTOMER_ORDER_COUNT = 10
# Nine digits fit the integer column.
ORDER_NUMBER = re.compile(r"#?\s*(\d{1,9})")


def list_orders(business: Business, query: OrderQuery) -> RowPage[Order]:
    statement = select_owned(Order, business).options(
        joinedload(Order.contact).selectinload(Contact.channel)
    )
    if query.status is not None:
        statement = statement.where(Order.status == query.status)
    if query.to_check:
        statement = statement.where(build_to_check_condition(business))
    if query.contact_id is not None:
        statement = statement.where(Order.contact_id == query.contact_id)
    if query.search:
        statement = statement.where(build_search_condition(business, query.search))
    return fetch_page(statement, query, [Order.number])


def build_search_condition(business: Business, search: str) -> ColumnElement[bool]:
    if number_match := ORDER_NUMBER.fullmatch(search):
        return Order.number == int(number_match[1])
    contact_ids = select(Contact.id).where(
        Contact.business_id == business.id,
        build_word_condition(Contact, words=[], prefixes=parse_terms(search)),
    )
    walk_in_key = build_search_key(Order.walk_in_name.expression)
    has_words = [
        func.strpos(walk_in_key, build_search_key(literal(word))) > 0 for word in search.split()
    ]
    return Order.contact_id.in_(contact_ids) | and_(true(), *has_words)


def list_customer_orders(contact_id: UUID) -> Sequence[Order]:
    """Return detached orders, unpaid first and then newest first. Reads on its own connection."""
    statement = (
        select(Order)
        .where(Order.contact_id == contact_id)
        .order_by(Order.status.not_in(UNPAID_STATUSES), Order.number.desc())
        .limit(CUSTOMER_ORDER_COUNT)
    )
    with Session(db.engine) as session:
        return session.scalars(statement).all()


def build_to_check_condition(business: Business) -> ColumnElement[bool]:
    return Order.payment_id.in_(
        select(Receipt.payment_id).filter_by(business_id=business.id, status=ReceiptStatus.PENDING)
    )


def count_orders(*conditions: ColumnElement[bool]) -> int:
    return db.session.scalars(select(func.count()).select_from(Order).where(*conditions)).one()


def serialize_order_detail(order: Order) -> OrderDetailResponse:
    is_counted = (Order.contact_id == order.contact_id) & (Order.status != OrderStatus.CANCELLED)
    return OrderDetailResponse(
        **dict(OrderResponse.model_validate(order)),
        receipts=[ReceiptDetailResponse.model_validate(receipt) for receipt in order.receipts],
        next_statuses=list_next_statuses(order),
        can_restock=order.can_restock,
        contact_order_count=count_orders(is_counted) if order.contact_id else 0,
    )


def summarize_orders(business: Business) -> OrderSummaryResponse:
    week = build_period(business, day_count=get_local_date(business).isoweekday())
    is_owned = Order.business_id == business.id
    return OrderSummaryResponse(
        paid_this_week=sum_paid_orders(business, Order.paid_at >= week.start_time),
        to_check_count=count_orders(build_to_check_condition(business)),
        draft_count=count_orders(is_owned, Order.status == OrderStatus.DRAFT),
        awaiting_payment_count=count_orders(is_owned, Order.status == OrderStatus.AWAITING_PAYMENT),
    )


def sum_paid_orders(business: Business, condition: ColumnElement[bool]) -> list[CurrencyTotal]:
    """Return one total per currency, starting with the business's own, which can be zero."""
    rows = db.session.execute(
        select(Order.currency, func.sum(Order.total))
        .where(Order.business_id == business.id, Order.status.in_(PAID_STATUSES), condition)
        .group_by(Order.currency)
        .order_by(Order.currency)
    )
    amounts = {business.currency: Decimal(0)} | {row[0]: row[1] for row in rows}
    return [
        CurrencyTotal(amount=quantize_amount(amount, currency), currency=currency)
        for currency, amount in amounts.items()
    ]
