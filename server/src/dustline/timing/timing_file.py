"""Converts a timing file to stage times. It holds no database access."""

import re
from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass
from enum import StrEnum

from dustline.spreadsheets.headers import Column, normalize_label
from dustline.spreadsheets.problems import CellError, FileCause, Problem, SpreadsheetError
from dustline.spreadsheets.race_numbers import RACE_NUMBER_COLUMN, read_race_number
from dustline.spreadsheets.reader import Row, Table, read_table
from dustline.spreadsheets.writer import unescape_formula
from dustline.timing.durations import (
    AmbiguousDurationError,
    DurationFormatError,
    compute_elapsed_ms,
    parse_duration,
    parse_time_of_day,
)
from dustline.timing.limits import MAX_DURATION_MS
from dustline.timing.status import TimeStatus

COLUMNS = (
    RACE_NUMBER_COLUMN,
    Column(
        "time", ("Time", "Stage time", "Elapsed", "Elapsed time", "Duration", "Tiempo", "Temps")
    ),
    Column("penalty", ("Penalty", "Pen", "Penalties", "Penalty time", "Penalización", "Pénalité")),
    Column("status", ("Status", "Estado", "Statut")),
    Column("start", ("Start", "Start time", "Salida", "Départ")),
    Column("finish", ("Finish", "Finish time", "Llegada", "Arrivée")),
)
STATUS_SPELLINGS = {
    TimeStatus.FINISHED: ("finished", "finish", "fin", "ok", "classified"),
    TimeStatus.DNF: ("dnf", "didnotfinish", "ret", "retired", "abd", "abandon"),
    TimeStatus.DNS: ("dns", "didnotstart"),
    TimeStatus.DSQ: ("dsq", "dq", "disqualified", "excluded"),
}
STATUS_BY_LABEL = {label: key for key, labels in STATUS_SPELLINGS.items() for label in labels}


class CellCause(StrEnum):
    INVALID_NUMBER = "invalid_number"
    UNKNOWN_NUMBER = "unknown_number"
    DUPLICATE_NUMBER = "duplicate_number"
    INVALID_DURATION = "invalid_duration"
    AMBIGUOUS_DURATION = "ambiguous_duration"
    DURATION_OUT_OF_RANGE = "duration_out_of_range"
    INVALID_CLOCK_TIME = "invalid_clock_time"
    INVALID_STATUS = "invalid_status"
    CONFLICTING_STATUS = "conflicting_status"
    MISSING_TIME = "missing_time"
    MISSING_START = "missing_start"
    CREDIT_EXCEEDS_TIME = "credit_exceeds_time"


@dataclass(frozen=True)
class TimingRow:
    """`penalty_ms` is None when the file gives no penalty for the row."""

    row_number: int
    race_number: int
    status: TimeStatus
    time_ms: int | None
    penalty_ms: int | None


@dataclass(frozen=True)
class TimingFile:
    """`skipped_count` counts the rows that name a competitor and give no result."""

    rows: list[TimingRow]
    problems: list[Problem]
    skipped_count: int = 0
    has_penalty_column: bool = False
    ignored_headers: tuple[str, ...] = ()


def parse_timing_file(
    content: bytes, *, race_numbers: Collection[int], start_times_ms: Mapping[int, int]
) -> TimingFile:
    """`start_times_ms` gives, by race number, the start list's time of day. CPU-bound."""
    try:
        table = read_table(content, COLUMNS)
    except SpreadsheetError as error:
        return TimingFile([], [error.problem])
    if table.headers.keys().isdisjoint({"time", "finish"}):
        return TimingFile([], [Problem(FileCause.MISSING_COLUMN, column="Time")])
    return _parse_table(table, race_numbers, start_times_ms)


