"""Whether each amount in a reply follows from the evidence."""

from contextlib import suppress
from decimal import Decimal
from functools import cache, cached_property

from babel import Locale, UnknownLocaleError
from babel.numbers import get_currency_symbol

from shopbell.bot.context import ReplyContext
from shopbell.bot.keywords import extract_keywords
from shopbell.bot.language.labels import FEE_TOPICS, Intent
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.bot.retrieval.products import ProductIndex
from shopbell.bot.validation.amounts import (
    ANY_NUMBER,
    FINAL_NUMBER,
    Amount,
    find_amounts,
    find_percentages,
    find_spelled_amounts,
    find_stated_prices,
    find_values,
    normalize_digits,
)
from shopbell.bot.validation.evidence import Evidence
from shopbell.bot.validation.product_prices import find_contradicted_products
from shopbell.bot.validation.totals import compute_totals, find_quantities
from shopbell.core.sentences import split_sentences
from shopbell.services.localization import list_languages
from shopbell.services.words import split_words


class PriceCheck:
    def __init__(self, text: str, context: ReplyContext, evidence: Evidence) -> None:
        self.text = text
        self.context = context
        self.evidence = evidence
        self.lexicon = load_lexicon(context.language)
        self.product_index = ProductIndex(evidence.products)
        self.amounts = find_amounts(text)
        self.statements = evidence.join_statements()
        self.stated_prices = find_stated_prices(self.statements)
        self.known_prices = self.stated_prices | {
            product.price for product in evidence.products if product.price is not None
        }

    def has_unsupported_amount(self) -> bool:
        return (
            self.has_unknown_amount()
            or self.has_price_of_other_item()
            or self.has_unknown_spelled_amount()
            or self.has_unknown_bare_number()
        )

    def has_unknown_amount(self) -> bool:
        return any(
            amount.values.isdisjoint(self.known_prices | self.totals)
            or has_wrong_currency(amount, self.evidence)
            for amount in self.amounts
            if amount.values.isdisjoint(self.stated_prices)
        )

    def has_price_of_other_item(self) -> bool:
        # The customer's name would count as a word that changes what a price is for.
        text = self.text.replace(self.context.localizer.first_name, "")
        return bool(self.amounts) and any(
            find_contradicted_products(
                sentence, self.product_index, ignores_other_words=False, totals=self.totals
            )
            for sentence in split_sentences(text)
        )

    def has_unknown_spelled_amount(self) -> bool:
        language = self.context.language
        spelled_amounts = find_spelled_amounts(self.text, language)
        return any(amount not in self.statements.lower() for amount in spelled_amounts)

    def has_unknown_bare_number(self) -> bool:
        """In the answer to a question about a price, a number needs no currency to be one."""
        intents = self.lexicon.find_intents(split_words(self.context.customer_text))
        numbers = find_values(FINAL_NUMBER, self.text) - self.known_prices
        if not numbers or Intent.PRICE not in intents:
            return False
        return bool(numbers - self.totals - find_values(ANY_NUMBER, self.statements))

    @cached_property
    def totals(self) -> set[Decimal]:
        """The totals of the items, quantities and fees that the question or the reply names."""
        exchange = f"{self.text}\n{self.context.customer_text}"
        has_fee = FEE_TOPICS & self.lexicon.find_topics(split_words(exchange))
        return compute_totals(
            unit_prices=self.list_unit_prices(exchange),
            quantities=find_quantities(exchange, self.context.language),
            fees=self.stated_prices if has_fee else (),
            percentages=find_percentages(self.text),
        )

    def list_unit_prices(self, exchange: str) -> list[Decimal]:
        history, stop_words = self.context.history, self.lexicon.stop_words
        matches = self.product_index.find_matches(split_words(exchange), stop_words)
        if history and not matches:
            previous_words = split_words(history[-1].customer_text)
            matches = self.product_index.find_matches(previous_words, stop_words)
        prices = [
            *(value for amount in self.amounts for value in amount.values & self.known_prices),
            *(match.product.price for match in matches if match.product.price is not None),
        ]
        return list(dict.fromkeys(prices or self.list_related_stated_prices()))

    def list_related_stated_prices(self) -> list[Decimal]:
        keywords = extract_keywords(self.text, self.context.language)
        return [
            price
            for sentence in split_sentences(self.statements)
            if any(word in keywords and word.isalpha() for word in split_words(sentence))
            for price in sorted(find_stated_prices(sentence))
        ]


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
