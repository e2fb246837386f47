"""Splits delimited text into rows."""

import csv
import io
from collections.abc import Iterator

from bs4.dammit import UnicodeDammit

from dustline.spreadsheets.problems import FileCause, SpreadsheetError
from dustline.spreadsheets.sheets import RawRow, normalize_text
from dustline.spreadsheets.writer import unescape_formula

DELIMITERS = (",", ";", "\t", "|")


def decode_text(content: bytes) -> str:
    """Uses the byte-order mark's encoding, else UTF-8, else Windows-1252."""
    text = UnicodeDammit(
        content, user_encodings=["utf-8", "windows-1252"], smart_quotes_to=None
    ).unicode_markup
    if text is None or "\0" in text:
        raise SpreadsheetError(FileCause.UNSUPPORTED_FORMAT)
    return text


def split_rows(text: str, *, delimiter: str, strict: bool) -> Iterator[RawRow]:
    """With `strict`, an unbalanced quote is an error instead of absorbing the following rows."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield RawRow(row_number, [unescape_formula(normalize_text(c)) for c in cells])
    except csv.Error as error:
        raise SpreadsheetError(FileCause.MALFORMED_ROW, row=row_number + 1) from error
