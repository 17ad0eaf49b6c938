from datetime import UTC, datetime
from functools import cache
from string import Formatter

import pytest
from babel import Locale
from babel.messages.extract import extract_from_file

from shopbell.core.owner_text import CATALOG_PATHS, LOCALES_DIRECTORY, OwnerText, load_translations
from shopbell.models.appointment import AppointmentStatus
from shopbell.models.channel import Provider
from shopbell.models.order import OrderStatus
from shopbell.services import display_names

# The file pattern, Babel's extraction method and the callable that marks a template.
SOURCES = [("*.py", "python", "OwnerText"), ("*.html", "jinja2", "gettext")]


@cache
def extract_templates():
    return {
        template
        for pattern, method, keyword in SOURCES
        for path in LOCALES_DIRECTORY.parent.rglob(pattern)
        if keyword.encode() in path.read_bytes()
        for _line, template, *_ in extract_from_file(method, path, keywords={keyword: None})
    }


def list_placeholders(template):
    return {name for _, name, _, _ in Formatter().parse(template)} - {None}


@pytest.mark.parametrize("language", CATALOG_PATHS)
def test_every_template_is_translated(language):
    translations = load_translations(language)

    assert {template for template in extract_templates() if not translations.get(template)} == set()


@pytest.mark.parametrize("language", CATALOG_PATHS)
def test_every_translation_is_used(language):
    assert load_translations(language).keys() - extract_templates() == set()


@pytest.mark.parametrize("language", CATALOG_PATHS)
def test_translation_has_the_placeholders_of_its_template(language):
    for template, translation in load_translations(language).items():
        assert list_placeholders(translation) == list_placeholders(template), template


@pytest.mark.parametrize(
    ("enum", "names"),
    [
        (Provider, display_names.PROVIDER_NAMES),
        (OrderStatus, display_names.ORDER_STATUS_NAMES),
        (AppointmentStatus, display_names.APPOINTMENT_STATUS_NAMES),
    ],
)
def test_every_enum_value_has_a_display_name(enum, names):
    assert set(names) == set(enum)


@pytest.mark.parametrize(
    ("locale", "value", "expected"),
    [
        ("es_MX", 20_000, "20,000"),
        ("es_AR", 20_000, "20.000"),
        ("es", ["A", "B"], "A y B"),
        ("es", datetime(2030, 3, 4, 15, 30, tzinfo=UTC), "lun, 4 mar (15:30)"),
        ("es", OwnerText("Paid"), "Pagado"),
        ("es", "Paid {value}", "Paid {value}"),
    ],
)
def test_value_is_formatted_for_the_locale(locale, value, expected):
    assert OwnerText("{value}", value=value).render_text(Locale.parse(locale)) == expected
