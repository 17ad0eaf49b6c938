from shopbell.models.order import Order
from tests.support.database import list_rows
from tests.support.factories import ProductFactory


def test_sold_out_product_is_refused_and_creates_no_order(business, chat):
    ProductFactory(business=business, name="Lemon tart", stock=0)

    chat.send_message("I want to buy a lemon tart")
    chat.send_message("yes")

    assert "unavailable" in chat.replies[0]
    assert list_rows(Order) == []
