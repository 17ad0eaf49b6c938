"""The checks that a model's draft passes before a customer may receive it."""

from enum import StrEnum, auto
from unicodedata import name as get_character_name

from shopbell.bot.context import ReplyContext
from shopbell.bot.draft import ReplyDraft
from shopbell.bot.validation.amounts import find_percentages
from shopbell.bot.validation.claims import has_assertion, has_confirmation_claim
from shopbell.bot.validation.evidence import Evidence
from shopbell.bot.validation.identifiers import (
    find_addresses,
    find_links,
    find_long_numbers,
    find_national_numbers,
)
from shopbell.bot.validation.phrases import has_phrase_in_any_language
from shopbell.bot.validation.prices import PriceCheck
from shopbell.bot.validation.sensitive_topics import find_uncovered_topics, has_statement_on_topics
from shopbell.services.words import split_words

MIN_ACCOUNT_NUMBER_DIGITS = 6
# Low, because product names and links keep their own script.
MIN_CUSTOMER_SCRIPT_SHARE = 0.15


class RejectionReason(StrEnum):
    CONFIRMATION_CLAIM = auto()
    PERSON_CLAIM = auto()
    UNSUPPORTED_DISCOUNT = auto()
    UNSUPPORTED_AMOUNT = auto()
    UNSUPPORTED_NUMBER = auto()
    UNSUPPORTED_LINK = auto()
    UNSUPPORTED_ANSWER = auto()
    WRONG_LANGUAGE = auto()


class ReplyRejectedError(Exception):
    def __init__(self, reason: RejectionReason) -> None:
        super().__init__(f"validation rejected the model's draft: {reason}")
        self.reason = reason


def validate_reply(draft: ReplyDraft, context: ReplyContext, evidence: Evidence) -> None:
    """Raise ReplyRejectedError if `draft` states what only the owner or `evidence` may."""
    text = draft.text
    statements = evidence.join_statements()
    if has_confirmation_claim(text, context.language):
        raise ReplyRejectedError(RejectionReason.CONFIRMATION_CLAIM)
    if has_assertion(text, "person_claims", context.language):
        raise ReplyRejectedError(RejectionReason.PERSON_CLAIM)
    if has_unsupported_discount(text, statements, context.language):
        raise ReplyRejectedError(RejectionReason.UNSUPPORTED_DISCOUNT)
    if PriceCheck(text, context, evidence).has_unsupported_amount():
        raise ReplyRejectedError(RejectionReason.UNSUPPORTED_AMOUNT)
    if has_unsupported_number(text, statements):
        raise ReplyRejectedError(RejectionReason.UNSUPPORTED_NUMBER)
    if has_unsupported_link(text, statements):
        raise ReplyRejectedError(RejectionReason.UNSUPPORTED_LINK)
    if is_sensitive_guess(draft, context, evidence):
        raise ReplyRejectedError(RejectionReason.UNSUPPORTED_ANSWER)
    if has_wrong_script(text, context, evidence):
        raise ReplyRejectedError(RejectionReason.WRONG_LANGUAGE)


def has_unsupported_discount(text: str, statements: str, language: str) -> bool:
    stated_percentages = find_percentages(statements)
    if not find_percentages(text) <= stated_percentages:
        return True
    if stated_percentages or not has_assertion(text, "discount_claims", language):
        return False
    return not has_phrase_in_any_language(split_words(statements), "discount_words")


def has_unsupported_number(text: str, statements: str) -> bool:
    numbers = find_long_numbers(text, MIN_ACCOUNT_NUMBER_DIGITS)
    if not numbers:
        return False
    known_numbers = find_long_numbers(statements, MIN_ACCOUNT_NUMBER_DIGITS)
    return bool(numbers - known_numbers - find_national_numbers(statements))


def has_unsupported_link(text: str, statements: str) -> bool:
    known_links = find_links(statements)
    known_hosts = {link.partition("/")[0] for link in known_links}
    return bool(
        find_links(text) - known_links - known_hosts
        or find_addresses(text) - find_addresses(statements)
    )


def is_sensitive_guess(draft: ReplyDraft, context: ReplyContext, evidence: Evidence) -> bool:
    topics = find_uncovered_topics(context, evidence)
    return bool(topics) and (
        not draft.needs_attention or has_statement_on_topics(draft.text, topics, context.language)
    )


def has_wrong_script(text: str, context: ReplyContext, evidence: Evidence) -> bool:
    """Compare scripts: within one script, detection errs too often to reject a reply."""
    localizer = context.localizer
    if localizer.template_language != context.language:
        return False
    customer_scripts = set(
        list_scripts(context.customer_text + localizer.render_text("replies.unsure"))
    )
    for name in (localizer.first_name, *(product.name for product in evidence.products)):
        text = text.replace(name, "")
    scripts = list_scripts(text)
    matching_count = sum(script in customer_scripts for script in scripts)
    return matching_count < MIN_CUSTOMER_SCRIPT_SHARE * len(scripts)


def list_scripts(text: str) -> list[str]:
    """Return the script of each word: the start of a Unicode name, such as LATIN or CJK."""
    words = [word for word in split_words(text) if word[0].isalpha()]
    return [get_character_name(word[0], "").partition(" ")[0] for word in words]
