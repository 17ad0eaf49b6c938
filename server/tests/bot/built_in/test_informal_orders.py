from tests.support.built_in import generate_last_reply


def test_apostrophe_is_optional(bakery):
    draft = generate_last_reply(bakery, "how much is the lemon tart", "ill take it")

    assert "1 × Lemon tart" in draft.text


def test_negation_before_a_comma_does_not_negate_the_request(bakery):
    draft = generate_last_reply(bakery, "hola, quiero 3 brownies", "no, cancela")

    assert "descarté" in draft.text


def test_amount_of_money_is_no_quantity(bakery):
    draft = generate_last_reply(bakery, "cakes under 30 dollars")

    assert "Carrot cake, small is $24.00" in draft.text
