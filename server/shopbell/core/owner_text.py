"""Text for the owner. The English template is the key of locales/<language>/owner.po."""

import re
from datetime import datetime
from decimal import Decimal
from functools import cache
from pathlib import Path

from babel import Locale
from babel.dates import format_skeleton, format_time
from babel.lists import format_list
from babel.messages.pofile import read_po
from babel.numbers import format_decimal

SOURCE_LOCALE = Locale("en")
LOCALES_DIRECTORY = Path(__file__).parent.parent / "locales"
CATALOG_PATHS = {path.parent.name: path for path in LOCALES_DIRECTORY.glob("*/owner.po")}
OWNER_LANGUAGES = {SOURCE_LOCALE.language, *CATALOG_PATHS}
PLACEHOLDER = re.compile(r"\{(\w+)\}")


class OwnerText:
    """A template and its values, rendered once the reader's locale is known.

    `template` must be a string literal, so that it can be extracted from the source.
    """

    def __init__(self, template: str, /, **values: object) -> None:
        self.template = template
        self.values = values

    def __str__(self) -> str:
        return self.render_text(SOURCE_LOCALE)

    def bind_values(self, **values: object) -> "OwnerText":
        return OwnerText(self.template, **self.values | values)

    def render_text(self, locale: Locale) -> str:
        template = load_translations(locale.language).get(self.template) or self.template
        return PLACEHOLDER.sub(lambda match: format_value(self.values[match[1]], locale), template)


@cache
def load_translations(language: str) -> dict[str, str]:
    if language not in CATALOG_PATHS:
        return {}
    with CATALOG_PATHS[language].open("rb") as file:
        return {str(message.id): str(message.string) for message in read_po(file) if message.id}


def format_value(value: object, locale: Locale) -> str:
    """A callable `value` is a formatter that takes the keyword argument `locale`."""
    match value:
        case OwnerText():
            return value.render_text(locale)
        case int() | Decimal():
            return format_decimal(value, locale=locale, decimal_quantization=False)
        case datetime():
            day = format_skeleton("MMMEd", value, locale=locale)
            return f"{day} ({format_time(value, 'short', locale=locale)})"
        case list():
            return format_list([format_value(item, locale) for item in value], locale=locale)
        case _:
            return str(value(locale=locale) if callable(value) else value)