def _parse_table(
    table: Table, race_numbers: Collection[int], start_times_ms: Mapping[int, int]
) -> TimingFile:
    rows: dict[int, TimingRow | None] = {}
    problems = []
    for row in table.rows:
        try:
            race_number = _parse_race_number(row, race_numbers)
            if race_number in rows:
                raise CellError(RACE_NUMBER_COLUMN.key, CellCause.DUPLICATE_NUMBER)
            rows[race_number] = _parse_row(row, race_number, start_times_ms.get(race_number))
        except CellError as error:
            problems.append(table.describe_problem(row, error.key, error.cause))
    timed_rows = [row for row in rows.values() if row]
    return TimingFile(
        rows=timed_rows,
        problems=problems,
        skipped_count=len(rows) - len(timed_rows),
        has_penalty_column="penalty" in table.headers,
        ignored_headers=tuple(table.ignored_headers),
    )


def _parse_race_number(row: Row, race_numbers: Collection[int]) -> int:
    race_number = read_race_number(row)
    if race_number is None:
        raise CellError(RACE_NUMBER_COLUMN.key, CellCause.INVALID_NUMBER)
    if race_number not in race_numbers:
        raise CellError(RACE_NUMBER_COLUMN.key, CellCause.UNKNOWN_NUMBER)
    return race_number


def _parse_row(row: Row, race_number: int, listed_start_ms: int | None) -> TimingRow | None:
    status = _parse_status(row)
    penalty_ms = _parse_duration_cell(row, "penalty", minimum_ms=-MAX_DURATION_MS)
    if status not in (None, TimeStatus.FINISHED):
        return TimingRow(row.number, race_number, status, None, penalty_ms)
    time_ms = _parse_duration_cell(row, "time", minimum_ms=1) or _parse_clock_cells(
        row, listed_start_ms
    )
    if time_ms is None:
        if status or penalty_ms:
            raise CellError("time", CellCause.MISSING_TIME)
        return None
    return TimingRow(row.number, race_number, TimeStatus.FINISHED, time_ms, penalty_ms)


def _parse_status(row: Row) -> TimeStatus | None:
    labels = {key: normalize_label(row.cells[key]) for key in ("status", "time", "finish")}
    if labels["status"] and labels["status"] not in STATUS_BY_LABEL:
        raise CellError("status", CellCause.INVALID_STATUS)
    statuses = {STATUS_BY_LABEL[label] for label in labels.values() if label in STATUS_BY_LABEL}
    if len(statuses) > 1:
        raise CellError("status", CellCause.CONFLICTING_STATUS)
    return next(iter(statuses), None)


def _parse_duration_cell(row: Row, key: str, *, minimum_ms: int) -> int | None:
    duration_ms = _parse_cell(row, key, parse_duration, CellCause.INVALID_DURATION)
    if duration_ms is not None and not minimum_ms <= duration_ms <= MAX_DURATION_MS:
        raise CellError(key, CellCause.DURATION_OUT_OF_RANGE)
    return duration_ms


def _parse_clock_cells(row: Row, listed_start_ms: int | None) -> int | None:
    finish_ms = _parse_cell(row, "finish", parse_time_of_day, CellCause.INVALID_CLOCK_TIME)
    if finish_ms is None:
        return None
    file_start_ms = _parse_cell(row, "start", parse_time_of_day, CellCause.INVALID_CLOCK_TIME)
    start_ms = listed_start_ms if file_start_ms is None else file_start_ms
    if start_ms is None:
        raise CellError("finish", CellCause.MISSING_START)
    if start_ms == finish_ms:
        raise CellError("finish", CellCause.DURATION_OUT_OF_RANGE)
    return compute_elapsed_ms(start_ms=start_ms, finish_ms=finish_ms)


def _parse_cell(row: Row, key: str, parse: Callable[[str], int], cause: CellCause) -> int | None:
    text = unescape_formula(row.cells[key])
    # Printed results mark an empty cell with dashes.
    if re.fullmatch(r"[-\u2013\u2014:\s]*", text):
        return None
    try:
        return parse(text)
    except AmbiguousDurationError as error:
        raise CellError(key, CellCause.AMBIGUOUS_DURATION) from error
    except DurationFormatError as error:
        raise CellError(key, cause) from error
