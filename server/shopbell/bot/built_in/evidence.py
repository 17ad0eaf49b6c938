"""The conditions under which a retrieved document answers a request."""

from collections.abc import Iterator

from shopbell.bot.built_in.coverage import TextCoverage
from shopbell.bot.built_in.excerpts import is_short_entry
from shopbell.bot.built_in.misleading_hits import build_checked_text, is_misleading
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.lexicon import collect_phrase_indexes
from shopbell.bot.retrieval.knowledge import KnowledgeHit
from shopbell.services.words import split_words

MAX_CANDIDATE_COUNT = 3
VERBATIM_SCORE = 0.9
MIN_LITERAL_SCORE = 0.3
MAX_MISSING_WORD_COUNT = 2


def find_answering_hits(request: CustomerRequest, turn: DialogTurn) -> Iterator[KnowledgeHit]:
    """Yield the hits that can answer `request`, from the strongest evidence to the weakest."""
    hits = turn.tools.search_knowledge(request.text)
    candidates = [
        hit for hit in hits[:MAX_CANDIDATE_COUNT] if not is_misleading(hit, request, turn)
    ]
    topic_entries = [hit for hit in candidates if is_entry_on_topic(hit, request, turn)]
    topic_entries.sort(key=lambda hit: (hit.priority, has_narrower_title(hit, request, turn)))
    for hit in candidates:
        if is_similar_answer(hit, request, turn):
            yield from (
                entry
                for entry in topic_entries
                if is_preferred(entry, hit, request, turn)
                and covers_as_much(entry, hit, request, turn)
            )
            yield hit
    yield from topic_entries
    if request.subject_words and request.is_question:
        # A rare word has little weight in a long sentence, but may occur in only one document.
        literal_hits = [
            hit for hit in candidates if check_coverage(hit, request, turn).has_all_subjects
        ]
        if len(literal_hits) == 1 and has_literal_answer(literal_hits[0], request, turn):
            yield literal_hits[0]


def is_similar_answer(hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn) -> bool:
    """A hit that shares only a product's name or "how much" with the question is no answer."""
    if not hit.is_relevant:
        return False
    if turn.lexicon.stop_words.issuperset(request.words):
        return hit.best_passage_score >= VERBATIM_SCORE
    coverage = check_coverage(hit, request, turn)
    return coverage.has_sensitive_topics and (coverage.has_any_subject or not request.has_subject)


def is_entry_on_topic(hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn) -> bool:
    """An entry such as "Hours: 9-5" has too few words to resemble the questions that it answers."""
    if not request.topics or not is_short_entry(hit):
        return False
    coverage = check_coverage(hit, request, turn)
    has_topic_title = TextCoverage([hit.source.title], request, turn.lexicon).topics
    max_missing_count = MAX_MISSING_WORD_COUNT if has_topic_title else 0
    return coverage.topics == request.topics and len(coverage.missing_words) <= max_missing_count


def has_narrower_title(hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn) -> bool:
    """True for "International shipping", if `request` has no word besides that of the topic."""
    lexicon = turn.lexicon

    def has_other_words(words: list[str]) -> bool:
        matches = [*lexicon.topics.find_matches(words), *lexicon.intents.find_matches(words)]
        indexes = set(range(len(words))) - collect_phrase_indexes(matches)
        return any(words[index] not in lexicon.stop_words for index in indexes)

    return has_other_words(split_words(hit.source.title)) and not has_other_words(request.words)


def has_literal_answer(hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn) -> bool:
    texts = [hit.source.title, hit.document.sentences[hit.rank_sentences()[0]]]
    is_similar = is_short_entry(hit) or hit.best_passage_score >= MIN_LITERAL_SCORE
    return is_similar and TextCoverage(texts, request, turn.lexicon).has_all_subjects


def is_preferred(
    entry: KnowledgeHit, hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn
) -> bool:
    """For "how much is postage?", "Shipping" outranks the "return postage" of "Returns"."""
    if entry.priority != hit.priority:
        return entry.priority < hit.priority
    entry_topics, hit_topics = (
        turn.lexicon.find_topics(split_words(item.source.title)) for item in (entry, hit)
    )
    return entry_topics == request.topics and bool(hit_topics) and not hit_topics & request.topics


def covers_as_much(
    hit: KnowledgeHit, other_hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn
) -> bool:
    missing_words = check_coverage(hit, request, turn).missing_words
    return set(missing_words) <= set(check_coverage(other_hit, request, turn).missing_words)


def check_coverage(hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn) -> TextCoverage:
    return TextCoverage([build_checked_text(hit)], request, turn.lexicon)
