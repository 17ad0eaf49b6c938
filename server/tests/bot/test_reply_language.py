import pytest

from shopbell.bot.reply_language import detect_reply_language
from tests.support.built_in import build_context
from tests.support.factories import KnowledgeItemFactory, ProductFactory
from tests.support.ordering import DraftChat


@pytest.mark.parametrize(
    ("text", "expected_language"),
    [
        ("hi", "en"),
        ("hola", "es"),
        ("obrigada", "pt"),
        ("merci", "fr"),
        ("你好", "zh"),
        ("Cửa hàng mở cửa lúc mấy giờ?", "vi"),
        ("배달 되나요?", "ko"),
    ],
)
def test_identifiable_message_changes_the_language(business, text, expected_language):
    assert detect_reply_language(build_context(business, text, language="tr")) == expected_language


@pytest.mark.parametrize(
    "text", ["ok", "👍", "25", "Lemon tart?", "tiramisu", "https://example.com/the-best-cake"]
)
def test_unidentifiable_message_keeps_the_contacts_language(business, text):
    ProductFactory(business=business)

    assert detect_reply_language(build_context(business, text, language="es")) == "es"


def test_latest_identifiable_message_of_a_burst_decides(business):
    context = build_context(business, "hello", "¿hacen envíos?", "ok")

    assert detect_reply_language(context) == "es"


def test_trade_terms_of_the_business_keep_its_language(business):
    KnowledgeItemFactory(business=business, body="We do balayage and ombré for all of our clients.")

    assert detect_reply_language(build_context(business, "balayage ombré?")) == "en"


@pytest.mark.parametrize(
    ("text", "language"),
    [("3 crossants n a", "en"), ("whats ur earliest appt", "en"), ("mñn sobre las 5", "es")],
)
def test_abbreviations_keep_the_contacts_language(business, text, language):
    assert detect_reply_language(build_context(business, text, language=language)) == language


@pytest.mark.parametrize(("text", "expected_language"), [("mejor que sean 4", "es"), ("sí", "en")])
def test_only_a_foreign_phrase_changes_the_language_of_a_dialog(business, text, expected_language):
    ProductFactory(business=business)

    assert DraftChat(business).send_messages("2 lemon tarts", text).language == expected_language
