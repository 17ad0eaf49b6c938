from datetime import timedelta

import pytest

from dev.sample_media import create_pdf, create_photo
from shopbell.models.conversation import ConversationMode
from shopbell.models.message import MessageType
from shopbell.models.message_details import ContextKind, MessageContext
from shopbell.models.notification import Notification, NotificationType
from shopbell.models.order import OrderStatus
from tests.support.database import list_rows, update_row
from tests.support.orders import create_order, list_notices, patch_order, receive_image

ACKNOWLEDGEMENT = "Thanks, Lucía! We've got your receipt. We'll check it and let you know."


@pytest.fixture
def chat_order(chat, product):
    chat.send_message("Hello")
    return create_order(chat.conversation, product)


def get_receipts(owner_client, order):
    return owner_client.get(f"/api/v1/orders/{order.id}").json["receipts"]


def test_receipt_gets_only_an_acknowledgement(chat, chat_order):
    chat.send_message("Here you go", media=create_photo(size=(64, 48)))

    assert chat.replies[1:] == [ACKNOWLEDGEMENT]
    assert chat_order.status is OrderStatus.AWAITING_PAYMENT


def test_question_just_before_a_receipt_is_still_answered(chat, chat_order):
    chat.post_message("How much is the lemon tart?")
    chat.send_message(media=create_pdf("Transfer sent"))

    _, acknowledgement, answer = chat.replies
    assert acknowledgement == ACKNOWLEDGEMENT
    assert answer.startswith("Lemon tart is $28.00.")


def test_receipt_opens_after_the_provider_drops_the_file(
    chat, chat_order, owner_client, simulator, clock
):
    pdf = create_pdf("Transfer sent")
    chat.send_message(media=pdf)
    simulator.reset_state()
    clock.shift(timedelta(days=8))

    [receipt] = get_receipts(owner_client, chat_order)

    assert owner_client.get(receipt["mediaFile"]["url"]).data == pdf.data


@pytest.fixture
def deleted_receipt_file(chat, chat_order):
    pdf = create_pdf("Transfer sent")
    chat.service.delete_message(chat.send_message(media=pdf))
    chat.run_pipeline()
    return pdf


def test_deleted_receipt_has_no_file(chat_order, owner_client, deleted_receipt_file):
    assert get_receipts(owner_client, chat_order)[0]["mediaFile"] is None


def test_reuse_of_a_deleted_receipt_is_flagged(chat, owner_client, product, deleted_receipt_file):
    second_order = create_order(chat.conversation, product)

    chat.send_message(media=deleted_receipt_file)

    assert get_receipts(owner_client, second_order)[0]["reusedFrom"]["label"] == "#1001"


def test_same_file_twice_for_one_order_is_not_a_reuse(order, conversation):
    messages = [receive_image(conversation, sha256="same") for _ in range(2)]

    assert messages[1].receipt.reused_from is None


def test_only_the_first_pending_receipt_sends_notifications(order, conversation):
    for _ in range(2):
        receive_image(conversation, sha256="same")

    assert len(list_notices(conversation)) == 1
    assert len(list_rows(Notification, type=NotificationType.RECEIPT_TO_CHECK)) == 1


def test_chat_and_inbox_show_the_expected_amount(owner_client, order, conversation):
    receive_image(conversation)

    messages = owner_client.get(f"/api/v1/conversations/{conversation.id}/messages").json["items"]
    [inbox_row] = owner_client.get("/api/v1/conversations").json["items"]

    receipt = messages[-1]["receipt"]
    assert (receipt["status"], receipt["payment"]["amount"]) == ("pending", "56.00")
    assert inbox_row["receiptToCheck"]["amount"] == "56.00"


def test_receipt_in_human_mode_is_recorded_without_a_reply(order, conversation):
    update_row(conversation, mode=ConversationMode.HUMAN)

    message = receive_image(conversation)

    assert order.receipt_message_id == message.id
    assert list_notices(conversation) == []


@pytest.mark.parametrize(
    "fields",
    [
        {"type": MessageType.AUDIO},
        {"context": MessageContext(kind=ContextKind.STICKER)},
        {"is_history": True},
    ],
)
def test_other_media_is_no_receipt(order, conversation, fields):
    assert receive_image(conversation, **fields).receipt is None


def test_image_after_payment_is_no_receipt(owner_client, order, conversation):
    patch_order(owner_client, order, status="paid")

    assert receive_image(conversation).receipt is None


def test_two_receipts_go_to_two_unpaid_orders(order, conversation, product):
    create_order(conversation, product)

    labels = [receive_image(conversation).receipt.payment.label for _ in range(2)]

    assert labels == ["#1002", "#1001"]


def test_caption_selects_the_order(order, conversation, product):
    create_order(conversation, product)

    assert receive_image(conversation, text="for 1001").receipt.payment.label == "#1001"
