"""Reads one table of text cells from a CSV or XLSX file."""

from collections.abc import Sequence
from dataclasses import dataclass

from dustline.spreadsheets.delimited import DELIMITERS, decode_text, split_rows
from dustline.spreadsheets.headers import Column, Header, find_header, score_header, validate_header
from dustline.spreadsheets.limits import MAX_FILE_BYTES, MAX_ROW_COUNT
from dustline.spreadsheets.problems import FileCause, Problem, SpreadsheetError
from dustline.spreadsheets.sheets import RawRow, collect_rows
from dustline.spreadsheets.workbook import ZIP_SIGNATURE, read_sheets

MAX_QUOTED_VALUE_LENGTH = 80


@dataclass(frozen=True)
class Row:
    """`cells` has every requested column key; an empty or absent cell is ""."""

    number: int
    cells: dict[str, str]


@dataclass(frozen=True)
class Table:
    """`headers` maps the key of each column found to its spelling in the file."""

    headers: dict[str, str]
    ignored_headers: list[str]
    rows: list[Row]

    def describe_problem(self, row: Row, key: str, cause: str) -> Problem:
        value = row.cells[key][:MAX_QUOTED_VALUE_LENGTH]
        return Problem(cause, row.number, self.headers.get(key), value)


def read_table(content: bytes, columns: Sequence[Column]) -> Table:
    """Raises SpreadsheetError. CPU-bound, so call it outside the event loop."""
    if len(content) > MAX_FILE_BYTES:
        raise SpreadsheetError(FileCause.FILE_TOO_LARGE)
    if content.startswith(ZIP_SIGNATURE):
        header, rows = _read_workbook(content, columns)
    else:
        header, rows = _read_delimited(content, columns)
    return _build_table(header, rows, columns)


def _read_workbook(content: bytes, columns: Sequence[Column]) -> tuple[Header, list[RawRow]]:
    sheets = read_sheets(content)
    headers = {title: find_header(rows, columns) for title, rows in sheets.items()}
    matching_titles = [title for title, h in headers.items() if h and not h.missing_columns]
    if len(matching_titles) > 1:
        raise SpreadsheetError(FileCause.MULTIPLE_SHEETS, value=", ".join(matching_titles))
    title, header = _select_header(headers)
    return header, sheets[title]


def _read_delimited(content: bytes, columns: Sequence[Column]) -> tuple[Header, list[RawRow]]:
    # The header decides the delimiter: counting characters fails on title rows and decimal commas.
    text = decode_text(content)
    delimiter, header = _select_header(
        {d: find_header(split_rows(text, delimiter=d, strict=False), columns) for d in DELIMITERS}
    )
    rows = collect_rows(split_rows(text, delimiter=delimiter, strict=True))
    for row in rows:
        # An unquoted delimiter inside a value shifts every later cell into the wrong column.
        if row.number > header.row.number and any(row.cells[len(header.row.cells) :]):
            raise SpreadsheetError(FileCause.EXTRA_CELLS, row=row.number)
    return header, rows


def _select_header(candidates: dict[str, Header | None]) -> tuple[str, Header]:
    found = [(name, header) for name, header in candidates.items() if header]
    if not found:
        raise SpreadsheetError(FileCause.EMPTY_FILE)
    name, header = max(found, key=lambda candidate: score_header(candidate[1]))
    validate_header(header)
    return name, header


def _build_table(header: Header, raw_rows: list[RawRow], columns: Sequence[Column]) -> Table:
    # Paginated exports repeat the header on every page.
    body = [r for r in raw_rows if r.number > header.row.number and r.cells != header.row.cells]
    if len(body) > MAX_ROW_COUNT:
        raise SpreadsheetError(FileCause.TOO_MANY_ROWS, value=str(MAX_ROW_COUNT))
    empty_cells = {column.key: "" for column in columns}
    rows = [Row(raw.number, empty_cells | _select_cells(raw, header)) for raw in body]
    rows = [row for row in rows if any(row.cells.values())]
    if not rows:
        raise SpreadsheetError(FileCause.NO_ROWS)
    ignored_headers = [
        label for i, label in enumerate(header.row.cells) if label and i not in header.keys_by_index
    ]
    return Table(_select_cells(header.row, header), ignored_headers, rows)


def _select_cells(row: RawRow, header: Header) -> dict[str, str]:
    return {key: row.cells[i] for i, key in header.keys_by_index.items() if i < len(row.cells)}
