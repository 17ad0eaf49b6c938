"""One spelling for each phone number and handle, so that all usual spellings match."""

import re
import unicodedata
from functools import lru_cache
from urllib.parse import parse_qs

import phonenumbers
from babel.core import get_global

from shopbell.core.text import sanitize_text
from shopbell.models.business import Business

PHONE_PATTERN = re.compile(r"\(?\+?[\d\s().\u2010-\u2015/-]{6,}")
PROFILE_URL_PATTERN = re.compile(
    r"(?:https?://)?(?:[\w-]+\.)+[a-z]{2,}/(?P<path>[^?#]*)(?:\?(?P<query>[^#]*))?.*"
)
# Path segments that precede the handle in a profile URL, as in ebay.com/usr/name.
PROFILE_PATH_PREFIXES = {"usr", "perfil"}

MEXICO_CALLING_CODE = 52
ARGENTINA_CALLING_CODE = 54
BRAZIL_CALLING_CODE = 55


def get_phone_region(business: Business) -> str | None:
    """Return the country that numbers typed without a calling code belong to."""
    time_zone = get_global("zone_aliases").get(business.time_zone, business.time_zone)
    region: str | None = get_global("zone_territories").get(time_zone)
    return region if region in phonenumbers.SUPPORTED_REGIONS else None


# Each step of a reply checks the same customer, and parsing a phone number is slow.
@lru_cache(maxsize=2048)
def normalize_identifier(identifier: str, phone_region: str | None = None) -> str:
    """Return "+digits" for a phone number, and the lowercase handle or id for anything else."""
    # Numbers copied from an address book carry invisible direction marks.
    visible_text = "".join(char for char in identifier if unicodedata.category(char) != "Cf")
    text = sanitize_text(extract_profile_name(visible_text.strip().casefold()))
    phone = normalize_phone(text, phone_region) if PHONE_PATTERN.fullmatch(text) else None
    return phone or text.removeprefix("@")


def extract_profile_name(text: str) -> str:
    match = PROFILE_URL_PATTERN.fullmatch(text)
    if match is None:
        return text
    query = parse_qs(match["query"])
    segments = [
        segment
        for segment in match["path"].split("/")
        if segment and segment not in PROFILE_PATH_PREFIXES
    ]
    return next(iter(query.get("id") or query.get("phone") or segments), text)


def normalize_phone(text: str, phone_region: str | None) -> str | None:
    """Read `text` as a number of `phone_region`, or else as international without its "+"."""
    candidates = []
    for spelling in (text, "+" + text.removeprefix("00")):
        try:
            candidates.append(unify_mobile_prefix(phonenumbers.parse(spelling, phone_region)))
        except phonenumbers.NumberParseException:
            continue
    if not candidates:
        return None
    number = max(candidates, key=phonenumbers.is_valid_number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def unify_mobile_prefix(number: phonenumbers.PhoneNumber) -> phonenumbers.PhoneNumber:
    """In three countries, WhatsApp's spelling of a mobile number differs from the dialled one."""
    digits = str(number.national_number)
    if number.country_code == MEXICO_CALLING_CODE:
        digits = re.sub(r"^1(?=\d{10}$)", "", digits)
    elif number.country_code == ARGENTINA_CALLING_CODE:
        digits = re.sub(r"^9(?=\d{10}$)", "", digits)
    elif number.country_code == BRAZIL_CALLING_CODE:
        digits = re.sub(r"^(\d\d)(?=[6-9]\d{7}$)", r"\g<1>9", digits)
    number.national_number = int(digits)
    return number
