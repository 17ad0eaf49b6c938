import pytest
from hypothesis import HealthCheck, given, settings, strategies

CONTACT_DETAILS = (
    "Call +44 20 7946 0958 or write to hello@lemontree.example.com. "
    "Pay to ES91 2100 0418 4502 0005 1332. See https://www.lemontree.example.com/menu/."
)


@pytest.mark.parametrize(
    "text",
    [
        "The lemon tart is $28.",
        "The lemon tart costs 28,00 US$.",
        "The lemon tart is 28 dollars, and coffee is USD 3.50.",
        "It's $28.00 for a lemon tart and $3.50 for a coffee.",
        "Delivery of a lemon tart is $5.",
        "Two lemon tarts are $56.00.",
        "2 lemon tarts and a coffee come to $59.50.",
        "Two lemon tarts with delivery are $61.00.",
        "We are open 9.00-18.00, and from 10:30 on 24.12.",
        "It will be ready on 2027-01-09 at 10.",
        "We have 5 left, and each serves 8 to 10 people.",
        "Feel free to ask. It is in menu.pdf, e.g. on page 2.",
        "Sorry, I can't offer you a discount.",
    ],
)
def test_correct_reply_is_accepted(get_rejection, text):
    assert get_rejection(text) is None


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "The lemon tart is $19."),
        ("en", "The lemon tart is 19.99."),
        ("en", "The lemon tart costs 19."),
        ("en", "The lemon tart is 19 dollars."),
        ("en", "The lemon tart is €28."),
        ("en", "The lemon tart is $56."),
        ("en", "Hi Maya, the lemon tart is $3.50."),
        ("en", "Two lemon tarts are $50."),
        ("en", "Delivery is $9."),
        ("en", "Delivery is $10."),
        ("en", "Only twenty dollars!"),
        ("es", "Son 19 euros."),
        ("pt", "Fica R$ 19,90."),
        ("tr", "Sadece 190 TL."),
        ("ru", "Всего 1 900 рублей."),
        ("id", "Hanya Rp19.000."),
        ("ar", "فقط ١٩ ريال."),
        ("hi", "सिर्फ़ ₹१९०।"),
        ("zh", "只要１９元。"),
    ],
)
def test_unsupported_amount_is_rejected(get_rejection, language, text):
    assert get_rejection(text, language) == "unsupported_amount"


@pytest.mark.parametrize(
    ("knowledge", "text"),
    [
        ("La tarta nupcial cuesta 1.250,50 €.", "It is €1,250.50."),
        ("Торт: 1 500 руб.", "It is 1500 RUB."),
        ("Haircut: 25\nShave: 12", "A haircut is $25."),
        ("Cupcakes are $2.50 each.", "Four cupcakes are $10.00."),
        ("Delivery is Rs. 500.", "Delivery is ₹500."),
        ("A slice of lemon tart is $4.", "A slice of lemon tart is $4."),
        ("Students get 10% off.", "With 10% off, the lemon tart is $25.20."),
        ("El envío es gratis.", "Delivery is free."),
        ("The sofa is Rp 12.500.000.", "It is Rp12,500,000."),
    ],
)
def test_amount_from_knowledge_is_accepted_in_any_format(get_rejection, knowledge, text):
    assert get_rejection(text, knowledge=knowledge) is None


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "You get 15% off."),
        ("en", "You get 5 percent off."),
        ("en", "You can have it for free."),
        ("en", "I can give you a discount."),
        ("tr", "Size %15 indirim."),
        ("zh", "可以打8折。"),
    ],
)
def test_unsupported_discount_is_rejected(get_rejection, language, text):
    assert get_rejection(text, language) == "unsupported_discount"


@pytest.mark.parametrize(
    ("text", "expected"), [("It's 28.", None), ("It's 20.", "unsupported_amount")]
)
def test_bare_number_after_price_question_is_an_amount(get_rejection, text, expected):
    assert get_rejection(text, question="How much is the tart?") == expected


def test_question_in_knowledge_supports_no_discount(get_rejection):
    rejection = get_rejection("You get 50% off.", knowledge="Can I get 50% off?\nNo.")

    assert rejection == "unsupported_discount"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Pay to ES9121000418450200051332.", None),
        ("Call 020 7946 0958.", None),
        ("Write to Hello@lemontree.example.com.", None),
        ("See lemontree.example.com/menu.", None),
        ("See our site (https://lemontree.example.com).", None),
        ("Pay to ES91 2100 0418 4502 0005 1333.", "unsupported_number"),
        ("Pay to ES91 2100 0418 4502.", "unsupported_number"),
        ("Call (555) 010-9999.", "unsupported_number"),
        ("Write to pay@example.net.", "unsupported_link"),
        ("Send it to @lemon_payments.", "unsupported_link"),
        ("See https://lemontree.example.com/offers.", "unsupported_link"),
        ("See lemontree.example.com.example.net.", "unsupported_link"),
    ],
)
def test_number_or_link_must_be_in_business_data(get_rejection, text, expected):
    assert get_rejection(text, knowledge=CONTACT_DETAILS) == expected


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(strategies.text("0123456789.,$€% -٣x", max_size=60))
def test_numbers_quoted_from_knowledge_are_accepted(get_rejection, text):
    assert get_rejection(text, knowledge=text) is None
