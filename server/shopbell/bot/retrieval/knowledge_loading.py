"""Loading of a business's current knowledge index in bounded time."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import UUID

import numpy as np
import structlog
from flask import current_app
from flask.ctx import AppContext

from shopbell.bot.retrieval.documents import (
    Document,
    SourcePriority,
    count_document_bytes,
    load_documents,
)
from shopbell.bot.retrieval.index_cache import IndexCache
from shopbell.bot.retrieval.knowledge import KnowledgeIndex
from shopbell.core.threads import run_in_thread
from shopbell.models.asset import Asset
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.services.words import MIN_ROOT_LENGTH, WORD

MAX_CACHED_CHARACTERS = 15_000_000
# Indexing takes about one second per megabyte.
MAX_INLINE_BUILD_BYTES = 1_000_000
# Applies once to the owner's entries, and once to files and pages.
MAX_INTERIM_CHARACTERS = 100_000
MAX_INTERIM_QUERY_WORDS = 12

logger = structlog.get_logger()
build_executor = ThreadPoolExecutor(max_workers=1)
knowledge_indexes = IndexCache(
    [KnowledgeItem, Asset],
    lambda business_id: KnowledgeIndex(load_documents(business_id)),
    MAX_CACHED_CHARACTERS,
)


def load_knowledge_index(business_id: UUID, query: str) -> KnowledgeIndex:
    """While a large index is built, return an interim one of the documents likeliest to match."""
    if index := knowledge_indexes.find_index(
        business_id, knowledge_indexes.fetch_version(business_id)
    ):
        return index
    if count_document_bytes(business_id) <= MAX_INLINE_BUILD_BYTES:
        return knowledge_indexes.load_index(business_id)
    documents = load_documents(business_id)
    entries = [item for item in documents if item.priority <= SourcePriority.MANUAL]
    pages = [item for item in documents if item.priority > SourcePriority.MANUAL]
    interim_index = KnowledgeIndex(
        select_documents(entries, query) + select_documents(pages, query)
    )
    build_executor.submit(build_full_index, business_id, current_app.app_context())
    return interim_index


def build_full_index(business_id: UUID, app_context: AppContext) -> None:
    try:
        with app_context:
            version = knowledge_indexes.fetch_version(business_id)
            if knowledge_indexes.find_index(business_id, version) is None:
                index = run_in_thread(partial(KnowledgeIndex, load_documents(business_id)))
                knowledge_indexes.store_index(business_id, version, index)
    except Exception:
        # Nothing reads the executor's result. The next reply submits the build again.
        logger.exception("knowledge_index_failed", business_id=str(business_id))


def select_documents(documents: Sequence[Document], query: str) -> list[Document]:
    """Return the documents with the rarest words of `query`, found by substring search."""
    words = sorted(dict.fromkeys(WORD.findall(query.lower())), key=len, reverse=True)
    roots = [word[:MIN_ROOT_LENGTH] for word in words[:MAX_INTERIM_QUERY_WORDS]]
    occurrences = np.zeros((len(documents), len(roots)))
    for row, document in zip(occurrences, documents, strict=True):
        text = f"{document.source.title} {document.body}".lower()
        row[:] = [root in text for root in roots]
    scores = occurrences @ (1 / (1 + occurrences.sum(axis=0)))

    selected_documents, length = [], 0
    for index in np.argsort(-scores, kind="stable"):
        if length >= MAX_INTERIM_CHARACTERS:
            break
        selected_documents.append(documents[index])
        length += len(documents[index].body)
    return selected_documents
