from decimal import Decimal

from babel.numbers import get_currency_precision

from shopbell.core.errors import InvalidFieldError


def normalize_amount(amount: Decimal, currency: str, field: str) -> Decimal:
    """Give `amount` the decimal places of `currency`. Refuse one that would need rounding."""
    precision = get_currency_precision(currency)
    normalized_amount = amount.quantize(Decimal(1).scaleb(-precision))
    if normalized_amount != amount:
        limit = f"at most {precision} decimal places" if precision else "no decimal places"
        raise InvalidFieldError(field, f"Amounts in {currency} have {limit}.")
    return normalized_amount
