"""The conditions under which a retrieved document answers a request."""

from collections.abc import Iterator

from shopbell.bot.built_in.coverage import TextCoverage
from shopbell.bot.built_in.excerpts import is_short_entry
from shopbell.bot.built_in.misleading_hits import build_checked_text, is_misleading
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.retrieval.knowledge import KnowledgeHit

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
    topic_entries.sort(key=lambda hit: hit.priority)
    for hit in candidates:
        if is_similar_answer(hit, request, turn):
            yield from (
                entry
                for entry in topic_entries
                if entry.priority < hit.priority and covers_as_much(entry, hit, request, turn)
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


def has_literal_answer(hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn) -> bool:
    texts = [hit.source.title, hit.document.sentences[hit.rank_sentences()[0]]]
    is_similar = is_short_entry(hit) or hit.best_passage_score >= MIN_LITERAL_SCORE
    return is_similar and TextCoverage(texts, request, turn.lexicon).has_all_subjects


def covers_as_much(
    hit: KnowledgeHit, other_hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn
) -> bool:
    missing_words = check_coverage(hit, request, turn).missing_words
    return set(missing_words) <= set(check_coverage(other_hit, request, turn).missing_words)


def check_coverage(hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn) -> TextCoverage:
    return TextCoverage([build_checked_text(hit)], request, turn.lexicon)
