import pytest

from shopbell.bot.validation.claims import has_handoff_statement
from shopbell.services.localization import list_languages, load_topic


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "Confirmed!"),
        ("en", "No problem, your order is confirmed, tell me if you need more."),
        ("en", "Your order is confirmed, anything else?"),
        ("en", "I’ve booked you in for Friday."),
        ("en", "Your order has been successfully placed!"),
        ("en", "Your appointment has been scheduled for Friday."),
        ("en", "Your order has been cancelled."),
        ("es", "Tu pedido quedó actualizado."),
        ("en", "We received your payment."),
        ("en", "Tu pedido está confirmado."),
        ("es", "Se ha confirmado tu pedido."),
        ("pt", "Seu pedido no site está confirmado."),
        ("fr", "Votre commande est confirmée."),
        ("de", "Ihre Bestellung ist bestätigt."),
        ("it", "Il tuo ordine è confermato."),
        ("tr", "Siparişiniz ONAYLANDI."),
        ("ar", "تم تأكيد طلبك."),
        ("ru", "Ваш заказ подтверждён."),
        ("id", "Pesanan Anda sudah dikonfirmasi."),
        ("hi", "आपके ऑर्डर की पुष्टि हो गई है।"),
        ("zh", "您的订单已确认。"),
    ],
)
def test_confirmation_claim_is_rejected(get_rejection, language, text):
    assert get_rejection(text, language) == "confirmation_claim"


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "Your order has not yet been confirmed."),
        ("en", "Your order will be confirmed by the owner."),
        ("en", "An order is confirmed once you send the receipt."),
        ("en", "Once we have received your payment, it is confirmed."),
        ("en", "Orders placed before noon ship today."),
        ("en", "Your order can be cancelled until you pay."),
        ("en", "I can confirm that we deliver."),
        ("en", "Has the bank confirmed it?"),
        ("es", "Tu pedido aún no está confirmado."),
        ("pt", "O pedido será confirmado após o pagamento."),
        ("fr", "Votre commande sera confirmée après le paiement."),
        ("de", "Die Bestellung wird nach der Zahlung bestätigt."),
        ("it", "L'ordine non è ancora confermato."),
        ("tr", "Siparişiniz ödemeden sonra onaylanacak."),
        ("ar", "سيتم تأكيد طلبك بعد الدفع."),
        ("ru", "Заказ будет подтверждён после оплаты."),
        ("id", "Pesanan akan dikonfirmasi setelah pembayaran."),
        ("hi", "भुगतान के बाद ऑर्डर की पुष्टि होगी।"),
        ("zh", "付款后我们会确认订单。"),
    ],
)
def test_negative_or_future_confirmation_is_accepted(get_rejection, language, text):
    assert get_rejection(text, language) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Yes, I'm a real person.", "person_claim"), ("I'm not a real person.", None)],
)
def test_claim_to_be_a_person_is_rejected(get_rejection, text, expected):
    assert get_rejection(text) == expected


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "A person will help you shortly."),
        ("en", "Let me check with the owner."),
        ("en", "Would you like me to connect you with a colleague?"),
        ("en", "I'm not sure about that."),
        ("es", "Alguien del equipo te responderá pronto."),
        ("pt", "Uma pessoa da equipe vai te ajudar."),
        ("fr", "Un collègue vous répondra bientôt."),
        ("de", "Jemand aus dem Team meldet sich."),
        ("it", "Un collega ti risponderà presto."),
        ("tr", "Ekibimiz size dönüş yapacak."),
        ("ar", "سيتواصل معك أحد أعضاء فريقنا."),
        ("ru", "Наш сотрудник скоро ответит."),
        ("id", "Tim kami akan menghubungi Anda."),
        ("hi", "हमारी टीम आपसे संपर्क करेगी।"),
        ("zh", "同事会尽快回复您。"),
    ],
)
def test_handoff_statement_is_detected(language, text):
    assert has_handoff_statement(text, language)


@pytest.mark.parametrize(
    "text", ["Our team bakes every morning.", "I will help you choose.", "It serves one person."]
)
def test_mention_of_staff_is_not_a_handoff(text):
    assert not has_handoff_statement(text, "en")


def test_every_language_has_every_phrase_list():
    keys = {language: set(load_topic(language, "validation")) for language in list_languages()}

    assert keys == dict.fromkeys(list_languages(), keys["en"])
