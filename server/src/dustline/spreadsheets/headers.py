"""Finds the header row and maps its cells to the caller's columns."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from dustline.spreadsheets.limits import MAX_COLUMN_COUNT, MAX_ROWS_ABOVE_HEADER
from dustline.spreadsheets.problems import FileCause, SpreadsheetError
from dustline.spreadsheets.sheets import RawRow

# A unit or note such as "Time (h:mm:ss)".
_ANNOTATION = re.compile(r"[(\[][^()\[\]]*[)\]]")


@dataclass(frozen=True)
class Column:
    """`spellings` match regardless of case, accents, spaces and punctuation.

    The first spelling names the column when it is missing.
    """

    key: str
    spellings: tuple[str, ...]
    required: bool = False


@dataclass(frozen=True)
class Header:
    row: RawRow
    keys_by_index: dict[int, str]
    missing_columns: list[Column]


def normalize_label(text: str) -> str:
    """Reduces a label to lower-case letters, digits and "#", without accents."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return "".join(c for c in decomposed if c.isalnum() or c == "#")


def find_header(rows: Iterable[RawRow], columns: Sequence[Column]) -> Header | None:
    """Returns the leading row that fits `columns` best, or None when `rows` is empty."""
    keys_by_label = {normalize_label(s): column.key for column in columns for s in column.spellings}
    candidates = []
    for row in islice((row for row in rows if any(row.cells)), MAX_ROWS_ABOVE_HEADER + 1):
        labels = (normalize_label(_ANNOTATION.sub("", c)) for c in row.cells[:MAX_COLUMN_COUNT])
        keys = {i: keys_by_label[label] for i, label in enumerate(labels) if label in keys_by_label}
        missing_columns = [c for c in columns if c.required and c.key not in keys.values()]
        candidates.append(Header(row, keys, missing_columns))
    return max(candidates, key=score_header, default=None)


def score_header(header: Header) -> tuple[int, int]:
    return -len(header.missing_columns), len(set(header.keys_by_index.values()))


def validate_header(header: Header) -> None:
    if header.missing_columns:
        raise SpreadsheetError(
            FileCause.MISSING_COLUMN, column=header.missing_columns[0].spellings[0]
        )
    labels_by_key: dict[str, str] = {}
    for index, key in header.keys_by_index.items():
        label = header.row.cells[index]
        if key in labels_by_key:
            raise SpreadsheetError(
                FileCause.DUPLICATE_COLUMN,
                row=header.row.number,
                column=labels_by_key[key],
                value=label,
            )
        labels_by_key[key] = label
