"""The text that Excel displays for a cell's value and number format."""

from datetime import datetime, time
from decimal import ROUND_HALF_UP, Decimal, localcontext

import regex

from shopbell.services.money import get_currency_codes

# "_€" is a space as wide as "€", and "*-" fills the cell's width. Neither is part of the value.
PADDING = regex.compile(r"[_*].")
LITERAL = regex.compile(r'"[^"]*"|\\.')
# "[$€-407]" is a currency and "[$-409]" is only a locale.
CURRENCY_SIGN = regex.compile(r"(?<=\[\$)[^\]-]+|\p{Lu}{0,2}(?<!\[)\p{Sc}")
CURRENCY_CODE = regex.compile(r"\b\L<codes>\b", codes=get_currency_codes())
# Optional digits, exponents and scaling give a format no fixed number of decimal places.
DECIMAL_PLACES = regex.compile(r"(?<![\d+.-])0+(?:\.(0+))?(?![\d#E.,\]])")
# Excel's precision. Further digits are artefacts of binary floating point.
SIGNIFICANT_DIGITS = 15


def format_cell(value: object, number_format: str) -> str:
    match value:
        case None:
            return ""
        case datetime():
            return value.isoformat(" ", "minutes").removesuffix(" 00:00")
        case time():
            return value.isoformat("minutes")
        case int() | float() if not isinstance(value, bool):
            number = Decimal(f"{value:.{SIGNIFICANT_DIGITS}g}")
            return format_number(number, PADDING.sub("", number_format))
        case _:
            return str(value)


def format_number(number: Decimal, number_format: str) -> str:
    """Apply the decimal places, percent sign and currency of `number_format`."""
    # A quoted or escaped percent sign is displayed, but does not scale the number.
    is_scaled = "%" in LITERAL.sub("", number_format)
    number = (number * 100 if is_scaled else number).normalize()
    decimals = DECIMAL_PLACES.search(number_format)
    with localcontext(rounding=ROUND_HALF_UP):
        text = f"{number:.{len(decimals[1] or '')}f}" if decimals else f"{number:f}"
    if code := CURRENCY_CODE.search(number_format):
        return f"{text} {code[0]}"
    if sign := CURRENCY_SIGN.search(number_format):
        is_suffix = "0" in number_format[: sign.start()]
        return f"{text} {sign[0]}" if is_suffix else f"{sign[0]}{text}"
    return f"{text}%" if "%" in number_format else text
