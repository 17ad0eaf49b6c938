"""Per-process cache of search indexes, validated against PostgreSQL on every use."""

from collections import OrderedDict
from collections.abc import Callable, Sequence
from threading import Lock
from typing import Any, Generic, Protocol, TypeVar
from uuid import UUID

from sqlalchemy import Executable, bindparam, extract, func, select, union_all

from shopbell.core.database import db
from shopbell.models.asset import Asset
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.models.product import Product

BUILD_LOCK_COUNT = 64
MAX_CACHED_INDEXES = 500


class SizedIndex(Protocol):
    @property
    def size(self) -> int: ...


IndexT = TypeVar("IndexT", bound=SizedIndex)


def fetch_rows(statement: Executable, **parameters: object) -> Sequence[Any]:
    """Run `statement` on a connection that returns to the pool at once."""
    # A transaction would end with ROLLBACK, at which psycopg drops its prepared statements.
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        return connection.execute(statement, parameters).all()


class IndexCache(Generic[IndexT]):
    """Keeps the most recently used indexes whose sizes add up to at most `max_size`."""

    def __init__(
        self,
        models: Sequence[type[Asset | KnowledgeItem | Product]],
        build_index: Callable[[UUID], IndexT],
        max_size: int,
    ) -> None:
        # Unlike the maximum, the sum also changes when an older transaction commits late.
        self.version_statement = union_all(
            *(
                select(func.sum(extract("epoch", model.updated_at))).where(
                    model.business_id == bindparam("business_id")
                )
                for model in models
            )
        )
        self.build_index = build_index
        self.max_size = max_size
        self.entries: OrderedDict[UUID, tuple[object, IndexT]] = OrderedDict()
        self.entries_lock = Lock()
        self.build_locks = [Lock() for _ in range(BUILD_LOCK_COUNT)]

    def fetch_version(self, business_id: UUID) -> object:
        """Call this before reading the rows, so that an index is never older than its version."""
        return fetch_rows(self.version_statement, business_id=business_id)

    def load_index(self, business_id: UUID) -> IndexT:
        version = self.fetch_version(business_id)
        if index := self.find_index(business_id, version):
            return index
        with self.build_locks[business_id.int % BUILD_LOCK_COUNT]:
            index = self.find_index(business_id, version) or self.build_index(business_id)
            self.store_index(business_id, version, index)
            return index

    def find_index(self, business_id: UUID, version: object) -> IndexT | None:
        with self.entries_lock:
            cached_version, index = self.entries.get(business_id, (None, None))
            if cached_version != version:
                return None
            self.entries.move_to_end(business_id)
            return index

    def store_index(self, business_id: UUID, version: object, index: IndexT) -> None:
        with self.entries_lock:
            self.entries[business_id] = (version, index)
            self.entries.move_to_end(business_id)
            while len(self.entries) > 1 and self.exceeds_limits():
                self.entries.popitem(last=False)

    def exceeds_limits(self) -> bool:
        total_size = sum(index.size for _, index in self.entries.values())
        return len(self.entries) > MAX_CACHED_INDEXES or total_size > self.max_size
