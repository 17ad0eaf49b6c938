from decimal import Decimal

import pytest

from dev.simulator.services.meta.whatsapp_payloads import get_wamid
from tests.support.factories import ProductFactory
from tests.support.meta import build_whatsapp_text, send_content, send_whatsapp_change

PRODUCT_REFERENCE = {"referred_product": {"catalog_id": "1", "product_retailer_id": "LEMON_TART"}}


def send_typed_content(chat, message_type, content, **fields):
    """Return the stored message."""
    sent_message = send_content(chat, {"type": message_type, message_type: content, **fields})
    return next(item for item in chat.messages if item.external_id == get_wamid(sent_message))


def test_sticker_is_stored_without_a_reply(chat):
    message = send_typed_content(chat, "sticker", {"id": "1", "mime_type": "image/webp"})

    assert (message.context.kind, chat.replies) == ("sticker", [])


def test_reaction_is_ignored(chat):
    send_content(chat, {"type": "reaction", "reaction": {"message_id": "wamid.1", "emoji": "👍"}})

    assert chat.messages == []


def test_cart_uses_the_business_price(chat, business):
    ProductFactory(business=business, name="Lemon tart", price=Decimal("4.50"))
    item = {"product_retailer_id": "LEMON_TART", "quantity": "2", "item_price": 1}

    message = send_typed_content(chat, "order", {"product_items": [item]})

    [line] = message.context.items
    assert (line.name, line.qty, line.unit_price) == ("Lemon tart", 2, Decimal("4.50"))


def test_question_from_a_catalog_page_shows_the_product_name(chat, business):
    ProductFactory(business=business, name="Lemon tart")

    message = send_typed_content(chat, "text", {"body": "How much?"}, context=PRODUCT_REFERENCE)

    assert (message.context.kind, message.context.text) == ("catalog", "Lemon tart")


@pytest.mark.usefixtures("built_in_engine")
def test_question_from_a_catalog_page_is_answered_for_that_product(chat, business):
    ProductFactory(business=business, name="Carrot cake", price=Decimal("30.00"))
    ProductFactory(business=business, name="Lemon tart", price=Decimal("4.50"))

    send_typed_content(chat, "text", {"body": "How much is this?"}, context=PRODUCT_REFERENCE)

    assert "$4.50" in chat.replies[0]
    assert "Carrot cake" not in chat.replies[0]


def test_location_links_to_its_coordinates(chat):
    location = {"latitude": 40.4, "longitude": -3.7, "name": "Sol", "url": "https://example.com"}

    context = send_typed_content(chat, "location", location).context

    assert (context.kind, context.text) == ("location", "Sol")
    assert context.url.endswith("query=40.4,-3.7")


def test_contact_card_shows_the_name_and_number(chat):
    card = {"name": {"formatted_name": "Ana Ruiz"}, "phones": [{"phone": "+34 600 000 001"}]}

    assert send_typed_content(chat, "contacts", [card]).context.text == "Ana Ruiz, +34 600 000 001"


def test_quote_shows_the_quoted_text(chat):
    quote = {"id": get_wamid(chat.send_message("Two tarts"))}

    message = send_typed_content(chat, "text", {"body": "Make it three"}, context=quote)

    assert (message.context.kind, message.context.text) == ("quote", "Two tarts")


def test_ad_keeps_its_headline_but_no_script_url(chat):
    referral = {"headline": "Tarts are back", "source_url": "javascript:alert(1)"}

    context = send_typed_content(chat, "text", {"body": "Price?"}, referral=referral).context

    assert (context.kind, context.text, context.url) == ("ad", "Tarts are back", None)


@pytest.mark.parametrize(
    ("message_type", "content"),
    [
        ("button", {"payload": "yes", "text": "Yes please"}),
        ("interactive", {"type": "list_reply", "list_reply": {"id": "1", "title": "Yes please"}}),
    ],
)
def test_tapped_option_becomes_text(chat, message_type, content):
    assert send_typed_content(chat, message_type, content).text == "Yes please"


@pytest.mark.parametrize("message_type", ["unsupported", "interactive", "poll"])
def test_message_without_readable_content_still_appears(chat, message_type):
    assert send_typed_content(chat, message_type, None).context.kind == "unsupported"


@pytest.mark.parametrize("message_type", ["text", "image", "location", "order"])
def test_message_with_content_of_an_unknown_shape_still_appears(chat, message_type):
    assert send_typed_content(chat, message_type, {"version": 2}).context.kind == "unsupported"


@pytest.mark.parametrize("author", ["customer", "owner"])
def test_edit_replaces_the_text(chat, worker, author):
    chat.service.edit_message(chat.send_message("Two tarts", author=author), "Three tarts")
    worker.run_queued_tasks()

    assert chat.messages[0].text == "Three tarts"


@pytest.mark.parametrize("author", ["customer", "owner"])
def test_deletion_erases_the_text(chat, worker, author):
    chat.service.delete_message(chat.send_message("Wrong chat", author=author))
    worker.run_queued_tasks()

    assert chat.messages[0].text is None


def test_malformed_message_loses_no_other_message_of_its_change(chat):
    messages = [build_whatsapp_text("One"), {"type": "text"}, None, build_whatsapp_text("Two")]

    send_whatsapp_change(chat, "messages", {"messages": messages})

    assert [message.text for message in chat.messages[:2]] == ["One", "Two"]


def test_group_message_is_stored_without_a_reply(chat):
    message = send_typed_content(chat, "text", {"body": "Hello all"}, group_id="1@g.us")

    assert (message.text, chat.replies) == ("Hello all", [])


def test_standby_message_is_stored_without_a_reply(chat):
    send_whatsapp_change(chat, "standby", {"standby": {"messages": [build_whatsapp_text("Hi")]}})

    assert [message.text for message in chat.messages] == ["Hi"]


def test_standby_echo_is_not_a_takeover(chat):
    request = {"to": "+34600000001", "type": "text", "text": {"body": "We open at nine"}}
    echo = {"id": "wamid.1", "timestamp": "1800000000", "message": request}

    send_whatsapp_change(chat, "standby", {"standby": {"message_echoes": [echo]}})

    assert (chat.messages[0].text, chat.conversation.mode) == ("We open at nine", "bot")
