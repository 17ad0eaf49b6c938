"""What a marketplace answer or a public comment may contain, whichever engine wrote it."""

from dataclasses import dataclass, replace

import regex
from rapidfuzz import fuzz

from shopbell.bot.context import ReplyContext
from shopbell.bot.draft import ReplyDraft, RequestHandoff
from shopbell.bot.keywords import extract_keywords
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.bot.retrieval.product_loading import build_listing_product
from shopbell.bot.retrieval.products import ProductIndex
from shopbell.bot.validation.identifiers import find_addresses, find_links, find_long_numbers
from shopbell.bot.validation.product_prices import find_contradicted_products
from shopbell.core.sentences import split_prose
from shopbell.models.business import Character
from shopbell.models.conversation import AttentionReason
from shopbell.models.message_details import EngineName
from shopbell.services.messaging.text_splitting import split_text
from shopbell.services.words import normalize_text, split_words

MAX_PUBLIC_SENTENCES = 4
MIN_QUOTE_LENGTH = 15
MIN_QUOTE_SIMILARITY = 85
MESSAGING_APP = regex.compile(r"whats ?app|telegram|instagram|facebook|wechat", regex.IGNORECASE)
COURTESY_KEYS = ("replies.greeting", "replies.closing", "replies.help_offer")


@dataclass(frozen=True)
class ContentRules:
    context: ReplyContext

    @property
    def allows_contact_details(self) -> bool:
        return self.context.capabilities.allows_contact_details and not self.context.is_public

    @property
    def allows_payment_details(self) -> bool:
        return self.context.capabilities.allows_orders and not self.context.is_public

    @property
    def is_single_message(self) -> bool:
        return self.context.is_public or self.context.capabilities.accepts_single_answer

    def allows_sentence(self, sentence: str) -> bool:
        return (
            (self.context.capabilities.allows_links or not find_links(sentence))
            and (self.allows_contact_details or not self.has_contact_details(sentence))
            and (self.allows_payment_details or not self.has_payment_details(sentence))
        )

    def has_contact_details(self, sentence: str) -> bool:
        if find_addresses(sentence) or find_long_numbers(sentence):
            return True
        # The shop's location may be public, but a marketplace forbids any route around itself.
        return not self.context.is_public and (
            MESSAGING_APP.search(sentence) is not None or self.has_street_address(sentence)
        )

    def has_street_address(self, sentence: str) -> bool:
        words = split_words(f"{self.context.customer_text}\n{sentence}")
        topics = load_lexicon(self.context.language).find_topics(words)
        return "address" in topics and any(character.isdigit() for character in sentence)

    def has_payment_details(self, sentence: str) -> bool:
        instructions = self.context.business.payment_instructions
        return bool(
            find_long_numbers(sentence)
            or find_links(sentence) & find_links(instructions)
            or find_addresses(sentence) & find_addresses(instructions)
            or any(is_quotation(sentence, part) for part in split_prose(instructions))
        )


def is_quotation(sentence: str, original: str) -> bool:
    if min(len(sentence), len(original)) < MIN_QUOTE_LENGTH:
        return False
    return fuzz.partial_ratio(sentence, original, processor=normalize_text) >= MIN_QUOTE_SIMILARITY


def apply_content_rules(draft: ReplyDraft, context: ReplyContext) -> ReplyDraft:
    """Remove what the channel forbids. If no answer remains, leave the question to the owner."""
    rules = ContentRules(context)
    text = "".join(
        sentence
        for sentence in split_prose(draft.text)
        if rules.allows_sentence(sentence) and not contradicts_listing(sentence, draft, context)
    ).strip()
    if text != draft.text.strip() and not has_answer(text, context):
        text = context.localizer.render_text("replies.unsure")
        if not draft.needs_attention:
            handoff = RequestHandoff(AttentionReason.UNSURE, context.customer_text)
            draft = replace(draft, actions=[*draft.actions, handoff])
    if draft.needs_attention and context.capabilities.accepts_single_answer:
        # Any text would use up the question's only answer.
        text = ""
    if text and rules.is_single_message:
        text = fit_single_message(text, context)
    return replace(draft, text=text)


def contradicts_listing(sentence: str, draft: ReplyDraft, context: ReplyContext) -> bool:
    """The built-in engine quotes knowledge as written. A model's prices are already validated."""
    if context.listing is None or draft.engine is EngineName.MODEL:
        return False
    index = ProductIndex([build_listing_product(context.listing, context.business.currency)])
    return bool(find_contradicted_products(sentence, index, ignores_other_words=True))


def has_answer(text: str, context: ReplyContext) -> bool:
    courtesy_text = " ".join(
        [context.disclosure, *map(context.localizer.render_text, COURTESY_KEYS)]
    )
    language = context.language
    return bool(extract_keywords(text, language) - extract_keywords(courtesy_text, language))


def fit_single_message(text: str, context: ReplyContext) -> str:
    if context.is_public:
        text = "".join(split_prose(text)[:MAX_PUBLIC_SENTENCES])
    if len(text) < context.capabilities.min_text_length:
        localizer = replace(context.localizer, character=Character.FORMAL)
        text = f"{text} {localizer.render_text('replies.closing')}"
    return split_text(text, context.capabilities.fits_text)[0]
