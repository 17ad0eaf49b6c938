"""Text for customers, rendered from locales/<language>/<topic>.yaml."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any, Literal

import regex
import yaml
from babel import localedata
from babel.lists import format_list
from babel.numbers import format_currency

from shopbell.models.business import Character

LOCALES_DIRECTORY = Path(__file__).parent.parent / "locales"
DEFAULT_LANGUAGE = "en"
OPTIONAL_SEGMENT = regex.compile(r"\[([^\[\]]*\{(\w+)\}[^\[\]]*)\]")
NAME_WORD = regex.compile(r"\p{L}[\p{L}\p{M}'’-]{1,29}")
NAME_DECORATION = regex.compile(r"[\p{So}\p{Sk}\p{Cf}\ufe0f~*,|()]")


@cache
def list_languages() -> tuple[str, ...]:
    return tuple(sorted(path.name for path in LOCALES_DIRECTORY.iterdir() if path.is_dir()))


@cache
def load_topic(language: str, topic: str) -> dict[str, Any]:
    """Return the topic's data, or an empty mapping if `language` has no such file."""
    path = LOCALES_DIRECTORY / language / f"{topic}.yaml"
    if language not in list_languages() or not path.exists():
        return {}
    return dict(yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader))


def get_source_template(topic: str, name: str) -> str:
    """Return the English template that the model translates, or "" if `name` is other data."""
    value = load_topic(DEFAULT_LANGUAGE, topic).get(name)
    template = value.get("friendly") if isinstance(value, dict) else value
    return template if isinstance(template, str) else ""


def extract_first_name(display_name: str) -> str:
    """Return the name to address a customer by, or "" for a phone number, handle or emoji."""
    words = NAME_DECORATION.sub(" ", display_name).split()
    # A title or an initial ends with a period.
    name = next((word for word in words if not word.endswith(".")), "")
    if not NAME_WORD.fullmatch(name):
        return ""
    return name.title() if name.islower() else name


@dataclass(frozen=True)
class Localizer:
    language: str
    character: Character = Character.FRIENDLY
    customer_name: str = ""
    # Used where `language` has no locale file. Normally the business's language.
    fallback_language: str = DEFAULT_LANGUAGE
    # The model's translations into `language`, by English template. They precede the fallback.
    translations: Mapping[str, str] = field(default_factory=dict, compare=False)

    @property
    def first_name(self) -> str:
        return extract_first_name(self.customer_name)

    @property
    def template_language(self) -> str:
        return self.resolve_language("replies")

    @property
    def date_language(self) -> str:
        is_translated = self.translations and localedata.exists(self.language)
        return self.language if is_translated else self.template_language

    def resolve_language(self, topic: str) -> str:
        candidates = (self.language, self.fallback_language)
        return next((code for code in candidates if load_topic(code, topic)), DEFAULT_LANGUAGE)

    def render_text(self, key: str, /, **values: object) -> str:
        """Render the template `<topic>.<name>`, omitting each [segment] whose value is blank."""
        topic, _, name = key.partition(".")
        template = load_topic(self.resolve_language(topic), topic)[name]
        if isinstance(template, dict):
            template = template.get(self.character.name.lower(), template["friendly"])
        if self.translations and not load_topic(self.language, topic):
            template = self.translations.get(get_source_template(topic, name), template)
        values = {"name": self.first_name} | values
        template = OPTIONAL_SEGMENT.sub(
            lambda match: "" if values[match[2]] in ("", None) else match[1], template
        )
        return str(template.format_map(values))

    def format_money(self, amount: Decimal, currency: str) -> str:
        """Prefer the conventions of the currency's country: MXN is "$250.00" in Spanish."""
        regional_locale = f"{self.template_language}_{currency[:2]}"
        is_known = regional_locale in localedata.locale_identifiers()
        locale = regional_locale if is_known else self.template_language
        return format_currency(amount, currency, locale=locale)

    def format_list(
        self, items: Sequence[str], style: Literal["standard", "or"] = "standard"
    ) -> str:
        return format_list(items, style, locale=self.template_language)
