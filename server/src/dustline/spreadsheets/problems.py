"""Reasons for refusing a file or a cell, in a form that the app can translate."""

from dataclasses import dataclass
from enum import StrEnum


class FileCause(StrEnum):
    EMPTY_FILE = "empty_file"
    FILE_TOO_LARGE = "file_too_large"
    UNSUPPORTED_FORMAT = "unsupported_format"
    MALFORMED_ROW = "malformed_row"
    TOO_MANY_ROWS = "too_many_rows"
    MISSING_COLUMN = "missing_column"
    DUPLICATE_COLUMN = "duplicate_column"
    MULTIPLE_SHEETS = "multiple_sheets"
    EXTRA_CELLS = "extra_cells"
    NO_ROWS = "no_rows"


@dataclass(frozen=True)
class Problem:
    """`row` is the 1-based row that a spreadsheet program shows; `column` is the header text."""

    cause: str
    row: int | None = None
    column: str | None = None
    value: str | None = None


class SpreadsheetError(Exception):
    """The file as a whole cannot be read as the expected table."""

    def __init__(
        self,
        cause: FileCause,
        *,
        row: int | None = None,
        column: str | None = None,
        value: str | None = None,
    ) -> None:
        super().__init__(f"{cause}: row={row}, column={column!r}, value={value!r}")
        self.problem = Problem(cause, row, column, value)


class CellError(Exception):
    """The cell of the column `key` cannot be read. The other rows still can."""

    def __init__(self, key: str, cause: str) -> None:
        super().__init__(f"{cause} in column key={key!r}")
        self.key = key
        self.cause = cause
