import io
from datetime import time, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import Workbook

from dustline.spreadsheets.problems import Problem
from dustline.timing.durations import HOUR_MS
from dustline.timing.timing_file import parse_timing_file


def parse(content, start_times_ms=None):
    return parse_timing_file(
        content.encode() if isinstance(content, str) else content,
        race_numbers={7, 8},
        start_times_ms=start_times_ms or {},
    )


def list_values(timing_file):
    assert timing_file.problems == []
    return [(row.race_number, row.status, row.time_ms, row.penalty_ms) for row in timing_file.rows]


@pytest.mark.parametrize(
    "content",
    [
        b"No,Time,Penalty\n7,1:02:03.4,2:00\n8,DNF,\n",
        b"SS3\r\n\r\nBIB;Driver;TIME;Pen\r\n007;In\xe9s;1:02:03,4;+2:00\r\n;;;\r\n8;Bo;dnf;-\r\n",
        "#\tTime\tPenalty\tStatus\n7\t62:03.4\t2 min\tOK\n8\t\t\tRetired\n".encode("utf-16"),
        b"race_number,Start,Finish,Pen\n7,23:30,00:32:03.4,0:02:00\n8,23:32,DNF,\n",
    ],
    ids=["plain", "windows_1252_with_title", "utf_16_tabs", "clock_times_past_midnight"],
)
def test_file_forms_give_the_same_times(content):
    assert list_values(parse(content)) == [
        (7, "finished", 3_723_400, 120_000),
        (8, "dnf", None, None),
    ]


def test_workbook_time_cells_are_read_beyond_24_hours():
    workbook, output = Workbook(), io.BytesIO()
    for row in (["No", "Time"], [7, time(1, 2, 3)], [8, timedelta(seconds=191_332)]):
        workbook.active.append(row)
    workbook.save(output)

    assert [row.time_ms for row in parse(output.getvalue()).rows] == [3_723_000, 191_332_000]


def test_finish_without_a_start_column_uses_the_start_list():
    timing_file = parse("No,Finish\n7,11:00:00\n", start_times_ms={7: 9 * HOUR_MS})

    assert timing_file.rows[0].time_ms == 2 * HOUR_MS


def test_row_with_no_result_is_skipped():
    timing_file = parse("No,Time\n7,1:00:00\n8,\n")

    assert (len(timing_file.rows), timing_file.skipped_count) == (1, 1)


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("No,Time\n7,3723\n", Problem("ambiguous_duration", 2, "Time", "3723")),
        ("No,Time\n7,1:75:00\n", Problem("invalid_duration", 2, "Time", "1:75:00")),
        ("No,Time\n7,0:00:00\n", Problem("duration_out_of_range", 2, "Time", "0:00:00")),
        ("No,Time\n9,1:00:00\n", Problem("unknown_number", 2, "No", "9")),
        ("No,Time\n7a,1:00:00\n", Problem("invalid_number", 2, "No", "7a")),
        ("No,Time\n7,1:00\n7,2:00\n", Problem("duplicate_number", 3, "No", "7")),
        ("No,Time,Status\n7,1:00,late\n", Problem("invalid_status", 2, "Status", "late")),
        ("No,Time,Status\n7,DNF,DSQ\n", Problem("conflicting_status", 2, "Status", "DSQ")),
        ("No,Time,Status\n7,,OK\n", Problem("missing_time", 2, "Time", "")),
        ("No,Finish\n7,10:00\n", Problem("missing_start", 2, "Finish", "10:00")),
        ("No,Start,Finish\n7,9:00,25:00\n", Problem("invalid_clock_time", 2, "Finish", "25:00")),
        ("No,Name\n7,Bo\n", Problem("missing_column", column="Time")),
    ],
)
def test_problem_names_the_row_column_and_cause(content, expected):
    assert parse(content).problems == [expected]


@given(st.lists(st.text("0123456789:.,'\"hms -+DNF\u0663", max_size=12), min_size=5, max_size=5))
def test_any_cells_give_one_row_one_skip_or_one_problem(cells):
    quoted_cells = ['"{}"'.format(cell.replace('"', '""')) for cell in cells]

    timing_file = parse("No,Time,Pen,Status,Start,Finish\n7," + ",".join(quoted_cells))

    assert len(timing_file.rows) + timing_file.skipped_count + len(timing_file.problems) == 1
