from decimal import Decimal

from babel.numbers import get_currency_precision

from shopbell.core.errors import InvalidFieldError


def quantize_amount(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(Decimal(1).scaleb(-get_currency_precision(currency)))


def normalize_amount(
    amount: Decimal, currency: str, field: str, subject: str = "Amounts"
) -> Decimal:
    """Give `amount` the decimal places of `currency`. Refuse one that would need rounding."""
    normalized_amount = quantize_amount(amount, currency)
    if normalized_amount != amount:
        precision = get_currency_precision(currency)
        limit = f"at most {precision} decimal places" if precision else "no decimal places"
        raise InvalidFieldError(field, f"{subject} in {currency} have {limit}.")
    return normalized_amount
