"""The language of the reply to a new contact's first message."""

from pathlib import Path

from pydantic import BaseModel

from benchmarks.measurement import Measurement
from evaluation.data_files import group_items, read_rows
from evaluation.rates import measure_fallbacks, measure_rate
from evaluation.replies import build_context, create_business
from shopbell.bot.replies import draft_reply

DATA_FILE = "language.jsonl"
MAX_SHORT_WORD_COUNT = 3


class LanguageRow(BaseModel):
    text: str
    language: str
    words: int
    dataset: str = "default"


def score_directory(directory: Path) -> list[Measurement]:
    rows = read_rows(directory / DATA_FILE, LanguageRow)
    business = create_business()
    drafts = {row.text: draft_reply(build_context(business, row.text)) for row in rows}

    def list_outcomes(selected_rows: list[LanguageRow]) -> list[bool]:
        return [drafts[row.text].language == row.language for row in selected_rows]

    short_rows = [row for row in rows if row.words <= MAX_SHORT_WORD_COUNT]
    measurements = measure_rate("accuracy", list_outcomes(rows), minimum=98)
    measurements += measure_rate("accuracy on 1 to 3 words", list_outcomes(short_rows), minimum=96)
    for dataset, dataset_rows in group_items(rows, lambda row: row.dataset).items():
        measurements += measure_rate(f"{dataset}: accuracy", list_outcomes(dataset_rows))
    return measurements + measure_fallbacks(drafts.values())
