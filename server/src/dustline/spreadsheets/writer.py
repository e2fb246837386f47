"""Writes CSV files that spreadsheet programs open without evaluating users' text."""

import csv
import io
from collections.abc import Iterable, Sequence

FORMULA_PREFIXES = ("=", "+", "-", "@")
TEXT_MARKER = "'"


def write_csv(header: Sequence[str], rows: Iterable[Sequence[str | int | None]]) -> bytes:
    """Returns UTF-8 with a byte-order mark, without which Excel assumes the local code page."""
    output = io.StringIO()
    # Quoting all text stops a program that splits on ";" from finding a formula inside a cell.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    for row in (header, *rows):
        writer.writerow(escape_formula(cell) if isinstance(cell, str) else cell for cell in row)
    return output.getvalue().encode("utf-8-sig")


def escape_formula(text: str) -> str:
    return TEXT_MARKER + text if _resembles_formula(text) else text


def unescape_formula(text: str) -> str:
    """Reverses escape_formula, so that an exported file can be imported again."""
    return text.removeprefix(TEXT_MARKER) if _resembles_formula(text) else text


def _resembles_formula(text: str) -> bool:
    return text.lstrip(TEXT_MARKER).lstrip().startswith(FORMULA_PREFIXES)
