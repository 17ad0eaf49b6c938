"""Ranking of a business's documents for a question."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain

import numpy as np

from shopbell.bot.language.lexicon import load_lexicon, select_lexicon
from shopbell.bot.retrieval.documents import Document, SourcePriority
from shopbell.bot.retrieval.terms import TOPIC_PREFIX, Terms, extract_terms
from shopbell.bot.retrieval.vector_index import Scores, VectorIndex
from shopbell.models.channel import ChannelKind
from shopbell.models.message_details import ReplySource
from shopbell.services.words import split_words

MAX_HIT_COUNT = 10
RELEVANCE_THRESHOLD = 0.37
# A relevant hit with this share of the best score answers the same question, so priority decides.
EQUIVALENT_SCORE_RATIO = 0.6


@dataclass(frozen=True)
class KnowledgeHit:
    document: Document
    score: float
    title_score: float
    sentence_scores: Scores

    @property
    def source(self) -> ReplySource:
        return self.document.source

    @property
    def priority(self) -> SourcePriority:
        return self.document.priority

    @property
    def is_relevant(self) -> bool:
        return self.score >= RELEVANCE_THRESHOLD

    @property
    def best_passage_score(self) -> float:
        return float(self.sentence_scores.max(initial=self.title_score))

    def rank_sentences(self) -> list[int]:
        return list(np.argsort(-self.sentence_scores, kind="stable").tolist())

    def build_excerpt(self, max_length: int) -> str:
        """Return the best sentences that fit `max_length`, in the document's order."""
        sentences = self.document.sentences
        indexes: list[int] = []
        length = 0
        for index in self.rank_sentences():
            length += len(sentences[index])
            if indexes and length > max_length:
                break
            indexes.append(index)
        return "".join(sentences[index] for index in sorted(indexes)).strip()[:max_length]


def build_query(text: str, language: str, vectors: VectorIndex) -> Terms:
    """A stop word or a synonym that no document uses is no sign of an uncovered question."""
    lexicon = load_lexicon(language)
    words = [
        word if vectors.contains_term(word) else lexicon.correct_spelling(word)
        for word in split_words(text)
    ]
    optional_words = lexicon.stop_words | {
        words[index]
        for match in lexicon.topics.find_matches(words)
        if vectors.contains_term(TOPIC_PREFIX + match.label)
        for index in match.indexes
    }
    return {
        term: weight
        for term, weight in extract_terms(words, lexicon).items()
        if term not in optional_words or vectors.contains_term(term)
    }


class KnowledgeIndex:
    def __init__(self, documents: Sequence[Document]) -> None:
        self.documents = documents
        self.size = sum(len(sentence) for document in documents for sentence in document.sentences)
        self.channel_kinds = np.array([document.channel_kind or "" for document in documents])
        counts = [1 + len(document.sentences) for document in documents]
        self.words_by_language: dict[str, set[str]] = {}
        passages = chain.from_iterable(map(self.index_document, documents))
        self.vectors = VectorIndex(passages, counts) if documents else None

    def index_document(self, document: Document) -> list[Terms]:
        """Record the document's words. Return the terms of its title and of each sentence."""
        passages = [split_words(text) for text in (document.source.title, *document.sentences)]
        unique_words = set(chain.from_iterable(passages))
        lexicon = select_lexicon(unique_words)
        self.words_by_language.setdefault(lexicon.language, set()).update(unique_words)
        return [extract_terms(words, lexicon) for words in passages]

    def find_hits(self, query: str, language: str, channel_kind: ChannelKind) -> list[KnowledgeHit]:
        if self.vectors is None:
            return []
        similarities = self.vectors.compute_similarities(build_query(query, language, self.vectors))
        offsets = self.vectors.offsets
        best_passage_scores = np.maximum.reduceat(similarities.passages, offsets[:-1])
        scores = (similarities.documents + best_passage_scores) / 2
        # The classifier underrates a document that has few passages, or one matching title.
        title_scores = similarities.passages[offsets[:-1]]
        class_scores = np.maximum.reduce(
            [self.vectors.classify_query(similarities), similarities.documents, title_scores]
        )

        in_scope = np.flatnonzero(np.isin(self.channel_kinds, ["", channel_kind.value]))
        best_indexes = in_scope[np.argsort(-scores[in_scope], kind="stable")[:MAX_HIT_COUNT]]
        return [
            KnowledgeHit(
                document=self.documents[index],
                score=float(scores[index] + class_scores[index]) / 2,
                title_score=float(similarities.passages[offsets[index]]),
                sentence_scores=similarities.passages[offsets[index] + 1 : offsets[index + 1]],
            )
            for index in best_indexes
        ]


def rank_hits(hits: Sequence[KnowledgeHit]) -> list[KnowledgeHit]:
    """Order by score, except that hits equivalent to the best one follow source priority."""
    min_score = EQUIVALENT_SCORE_RATIO * max((hit.score for hit in hits), default=0)

    def build_sort_key(hit: KnowledgeHit) -> tuple[int, float]:
        is_equivalent = hit.is_relevant and hit.score >= min_score
        return (hit.priority if is_equivalent else len(SourcePriority), -hit.score)

    return sorted(hits, key=build_sort_key)[:MAX_HIT_COUNT]
