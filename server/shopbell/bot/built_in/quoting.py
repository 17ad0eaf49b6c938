"""Conversion of a knowledge hit to an answer that agrees with the product rows."""

from shopbell.bot.built_in.coverage import TextCoverage, is_in_reply_language
from shopbell.bot.built_in.excerpts import select_sentences
from shopbell.bot.built_in.mentions import find_mentions
from shopbell.bot.built_in.product_lists import group_variants
from shopbell.bot.built_in.product_text import describe_products
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.service_text import correct_schedule_facts
from shopbell.bot.built_in.turn import Answer, DialogTurn, Referent, join_answers
from shopbell.bot.language.labels import FEE_TOPICS
from shopbell.bot.retrieval.documents import SourcePriority
from shopbell.bot.retrieval.knowledge import KnowledgeHit
from shopbell.bot.retrieval.model_numbers import parse_model_numbers
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.bot.validation.product_prices import find_contradicted_products
from shopbell.services.words import split_words

MIN_NAME_COVERAGE = 0.6


def quote_hit(
    hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn, is_whole_entry: bool = False
) -> Answer | None:
    is_title_sufficient = is_whole_entry or (
        TextCoverage([hit.source.title], request, turn.lexicon).has_all_subjects
        if request.has_subject
        else hit.title_score >= hit.sentence_scores.max()
    )
    sentences = select_sentences(hit, is_title_sufficient)
    if not is_in_reply_language("".join(sentences), turn.context):
        return None

    # Product rows outrank any text: an old price is replaced, and a sold-out product is marked.
    quoted_text = ""
    corrected_products: list[ProductInfo] = []
    quoted_products: set[ProductInfo] = set()
    corrections: dict[str, Answer] = {}
    for sentence in sentences:
        if mispriced_products := find_mispriced_products(sentence, hit, turn):
            corrected_products += mispriced_products
        elif correction := correct_schedule_facts(sentence, hit, turn):
            corrections[correction.text] = correction
        else:
            quoted_text += sentence
            products = find_named_products(sentence, turn)
            quoted_products.update(products)
            corrected_products += [product for product in products if not product.is_available]
    answers = [Answer(quoted_text.strip(), [hit.source])] if quoted_text.strip() else []
    referents = select_referents(request, quoted_products) or turn.current_products
    turn.state.referent = Referent(
        product_ids=[product.id for product in referents],
        name_words=sorted(turn.previous_name_words),
        question=request.text,
        source_id=hit.source.id,
    )
    if corrected_products:
        answers.append(describe_products(list(dict.fromkeys(corrected_products)), "price", turn))
    answers += corrections.values()
    return join_answers(answers) if answers else None


def select_referents(
    request: CustomerRequest, quoted_products: set[ProductInfo]
) -> list[ProductInfo]:
    """After "the brownie is gluten free", "how much is it?" asks about the brownie."""
    if request.has_full_names:
        return request.products
    if request.topics & FEE_TOPICS:
        return []
    if len(quoted_products) == 1:
        return list(quoted_products)
    return (
        request.products if len(group_variants(request.products)) == 1 and request.numbers else []
    )


def find_named_products(sentence: str, turn: DialogTurn) -> list[ProductInfo]:
    words, numbers = split_words(sentence), parse_model_numbers(sentence)
    mentions = find_mentions(words, turn.tools.product_index, turn.lexicon, numbers)
    return [mention.product for mention in mentions if mention.name_coverage >= MIN_NAME_COVERAGE]


def find_mispriced_products(
    sentence: str, hit: KnowledgeHit, turn: DialogTurn
) -> list[ProductInfo]:
    """The owner's own "a slice of lemon tart is $4" stands. A page or file may be out of date."""
    return find_contradicted_products(
        sentence,
        turn.tools.product_index,
        ignores_other_words=hit.priority > SourcePriority.MANUAL,
        title=hit.source.title,
    )
