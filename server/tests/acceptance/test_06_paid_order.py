from dev.sample_media import create_photo
from shopbell.models.order import Order, OrderStatus
from tests.support.database import list_rows
from tests.support.factories import ProductFactory
from tests.support.google import connect_google
from tests.support.ordering import send_messages
from tests.support.orders import PAYMENT_INSTRUCTIONS, review_receipt


def test_confirmation_follows_approval_and_the_sheet_row(business, chat, owner_client, simulator):
    business.payment_instructions = PAYMENT_INSTRUCTIONS
    product = ProductFactory(business=business, name="Lemon tart", stock=5)
    google_account = connect_google(business, simulator)
    send_messages(chat, "I'd like 2 lemon tarts", "yes")
    chat.send_message(media=create_photo(size=(64, 48)))
    [order] = list_rows(Order)

    review_receipt(owner_client, order.receipts[0], "approved")
    while not google_account.rows:
        assert not any("confirmed" in (message.text or "") for message in chat.messages)
        task = chat.worker.queued_tasks.pop(0)
        chat.worker.run_task(task.name, *task.arguments)
    replies_before_row = chat.replies
    chat.run_pipeline()

    assert (order.status, product.stock) == (OrderStatus.PAID, 3)
    assert [row["Items"] for row in google_account.rows] == ["2 × Lemon tart"]
    assert not any("confirmed" in reply for reply in replies_before_row)
    assert "#1001 is confirmed" in chat.replies[-1]
