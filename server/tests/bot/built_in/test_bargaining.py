import pytest

from tests.support.built_in import generate_last_reply, generate_reply
from tests.support.factories import KnowledgeItemFactory


@pytest.mark.parametrize(
    ("text", "expected_answer"),
    [
        ("whats your lowest?", "can't change prices"),
        ("how about 100 cash?", "can't change prices"),
        ("ill give you 100 for the flip 6", "can't change prices"),
        ("¿es lo menos?", "no puedo cambiar los precios"),
        ("você faz por 100?", "não posso mudar os preços"),
    ],
)
def test_bargaining_is_handed_off_with_its_reason(gadget_shop, text, expected_answer):
    draft = generate_last_reply(gadget_shop, "flip 6 price", text)

    assert expected_answer in draft.text
    assert draft.needs_attention


def test_entry_on_bargaining_is_quoted(business):
    KnowledgeItemFactory(business=business, title="Haggling", body="Our prices are fixed.")

    assert "Our prices are fixed." in generate_reply(business, "whats your lowest?").text


def test_model_number_is_no_counteroffer(gadget_shop):
    draft = generate_last_reply(gadget_shop, "flip 6 price", "what about the 5?")

    assert "$89.00" in draft.text
