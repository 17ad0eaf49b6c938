"""Ranking of a business's documents for a question."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from uuid import UUID

import numpy as np

from shopbell.bot.language.lexicon import load_lexicon, select_lexicon
from shopbell.bot.retrieval.documents import (
    Document,
    SourcePriority,
    load_asset_documents,
    load_item_documents,
)
from shopbell.bot.retrieval.index_cache import IndexCache
from shopbell.bot.retrieval.terms import Terms, extract_terms
from shopbell.bot.retrieval.vector_index import Scores, VectorIndex
from shopbell.models.asset import Asset
from shopbell.models.channel import ChannelKind
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.models.message_details import ReplySource
from shopbell.services.words import split_words

MAX_HIT_COUNT = 8
RELEVANCE_THRESHOLD = 0.3
# A relevant hit with this share of the best score answers the same question, so priority decides.
EQUIVALENT_SCORE_RATIO = 0.6
MAX_CACHED_CHARACTERS = 15_000_000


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


def iterate_passages(documents: Sequence[Document]) -> Iterator[Terms]:
    """Yield the terms of each document's title, then of each of its sentences."""
    for document in documents:
        passages = [split_words(text) for text in (document.source.title, *document.sentences)]
        lexicon = select_lexicon(word for words in passages for word in words)
        for words in passages:
            yield extract_terms(words, lexicon)


class KnowledgeIndex:
    def __init__(self, documents: Sequence[Document]) -> None:
        self.documents = documents
        self.size = sum(len(sentence) for document in documents for sentence in document.sentences)
        self.channel_kinds = np.array([document.channel_kind or "" for document in documents])
        counts = [1 + len(document.sentences) for document in documents]
        self.vectors = VectorIndex(iterate_passages(documents), counts) if documents else None

    def find_hits(self, query: str, language: str, channel_kind: ChannelKind) -> list[KnowledgeHit]:
        if self.vectors is None:
            return []
        lexicon = load_lexicon(language)
        words = lexicon.correct_words(split_words(query))
        similarities = self.vectors.compute_similarities(extract_terms(words, lexicon))
        offsets = self.vectors.offsets
        best_passage_scores = np.maximum.reduceat(similarities.passages, offsets[:-1])
        scores = (similarities.documents + best_passage_scores) / 2

        in_scope = np.flatnonzero(np.isin(self.channel_kinds, ["", channel_kind.value]))
        return [
            KnowledgeHit(
                document=self.documents[index],
                score=float(scores[index]),
                title_score=float(similarities.passages[offsets[index]]),
                sentence_scores=similarities.passages[offsets[index] + 1 : offsets[index + 1]],
            )
            for index in in_scope[np.argsort(-scores[in_scope], kind="stable")[:MAX_HIT_COUNT]]
        ]


def rank_hits(hits: Sequence[KnowledgeHit]) -> list[KnowledgeHit]:
    """Order by score, except that hits equivalent to the best one follow source priority."""
    min_score = EQUIVALENT_SCORE_RATIO * max((hit.score for hit in hits), default=0)

    def build_sort_key(hit: KnowledgeHit) -> tuple[int, float]:
        is_equivalent = hit.is_relevant and hit.score >= min_score
        return (hit.priority if is_equivalent else len(SourcePriority), -hit.score)

    return sorted(hits, key=build_sort_key)[:MAX_HIT_COUNT]


def build_knowledge_index(business_id: UUID) -> KnowledgeIndex:
    return KnowledgeIndex(load_item_documents(business_id) + load_asset_documents(business_id))


knowledge_indexes = IndexCache([KnowledgeItem, Asset], build_knowledge_index, MAX_CACHED_CHARACTERS)
