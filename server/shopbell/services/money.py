from decimal import Decimal
from functools import cache

from babel.numbers import get_currency_precision, list_currencies

from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText

get_currency_codes = cache(list_currencies)


def quantize_amount(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(Decimal(1).scaleb(-get_currency_precision(currency)))


def normalize_amount(amount: Decimal, currency: str, field: str) -> Decimal:
    """Give `amount` the decimal places of `currency`. Refuse one that would need rounding."""
    normalized_amount = quantize_amount(amount, currency)
    if normalized_amount != amount:
        precision = get_currency_precision(currency)
        if precision:
            message = OwnerText("Amounts in {currency} have at most {count} decimal places.")
        else:
            message = OwnerText("Amounts in {currency} have no decimal places.")
        raise InvalidFieldError(field, message.bind_values(currency=currency, count=precision))
    return normalized_amount


def normalize_delivery_fee(fee: Decimal, currency: str) -> Decimal:
    """The error names the fee, because a change of currency on another screen can cause it."""
    try:
        return normalize_amount(fee, currency, "deliveryFee")
    except InvalidFieldError as error:
        message = OwnerText("Check your delivery fee. {problem}", problem=error.message)
        raise InvalidFieldError("deliveryFee", message) from None
