from collections import defaultdict
from collections.abc import Callable, Iterable
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError

RowT = TypeVar("RowT", bound=BaseModel)
ItemT = TypeVar("ItemT")


class DataFileError(Exception):
    """A data file is missing or has an invalid row."""


def read_rows(path: Path, row_type: type[RowT]) -> list[RowT]:
    try:
        lines = path.read_text(encoding="utf-8-sig").split("\n")
    except (OSError, UnicodeDecodeError) as error:
        raise DataFileError(f"{path} is not readable: {error}") from error
    rows = []
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            rows.append(row_type.model_validate_json(line))
        except ValidationError as error:
            details = error.errors()[0]
            cause = ": ".join([*map(str, details["loc"]), details["msg"]])
            raise DataFileError(f"{path}, line {line_number}: {cause}") from error
    return rows


def group_items(items: Iterable[ItemT], get_key: Callable[[ItemT], str]) -> dict[str, list[ItemT]]:
    groups = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return dict(sorted(groups.items()))
