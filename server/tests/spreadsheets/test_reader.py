import io
import zipfile
from datetime import datetime, time, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl import Workbook

from dustline.spreadsheets.headers import Column
from dustline.spreadsheets.limits import MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_UNCOMPRESSED_BYTES
from dustline.spreadsheets.problems import Problem, SpreadsheetError
from dustline.spreadsheets.race_numbers import RACE_NUMBER_COLUMN
from dustline.spreadsheets.reader import read_table

COLUMNS = [RACE_NUMBER_COLUMN, Column("name", ("Name",), required=True), Column("time", ("Time",))]
EXPECTED_CELLS = [{"race_number": "7", "name": "Inés Šimek", "time": "1:02:03"}]


def read_cells(content):
    return [row.cells for row in read_table(content, COLUMNS).rows]


def read_problem(content):
    with pytest.raises(SpreadsheetError) as raised:
        read_table(content, COLUMNS)
    return raised.value.problem


def build_workbook(*sheets, time_format=None):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for index, rows in enumerate(sheets, start=1):
        sheet = workbook.create_sheet(f"Stage {index}")
        for row in rows:
            sheet.append(row)
        if time_format:
            sheet["C2"].number_format = time_format
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1252", "utf-16"])
def test_reads_every_delimiter_and_encoding(delimiter, encoding):
    text = "No,Name,Time\r\n7,Inés Šimek,1:02:03\r\n".replace(",", delimiter)

    assert read_cells(text.encode(encoding)) == EXPECTED_CELLS


@pytest.mark.parametrize("spelling", ["No.", "BIB", "#", "race_number", " Número ", "No (car)"])
def test_matches_header_spellings(spelling):
    assert read_cells(f"{spelling},name,TIME\n7,Inés Šimek,1:02:03".encode()) == EXPECTED_CELLS


def test_skips_title_empty_and_repeated_header_rows():
    content = b"Baja, day 1, final\n\nNo;Name\n;\n7;Ana\nNo;Name\n8;Ben\n"

    assert [row.number for row in read_table(content, COLUMNS).rows] == [5, 7]


def test_decomposed_accents_are_composed():
    assert read_cells("No,Name\n7,Ine\u0301s".encode())[0]["name"] == "Inés"


def test_reports_unknown_columns_as_ignored():
    assert read_table(b"No,Tyres,Name\n7,soft,Ana", COLUMNS).ignored_headers == ["Tyres"]


def test_absent_cells_are_empty():
    assert read_cells(b"No,Name\n7") == [{"race_number": "7", "name": "", "time": ""}]


def test_cell_problem_names_row_header_and_value():
    table = read_table(b"Title\nBib,Name\nx7,Ana", COLUMNS)

    problem = table.describe_problem(table.rows[0], "race_number", "invalid_number")

    assert problem == Problem("invalid_number", 3, "Bib", "x7")


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"", Problem("empty_file")),
        (b"No,Name\n", Problem("no_rows")),
        (b"No;Time\n7;1:00", Problem("missing_column", column="Name")),
        (b"#,Bib,Name\n1,7,Ana", Problem("duplicate_column", 1, "#", "Bib")),
        (b"No,Name,Time\n7,Ana,1:02:03,4", Problem("extra_cells", 2)),
        (b'No,Name\n7,"Ana\n8,Ben', Problem("malformed_row", 2)),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0\0", Problem("unsupported_format")),
        (b"PK\x03\x04 truncated", Problem("unsupported_format")),
    ],
)
def test_refusal_names_the_cause(content, expected):
    assert read_problem(content) == expected


def test_refuses_file_above_size_limit():
    assert read_problem(b"x" * (MAX_FILE_BYTES + 1)).cause == "file_too_large"


def test_refuses_table_above_row_limit():
    assert read_problem(b"No,Name\n" + b"7,Ana\n" * (MAX_ROW_COUNT + 1)).cause == "too_many_rows"


def test_refuses_workbook_above_decompression_limit():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * (MAX_UNCOMPRESSED_BYTES + 1))

    assert read_problem(output.getvalue()).cause == "file_too_large"


def test_reads_the_workbook_sheet_that_has_the_header():
    rows = [["Results"], [], ["No", "Name", "Time"], [7.0, "Inés Šimek", time(1, 2, 3)]]

    assert read_cells(build_workbook([["Notes"]], rows)) == EXPECTED_CELLS


def test_refuses_workbook_with_several_matching_sheets():
    rows = [["No", "Name"], [7, "Ana"]]

    problem = read_problem(build_workbook(rows, rows))

    assert problem == Problem("multiple_sheets", value="Stage 1, Stage 2")


@pytest.mark.parametrize(
    ("value", "time_format", "expected"),
    [
        (timedelta(hours=53, minutes=8, seconds=52), "[h]:mm:ss", "53:08:52"),
        (timedelta(hours=53, minutes=8, seconds=52), "h:mm:ss", "53:08:52"),
        (timedelta(seconds=62.45), "mm:ss.00", "0:01:02.450"),
        (time(2, 0), "h:mm", "2:00"),
        (time(2, 0, 30), "h:mm", "2:00:30"),
        (datetime.fromisoformat("2027-03-09 08:30"), "yyyy-mm-dd h:mm", "2027-03-09 08:30:00"),
    ],
)
def test_converts_time_cells_to_text(value, time_format, expected):
    content = build_workbook([["No", "Name", "Time"], [7, "Ana", value]], time_format=time_format)

    assert read_cells(content)[0]["time"] == expected


@settings(max_examples=100, derandomize=True, deadline=None)
@given(st.sampled_from([b"", b"No,Name\n", b"PK\x03\x04", b"\xff\xfe"]), st.binary(max_size=60))
def test_arbitrary_bytes_give_rows_or_a_named_problem(prefix, suffix):
    try:
        outcome = read_table(prefix + suffix, COLUMNS).rows
    except SpreadsheetError as error:
        outcome = error.problem.cause

    assert outcome
