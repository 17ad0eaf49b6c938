import pytest

from dev.simulator.services.model_server import build_error_response
from shopbell.core.database import db
from shopbell.services.messaging.notices import create_localizer
from shopbell.services.translations import (
    RETRY_DELAY,
    is_intact,
    request_template_translations,
    translate_text,
)
from tests.support.factories import ConversationFactory

TEMPLATE = "Pay {amount} in 24 h[, {name}]: https://example.com/pay"


@pytest.mark.parametrize(
    ("translation", "expected"),
    [
        ("[{name}, ]betaal {amount} binnen 24 uur: https://example.com/pay.", True),
        ("Betaal {bedrag} binnen 24 uur[, {name}]: https://example.com/pay", False),
        ("Betaal {amount} binnen 48 uur[, {name}]: https://example.com/pay", False),
        ("Betaal [{amount}] binnen 24 uur, {name}: https://example.com/pay", False),
        ("Betaal {amount} {name.x} binnen 24 uur[, {name}]: https://example.com/pay", False),
        ("Betaal {amount} binnen 24 uur[, {name}]: https://example.com/betaal", False),
    ],
)
def test_translation_must_keep_placeholders_numbers_and_links(translation, expected):
    assert is_intact(translation, TEMPLATE) is expected


def test_translation_is_cached(model):
    model.queue_responses("Hoi {name}")

    assert [translate_text("Hi {name}", "nl") for _ in range(2)] == ["Hoi {name}"] * 2
    assert len(model.requests) == 1


@pytest.mark.parametrize("response", ["Hoi {naam}", build_error_response(400, "refused")])
def test_failed_translation_is_retried_after_a_delay(response, clock, model):
    model.queue_responses(response, "Hoi {name}")

    assert [translate_text("Hi {name}", "nl") for _ in range(2)] == [None, None]
    clock.shift(RETRY_DELAY)
    assert translate_text("Hi {name}", "nl") == "Hoi {name}"


def test_notice_uses_the_translated_template(model, monkeypatch, worker):
    monkeypatch.setattr(
        "shopbell.services.translations.request_translation",
        lambda text, language: f"{language}: {text}",
    )
    conversation = ConversationFactory(contact__language="nl")

    request_template_translations("nl")
    db.session.commit()
    worker.run_queued_tasks()

    text = create_localizer(conversation).render_text("follow_ups.default")
    assert text.startswith("nl: Hi Maya!")
