"""The locale in which a request is answered."""

from functools import cache

from babel import Locale, localedata, negotiate_locale
from babel.dates import format_datetime
from flask import Flask, request

from shopbell.core.owner_text import OWNER_LANGUAGES, SOURCE_LOCALE, OwnerText


@cache
def list_supported_locales() -> list[str]:
    """Return every regional variant of OWNER_LANGUAGES, such as es_MX."""
    identifiers = localedata.locale_identifiers()
    return [name for name in identifiers if name.partition("_")[0] in OWNER_LANGUAGES]


def get_request_locale() -> Locale:
    """Return the best supported match for the Accept-Language header, or SOURCE_LOCALE."""
    preferred = [tag.replace("-", "_") for tag, quality in request.accept_languages if quality]
    return Locale.parse(negotiate_locale(preferred, list_supported_locales()) or SOURCE_LOCALE)


def translate_page_text(template: str, /, **values: object) -> str:
    return OwnerText(template, **values).render_text(get_request_locale())


def configure_page_translation(app: Flask) -> None:
    app.add_template_global(get_request_locale)
    app.add_template_global(format_datetime)
    app.add_template_global(translate_page_text, "gettext")
