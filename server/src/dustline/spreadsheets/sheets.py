"""The raw form that both file formats are converted to before the header is located."""

import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice

from dustline.spreadsheets.limits import MAX_ROW_COUNT, MAX_ROWS_ABOVE_HEADER


@dataclass(frozen=True)
class RawRow:
    number: int
    cells: list[str]


def normalize_text(text: str) -> str:
    """Collapses whitespace and composes accents, so that text that looks equal is equal."""
    return " ".join(unicodedata.normalize("NFC", text).split())


def collect_rows(rows: Iterable[RawRow]) -> list[RawRow]:
    """Drops empty rows, and stops once there are enough to exceed MAX_ROW_COUNT."""
    filled_rows = (row for row in rows if any(row.cells))
    return list(islice(filled_rows, MAX_ROWS_ABOVE_HEADER + MAX_ROW_COUNT + 2))
