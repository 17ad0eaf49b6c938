"""Whether a reply comes from the right knowledge item, or is handed off when there is none."""

from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel

from benchmarks.measurement import Measurement
from evaluation.data_files import group_items, read_rows
from evaluation.rates import measure_fallbacks, measure_rate
from evaluation.replies import build_context, create_business
from shopbell.bot.draft import ReplyDraft
from shopbell.bot.replies import draft_reply
from shopbell.bot.tools import BotTools
from shopbell.models.knowledge_item import KnowledgeItem

DATA_FILE = "faq_queries.jsonl"
ITEMS_FILE = "faq_items.jsonl"
# Optional. Its items replace those of the same data set in ITEMS_FILE.
FULL_ITEMS_FILE = "faq_items_hint3_full.jsonl"
MIN_ACCURACIES = {"hint3_sofmattress": 71, "hint3_curekart": 75}


class ItemRow(BaseModel):
    id: str
    title: str
    body: str
    dataset: str = "default"


class QueryRow(BaseModel):
    text: str
    # None if no item answers the query.
    expected_id: str | None
    dataset: str = "default"


@dataclass(frozen=True)
class Outcome:
    query: QueryRow
    draft: ReplyDraft
    # The reply's first source. None if it has none, or the reply hands anything to a person.
    answered_id: str | None
    retrieved_ids: list[str]

    @property
    def is_correct(self) -> bool:
        return self.answered_id == self.query.expected_id

    @property
    def is_wrong_answer(self) -> bool:
        return self.answered_id is not None and not self.is_correct


def score_directory(directory: Path) -> list[Measurement]:
    items = read_items(directory / ITEMS_FILE)
    if (directory / FULL_ITEMS_FILE).exists():
        items |= read_items(directory / FULL_ITEMS_FILE)
    queries = group_items(read_rows(directory / DATA_FILE, QueryRow), lambda row: row.dataset)

    measurements, all_outcomes = [], []
    for dataset, dataset_queries in queries.items():
        outcomes = run_queries(items.get(dataset, []), dataset_queries)
        measurements += measure_dataset(dataset, outcomes)
        all_outcomes += outcomes
    hint3_errors = [
        outcome.is_wrong_answer
        for outcome in all_outcomes
        if outcome.query.dataset in MIN_ACCURACIES
    ]
    measurements += measure_rate("both HINT3 sets: wrong answers", hint3_errors, maximum=12)
    return measurements + measure_fallbacks(outcome.draft for outcome in all_outcomes)


def read_items(path: Path) -> dict[str, list[ItemRow]]:
    return group_items(read_rows(path, ItemRow), lambda row: row.dataset)


def run_queries(items: list[ItemRow], queries: list[QueryRow]) -> list[Outcome]:
    records = [KnowledgeItem(id=uuid4(), title=item.title, body=item.body) for item in items]
    item_ids = {str(record.id): item.id for record, item in zip(records, items, strict=True)}
    business = create_business(*records)
    outcomes = []
    for query in queries:
        context = build_context(business, query.text)
        draft = draft_reply(context)
        is_answered = draft.sources and not draft.needs_attention
        answered_id = item_ids[draft.sources[0].id] if is_answered else None
        hits = BotTools(context).search_knowledge(query.text)
        outcomes.append(
            Outcome(query, draft, answered_id, [item_ids[hit.source.id] for hit in hits])
        )
    return outcomes


def measure_dataset(dataset: str, outcomes: list[Outcome]) -> list[Measurement]:
    correct = [outcome.is_correct for outcome in outcomes]
    wrong = [outcome.is_wrong_answer for outcome in outcomes]
    retrieved = [
        outcome.query.expected_id in outcome.retrieved_ids
        for outcome in outcomes
        if outcome.query.expected_id is not None
    ]
    return [
        *measure_rate(f"{dataset}: accuracy", correct, minimum=MIN_ACCURACIES.get(dataset)),
        *measure_rate(f"{dataset}: wrong answers", wrong),
        *measure_rate(f"{dataset}: right item retrieved", retrieved, minimum=95),
    ]
