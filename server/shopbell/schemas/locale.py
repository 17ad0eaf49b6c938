from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from babel import localedata
from babel.numbers import is_currency
from pydantic import AfterValidator, Field

from shopbell.core.owner_text import OwnerText
from shopbell.core.schema import Schema

get_time_zone_names = cache(available_timezones)


def validate_language(value: str) -> str:
    if not localedata.exists(value):
        raise ValueError(OwnerText("Choose a language from the list."))
    return value


def validate_time_zone(value: str) -> str:
    if value not in get_time_zone_names():
        raise ValueError(OwnerText("Choose a time zone from the list."))
    return value


def validate_currency(value: str) -> str:
    if not is_currency(value.upper()):
        raise ValueError(OwnerText("Choose a currency from the list."))
    return value.upper()


LanguageCode = Annotated[str, Field(pattern="^[a-z]{2,3}$"), AfterValidator(validate_language)]
TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]
CurrencyCode = Annotated[str, Field(min_length=3, max_length=3), AfterValidator(validate_currency)]


class LocaleOption(Schema):
    value: str
    label: str
    description: str


class LocaleOptionsResponse(Schema):
    languages: list[LocaleOption]
    time_zones: list[LocaleOption]
    currencies: list[LocaleOption]
