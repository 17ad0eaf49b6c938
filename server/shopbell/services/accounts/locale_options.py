"""The languages, time zones and currencies that a business chooses from."""

from datetime import date
from functools import lru_cache
from zoneinfo import ZoneInfo

from babel import Locale, localedata
from babel.numbers import get_territory_currencies

from shopbell.core.clock import get_current_time
from shopbell.schemas.locale import LocaleOption, LocaleOptionsResponse, get_time_zone_names

DISPLAY_LOCALE = Locale("en")
TIME_ZONE_REGIONS = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
    "UTC",
)


@lru_cache(maxsize=1)
def build_locale_options(today: date) -> LocaleOptionsResponse:
    """Cached per day, because UTC offsets and valid currencies change."""
    return LocaleOptionsResponse(
        languages=sort_by_label(list_languages()),
        time_zones=sort_by_label(list_time_zones()),
        currencies=sort_by_label(list_currencies(today)),
    )


def list_languages() -> list[LocaleOption]:
    return [
        LocaleOption(value=code, label=name, description="")
        for code, name in DISPLAY_LOCALE.languages.items()
        if len(code) == 2 and localedata.exists(code)
    ]


def list_time_zones() -> list[LocaleOption]:
    options = []
    for name in get_time_zone_names():
        if name.startswith(TIME_ZONE_REGIONS):
            offset = get_current_time().astimezone(ZoneInfo(name)).strftime("%z")
            parts = name.replace("_", " ").split("/")
            description = f"{parts[0]} · GMT{offset[:3]}:{offset[3:]}"
            options.append(LocaleOption(value=name, label=parts[-1], description=description))
    return options


def list_currencies(today: date) -> list[LocaleOption]:
    codes = {
        code
        for territory in DISPLAY_LOCALE.territories
        for code in get_territory_currencies(str(territory), today)
    }
    return [
        LocaleOption(value=code, label=DISPLAY_LOCALE.currencies[code], description=code)
        for code in codes
    ]


def sort_by_label(options: list[LocaleOption]) -> list[LocaleOption]:
    return sorted(options, key=lambda option: (option.label, option.value))
