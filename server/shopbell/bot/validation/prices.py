"""Whether each amount in a reply follows from the evidence."""

from contextlib import suppress
from decimal import Decimal
from functools import cache

from babel import Locale, UnknownLocaleError
from babel.numbers import get_currency_symbol

from shopbell.bot.context import ReplyContext
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.bot.language.words import split_words
from shopbell.bot.retrieval.products import ProductIndex
from shopbell.bot.validation.amounts import (
    Amount,
    find_amounts,
    find_percentages,
    find_stated_prices,
    normalize_digits,
)
from shopbell.bot.validation.evidence import Evidence
from shopbell.bot.validation.product_prices import FEE_TOPICS, find_contradicted_products
from shopbell.bot.validation.totals import compute_totals, find_quantities
from shopbell.core.sentences import split_sentences
from shopbell.services.localization import list_languages


def has_unsupported_amount(text: str, context: ReplyContext, evidence: Evidence) -> bool:
    amounts = find_amounts(text)
    if not amounts:
        return False
    product_index = ProductIndex(evidence.products)
    stated_prices = find_stated_prices(evidence.join_statements())
    product_prices = {product.price for product in evidence.products if product.price is not None}
    known_prices = stated_prices | product_prices
    quoted_prices = [value for amount in amounts for value in amount.values & known_prices]
    totals = list_totals(text, context, product_index, quoted_prices, stated_prices)
    # The customer's name would count as a word that changes what a price is for.
    first_name = context.localizer.first_name
    return any(
        amount.values.isdisjoint(known_prices | totals)
        or (amount.values.isdisjoint(stated_prices) and has_wrong_currency(amount, evidence))
        for amount in amounts
    ) or any(
        find_contradicted_products(
            sentence, product_index, ignores_other_words=False, totals=totals - known_prices
        )
        for sentence in split_sentences(text.replace(first_name, ""))
    )


def list_totals(
    text: str,
    context: ReplyContext,
    product_index: ProductIndex,
    quoted_prices: list[Decimal],
    stated_prices: set[Decimal],
) -> set[Decimal]:
    """Return the totals of the products, quantities and fees that the question or reply names."""
    lexicon = load_lexicon(context.language)
    exchange = f"{text}\n{context.customer_text}"
    words = split_words(exchange)
    previous_words = split_words(context.history[-1].customer_text if context.history else "")
    matches = product_index.find_matches(words, lexicon.stop_words) or product_index.find_matches(
        previous_words, lexicon.stop_words
    )
    named_prices = [match.product.price for match in matches if match.product.price is not None]
    return compute_totals(
        unit_prices=list(dict.fromkeys([*quoted_prices, *named_prices])),
        quantities=find_quantities(exchange, context.language),
        fees=stated_prices if FEE_TOPICS & lexicon.find_topics(words) else (),
        percentages=find_percentages(text),
    )


def has_wrong_currency(amount: Amount, evidence: Evidence) -> bool:
    currencies = {
        product.currency
        for product in evidence.products
        if product.currency and product.price in amount.values
    }
    return bool(currencies) and not any(
        amount.currency_sign in sign for currency in currencies for sign in list_signs(currency)
    )


@cache
def list_signs(currency: str) -> set[str]:
    locales = [Locale.parse(language) for language in list_languages()]
    # An ISO 4217 code starts with its country, where "COP" is written "$".
    with suppress(UnknownLocaleError):
        locales.append(Locale.parse(f"und_{currency[:2]}"))
    return {
        currency,
        *(normalize_digits(get_currency_symbol(currency, locale)) for locale in locales),
    }
