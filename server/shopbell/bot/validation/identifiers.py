"""Links, addresses and long numbers in text, each in a form that ignores its formatting."""

import regex
from phonenumbers import Leniency, PhoneNumberFormat, PhoneNumberMatcher, format_number

from shopbell.bot.validation.amounts import compile_amount_pattern, normalize_digits

URL_CHARACTERS = r"[[!-~]--[<>\"()\[\]]]*"
LINK = regex.compile(
    rf"(?i:https?://|www\.)[^\s/]{{1,100}}?(?:\.|(?=\s|$)|/){URL_CHARACTERS}"
    r"|(?<![\p{Latin}\d-])"
    r"(?:(?:[A-Za-z\d-]{2,63}\.){1,8}|[a-z]\.(?=[a-z]+/))"
    # A file's name is not a link, and neither is a missing space after a full stop.
    r"(?!(?:pdf|docx?|xlsx?|csv|txt|jpe?g|png|webp|mp[34])\b)"
    r"(?:[a-z]{2,24}|[A-Z]{2,6}|[A-Za-z]{2,24}(?=/))"
    rf"(?![\p{{Latin}}\d@])(?:[/?]{URL_CHARACTERS})?",
    regex.V1,
)
# An email address, a social handle, or a payment alias such as name@bank.
ADDRESS = regex.compile(r"[\w.+-]{0,64}@[a-z][\w.-]*\w", regex.ASCII | regex.IGNORECASE)
TIME = r"[0-2]?\d[.:]?[0-5][05]"
DATE_OR_TIME_RANGE = regex.compile(
    rf"(?<!\d[ .-]?)(?:\d{{4}}-\d\d-\d\d|\d\d?[./-]\d\d?[./-]20\d\d|{TIME} ?- ?{TIME})(?![.-]?\d)"
)
DIGIT_GROUPS = regex.compile(r"\d(?:(?:\) ?| \(|[ .-])?\d)*")
MIN_PHONE_NUMBER_DIGITS = 7


def find_links(text: str) -> set[str]:
    links = LINK.findall(ADDRESS.sub(" ", normalize_digits(text).replace("/@", "/")))
    return {
        regex.sub(r"^(?:https?://)?(?:www\.)?", "", link.casefold()).rstrip("/.,;:!?'*_")
        for link in links
    }


def find_addresses(text: str) -> set[str]:
    return set(ADDRESS.findall(normalize_digits(text).casefold()))


def find_long_numbers(text: str, min_digit_count: int = MIN_PHONE_NUMBER_DIGITS) -> set[str]:
    """Return the digits of each account, card or phone number."""
    text = compile_amount_pattern().sub(";", normalize_digits(text))
    groups = DIGIT_GROUPS.findall(DATE_OR_TIME_RANGE.sub(";", text))
    numbers = {regex.sub(r"\D", "", group) for group in groups}
    return {number for number in numbers if len(number) >= min_digit_count}


def find_national_numbers(text: str) -> set[str]:
    """Return the digits of each international phone number as it is dialled in its country."""
    matches = PhoneNumberMatcher(normalize_digits(text), None, Leniency.POSSIBLE)
    return {
        regex.sub(r"\D", "", format_number(match.number, PhoneNumberFormat.NATIONAL))
        for match in matches
    }
