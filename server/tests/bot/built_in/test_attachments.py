import pytest

from shopbell.models.message import MediaStatus, MessageType
from shopbell.models.message_details import CartItem, ContextKind, MessageContext
from tests.support.built_in import build_message, generate_reply


def build_ready_message(message_type, transcript, text=None):
    return build_message(
        text, type=message_type, media_status=MediaStatus.READY, transcript=transcript
    )


@pytest.mark.parametrize("message_type", [MessageType.AUDIO, MessageType.FILE])
def test_question_in_a_transcript_is_answered(bakery, message_type):
    message = build_ready_message(message_type, "Do you deliver?")

    assert "We deliver" in generate_reply(bakery, message).text


def test_caption_refers_to_the_product_in_the_image(bakery):
    message = build_ready_message(
        MessageType.IMAGE, "A lemon tart on a plate.", "how much is this?"
    )

    assert generate_reply(bakery, message).text == "Hi! Lemon tart is $28.00."


def test_unintelligible_audio_gets_a_request_to_repeat_in_the_contacts_language(bakery):
    message = build_message(
        type=MessageType.AUDIO, media_status=MediaStatus.UNINTELLIGIBLE, transcript="Thank you."
    )

    draft = generate_reply(bakery, message, language="pt")

    assert draft.language == "pt"
    assert "repetir" in draft.text


@pytest.mark.parametrize(
    ("message_type", "status", "expected_request"),
    [
        (MessageType.AUDIO, MediaStatus.NO_MODEL, "can't listen"),
        (MessageType.IMAGE, MediaStatus.NO_MODEL, "can't open"),
        (MessageType.FILE, MediaStatus.UNSUPPORTED, "can't open"),
        (MessageType.VIDEO, MediaStatus.TOO_LARGE, "a smaller one"),
        (MessageType.FILE, MediaStatus.FAILED, "send it again"),
        (MessageType.AUDIO, MediaStatus.PENDING, "send it again"),
    ],
)
def test_unreadable_media_gets_the_fitting_request(bakery, message_type, status, expected_request):
    message = build_message(type=message_type, media_status=status)

    assert expected_request in generate_reply(bakery, message).text


def test_price_of_an_unseen_image_is_not_guessed(bakery):
    message = build_message(
        "how much is this?", type=MessageType.IMAGE, media_status=MediaStatus.NO_MODEL
    )

    assert "$" not in generate_reply(bakery, message).text


@pytest.mark.parametrize("kind", [ContextKind.QUOTE, ContextKind.STORY_REPLY, ContextKind.AD])
def test_question_refers_to_the_product_in_its_context(bakery, kind):
    context = MessageContext(kind=kind, text="Fresh cinnamon rolls today!")

    draft = generate_reply(bakery, build_message("how much?", context=context))

    assert draft.text == "Hi! Cinnamon roll is $3.50."


def test_cart_of_unknown_products_reaches_the_owner(bakery):
    cart = MessageContext(kind=ContextKind.CART, items=[CartItem(name="SKU-17", qty=2)])

    draft = generate_reply(bakery, build_message(context=cart))

    assert draft.needs_attention


@pytest.mark.parametrize(
    ("kind", "expected_answer"),
    [
        (ContextKind.LOCATION, "Thanks for sharing the location."),
        (ContextKind.UNSUPPORTED, "type your question"),
        (ContextKind.STORY_MENTION, "Thank you"),
    ],
)
def test_context_without_text_is_acknowledged(business, kind, expected_answer):
    message = build_message(context=MessageContext(kind=kind))

    assert expected_answer in generate_reply(business, message).text
