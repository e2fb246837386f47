"""Converts the sheets of an XLSX workbook to rows of text."""

import io
import zipfile
from contextlib import closing
from datetime import datetime, time, timedelta

from openpyxl import load_workbook
from openpyxl.utils.datetime import to_excel

from dustline.spreadsheets.limits import MAX_COLUMN_COUNT, MAX_SHEET_COUNT, MAX_UNCOMPRESSED_BYTES
from dustline.spreadsheets.problems import FileCause, SpreadsheetError
from dustline.spreadsheets.sheets import RawRow, collect_rows, normalize_text

ZIP_SIGNATURE = b"PK\x03\x04"
LAST_XLSX_ROW = 1_048_576
# A time cell of 24 hours or more is read as a date in the first days of the workbook's epoch.
LAST_DURATION_DATE = datetime(1900, 2, 1)  # noqa: DTZ001 - workbook dates have no time zone


def read_sheets(content: bytes) -> dict[str, list[RawRow]]:
    """Returns the rows of each visible sheet, by sheet title."""
    try:
        _check_uncompressed_size(content)
        return _load_sheets(content)
    except SpreadsheetError:
        raise
    # openpyxl has no error type of its own: a damaged part raises whatever its parser hit.
    except Exception as error:
        raise SpreadsheetError(FileCause.UNSUPPORTED_FORMAT) from error


def _check_uncompressed_size(content: bytes) -> None:
    # zipfile never yields more than a member's declared size, so the directory can be trusted.
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise SpreadsheetError(FileCause.FILE_TOO_LARGE)


def _load_sheets(content: bytes) -> dict[str, list[RawRow]]:
    sheets = {}
    with closing(load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook:
        if len(workbook.worksheets) > MAX_SHEET_COUNT:
            raise SpreadsheetError(FileCause.FILE_TOO_LARGE)
        for sheet in workbook.worksheets:
            if sheet.sheet_state != "visible":
                continue
            # Some exporters declare the range A1:A1, which would hide every other cell.
            sheet.reset_dimensions()
            sheets[sheet.title] = collect_rows(
                RawRow(
                    number,
                    [format_cell(c.value, c.number_format) for c in cells[:MAX_COLUMN_COUNT]],
                )
                for number, cells in enumerate(sheet.iter_rows(max_row=LAST_XLSX_ROW), start=1)
                if cells
            )
    return sheets


def format_cell(value: object, number_format: str | None) -> str:
    """Returns the text that the same cell has in a CSV export of the sheet."""
    match value:
        case None:
            return ""
        case float() if value.is_integer():
            return str(int(value))
        case datetime() if value >= LAST_DURATION_DATE:
            return value.isoformat(sep=" ")
        case datetime() | time() | timedelta():
            shows_seconds = "s" in (number_format or "").lower()
            days: float = to_excel(value)  # type: ignore[no-untyped-call]
            return _format_time(round(days * 86_400_000), shows_seconds=shows_seconds)
        case _:
            return normalize_text(str(value))


def _format_time(total_ms: int, *, shows_seconds: bool) -> str:
    sign = "-" if total_ms < 0 else ""
    total_seconds, milliseconds = divmod(abs(total_ms), 1000)
    total_minutes, seconds = divmod(total_seconds, 60)
    hours, minutes = divmod(total_minutes, 60)
    # A typed penalty of "2:00" is stored as two hours. Returning it as displayed lets the caller
    # read it as minutes and seconds, as it does in a CSV file.
    if not (shows_seconds or seconds or milliseconds):
        return f"{sign}{hours}:{minutes:02}"
    fraction = f".{milliseconds:03}" if milliseconds else ""
    return f"{sign}{hours}:{minutes:02}:{seconds:02}{fraction}"
