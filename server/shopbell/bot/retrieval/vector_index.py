"""TF-IDF cosine similarity over character n-grams.

The text-by-n-gram matrix is kept as two factors, text-by-term and term-by-n-gram, which take far
less memory than their product.
"""

from array import array
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from shopbell.bot.retrieval.terms import Terms, extract_features

CHUNK_ROW_COUNT = 256
# Added to every document frequency, so that an unseen n-gram has a finite weight.
SMOOTHING_DOCUMENT_COUNT = 1
NEIGHBOR_COUNT = 30
RIDGE_PENALTY = 1

Scores = NDArray[np.float32]


@dataclass(frozen=True)
class Similarities:
    documents: Scores
    passages: Scores


def build_matrix(rows: Iterable[Terms]) -> tuple[csr_array, dict[str, int]]:
    """Return the sparse matrix of `rows` and the column index of each key."""
    columns: dict[str, int] = {}
    values, indexes, offsets = array("f"), array("i"), array("i", [0])
    for row in rows:
        indexes.extend([columns.setdefault(key, len(columns)) for key in row])
        values.extend(row.values())
        offsets.append(len(indexes))
    return csr_array((values, indexes, offsets), shape=(len(offsets) - 1, len(columns))), columns


class VectorIndex:
    def __init__(self, passages: Iterable[Terms], passage_counts: Sequence[int]) -> None:
        """`passage_counts` has the number of consecutive `passages` in each document."""
        self.offsets = np.cumsum([0, *passage_counts])
        passage_terms, terms = build_matrix(passages)
        self.term_features, self.feature_columns = build_matrix(map(extract_features, terms))

        passage_count = self.offsets[-1]
        membership = csr_array(
            (np.ones(passage_count, np.float32), np.arange(passage_count), self.offsets)
        )
        # A term's weight in a document grows with the square root of its passage count.
        document_terms = (membership @ passage_terms.power(2)).sqrt()

        frequencies = sum((chunk > 0).sum(axis=0) for chunk in self.expand_rows(document_terms))
        smoothed_count = len(passage_counts) + SMOOTHING_DOCUMENT_COUNT
        self.idf = 1 + np.log(smoothed_count / (frequencies + SMOOTHING_DOCUMENT_COUNT))
        self.unseen_idf = 1 + np.log(smoothed_count / SMOOTHING_DOCUMENT_COUNT)
        self.term_features = self.term_features.multiply(self.idf).astype(np.float32).tocsr()
        self.document_terms = self.normalize_rows(document_terms)
        self.passage_terms = self.normalize_rows(passage_terms)

    def expand_rows(self, row_terms: csr_array) -> Iterable[csr_array]:
        for start in range(0, row_terms.shape[0], CHUNK_ROW_COUNT):
            yield row_terms[start : start + CHUNK_ROW_COUNT] @ self.term_features

    def normalize_rows(self, row_terms: csr_array) -> csr_array:
        squares = [chunk.multiply(chunk).sum(axis=1) for chunk in self.expand_rows(row_terms)]
        norms = np.sqrt(np.concatenate(squares)).clip(min=1e-6)
        return row_terms.multiply(1 / norms[:, np.newaxis]).tocsr()

    def contains_term(self, term: str) -> bool:
        return all(feature in self.feature_columns for feature in extract_features(term))

    def compute_similarities(self, query: Terms) -> Similarities:
        features: Terms = {}
        for term, term_weight in query.items():
            for feature, weight in extract_features(term).items():
                features[feature] = features.get(feature, 0) + term_weight * weight

        vector = np.zeros(len(self.feature_columns), np.float32)
        # N-grams that no document has still lengthen the query, which lowers every score.
        unseen_square = 0.0
        for feature, weight in features.items():
            if (column := self.feature_columns.get(feature)) is None:
                unseen_square += (weight * self.unseen_idf) ** 2
            else:
                vector[column] = weight * self.idf[column]
        norm = float(np.sqrt(np.square(vector).sum() + unseen_square)) or 1.0
        term_scores = self.term_features @ (vector / norm)
        return Similarities(self.document_terms @ term_scores, self.passage_terms @ term_scores)

    def classify_query(self, similarities: Similarities) -> Scores:
        """Score each document by kernel ridge regression, fitted to the query's nearest passages.

        Unlike a cosine, this adds up the evidence of several passages, and discounts the n-grams
        that other documents also have.
        """
        count = min(NEIGHBOR_COUNT, len(similarities.passages))
        neighbors = np.argpartition(similarities.passages, -count)[-count:]
        features = self.passage_terms[neighbors] @ self.term_features
        kernel = (features @ features.T).toarray() + RIDGE_PENALTY * np.eye(count)
        weights = np.linalg.solve(kernel, similarities.passages[neighbors])
        document_indexes = np.searchsorted(self.offsets, neighbors, side="right") - 1
        scores = np.bincount(document_indexes, weights, minlength=len(similarities.documents))
        return scores.astype(np.float32)
