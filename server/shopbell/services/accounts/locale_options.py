"""The languages, time zones and currencies that a business chooses from."""

from datetime import date
from functools import lru_cache
from zoneinfo import ZoneInfo

from babel import Locale, localedata
from babel.numbers import get_currency_name, get_territory_currencies

from shopbell.core.clock import get_current_time
from shopbell.core.owner_text import OWNER_LANGUAGES, OwnerText
from shopbell.schemas.locale import LocaleOption, LocaleOptionsResponse, get_time_zone_names
from shopbell.services.words import normalize_text

TIME_ZONE_REGIONS = {
    "Africa": OwnerText("Africa"),
    "America": OwnerText("America"),
    "Asia": OwnerText("Asia"),
    "Atlantic": OwnerText("Atlantic"),
    "Australia": OwnerText("Australia"),
    "Europe": OwnerText("Europe"),
    "Indian": OwnerText("Indian Ocean"),
    "Pacific": OwnerText("Pacific"),
    "UTC": OwnerText("UTC"),
}


@lru_cache(maxsize=len(OWNER_LANGUAGES))
def build_locale_options(today: date, language: str) -> LocaleOptionsResponse:
    """Cached per day, because UTC offsets and valid currencies change."""
    locale = Locale(language)
    return LocaleOptionsResponse(
        languages=sort_by_label(list_languages(locale)),
        time_zones=sort_by_label(list_time_zones(locale)),
        currencies=sort_by_label(list_currencies(today, locale)),
    )


def list_languages(locale: Locale) -> list[LocaleOption]:
    return [
        LocaleOption(value=code, label=capitalize_label(name), description="")
        for code, name in locale.languages.items()
        if len(code) == 2 and localedata.exists(code)
    ]


def list_time_zones(locale: Locale) -> list[LocaleOption]:
    options = []
    for name in get_time_zone_names():
        if region := TIME_ZONE_REGIONS.get(name.partition("/")[0]):
            offset = get_current_time().astimezone(ZoneInfo(name)).strftime("%z")
            description = f"{region.render_text(locale)} · GMT{offset[:3]}:{offset[3:]}"
            options.append(
                LocaleOption(value=name, label=get_city_name(name, locale), description=description)
            )
    return options


def get_city_name(time_zone: str, locale: Locale) -> str:
    """CLDR lists only the cities whose name differs from the last part of `time_zone`."""
    default_name = time_zone.rpartition("/")[2].replace("_", " ")
    return str(locale.time_zones.get(time_zone, {}).get("city", default_name))


def list_currencies(today: date, locale: Locale) -> list[LocaleOption]:
    codes = {
        code
        for territory in locale.territories
        for code in get_territory_currencies(str(territory), today)
    }
    return [
        LocaleOption(
            value=code,
            label=capitalize_label(get_currency_name(code, locale=locale)),
            description=code,
        )
        for code in codes
    ]


def capitalize_label(name: str) -> str:
    return name[0].upper() + name[1:]


def sort_by_label(options: list[LocaleOption]) -> list[LocaleOption]:
    return sorted(options, key=lambda option: (normalize_text(option.label), option.value))
