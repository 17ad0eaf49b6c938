"""Whether the Report groups exactly the queries that have the same expected item."""

from collections import Counter
from pathlib import Path
from statistics import fmean
from uuid import uuid4

from benchmarks.measurement import Measurement
from evaluation.data_files import group_items, read_rows
from evaluation.rates import measure_rate
from evaluation.scorers.faq import DATA_FILE, QueryRow
from shopbell.bot.keywords import extract_keywords
from shopbell.bot.topics.grouping import group_mentions
from shopbell.bot.topics.mentions import extract_mentions
from shopbell.core.clock import get_current_time
from shopbell.models.report_snapshot import TopicKind
from shopbell.services.reports.snapshots import CustomerMessage, Mention
from shopbell.services.reports.topics import TOP_TOPIC_COUNT

LANGUAGE = "en"

# The expected item of each member. None is out of scope, and never a correct member.
ItemIds = list[str | None]


def score_directory(directory: Path) -> list[Measurement]:
    rows = read_rows(directory / DATA_FILE, QueryRow)
    measurements, all_groups, label_matches = [], [], []
    for dataset, dataset_rows in group_items(rows, lambda row: row.dataset).items():
        groups = group_queries(dataset_rows)
        measurements += measure_groups(dataset, groups)
        all_groups += groups
        top_groups = [group for group in groups[:TOP_TOPIC_COUNT] if group[0]]
        label_matches += [item_id == group[0] for group in top_groups for item_id in group]
    detections = (any(extract_mentions(build_message(row))) for row in rows if row.expected_id)
    return [
        *measurements,
        *measure_groups("all", all_groups),
        *measure_rate("top 10 groups: members that match the label", label_matches),
        *measure_rate("recognized as a question or complaint", detections),
    ]


def build_message(row: QueryRow) -> CustomerMessage:
    return CustomerMessage(uuid4(), uuid4(), get_current_time(), row.text, LANGUAGE, "")


def group_queries(rows: list[QueryRow]) -> list[ItemIds]:
    """Group whole queries, because a row has one label however many sentences it has."""
    item_ids = {}
    for row in rows:
        keywords = frozenset(extract_keywords(row.text, LANGUAGE) or [f"={row.text}"])
        mention = Mention(build_message(row), TopicKind.QUESTION, row.text, keywords)
        item_ids[mention] = row.expected_id and f"{row.dataset}/{row.expected_id}"
    groups = group_mentions(list(item_ids), uses_model=True)
    return [[item_ids[mention] for mention in group] for group in groups]


def measure_groups(name: str, groups: list[ItemIds]) -> list[Measurement]:
    """Return precision and recall over pairs, and averaged over queries (B-cubed)."""
    item_sizes = Counter(item_id for group in groups for item_id in group)
    members = [(item_id, group) for group in groups for item_id in group if item_id]
    if not members:
        return []
    correct_counts = [group.count(item_id) for item_id, group in members]
    totals_by_metric = {
        "precision": [len(group) for _item_id, group in members],
        "recall": [item_sizes[item_id] for item_id, _group in members],
    }
    measurements = []
    for metric, totals in totals_by_metric.items():
        pairwise = (sum(correct_counts) - len(members)) / max(sum(totals) - len(members), 1)
        b_cubed = fmean(count / total for count, total in zip(correct_counts, totals, strict=True))
        measurements += [
            Measurement(f"{name}: pairwise {metric} (n={len(members)})", 100 * pairwise, "%"),
            Measurement(f"{name}: B-cubed {metric}", 100 * b_cubed, "%"),
        ]
    return measurements
