"""Previews and applies a timing file: all of its rows or none."""

import asyncio
import hashlib
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.errors import ConflictError, InvalidInputError
from dustline.spreadsheets.problems import Problem
from dustline.spreadsheets.schemas import ImportProblem
from dustline.stages.models import Stage
from dustline.timing.durations import parse_time_of_day
from dustline.timing.ledger import ChangeOrigin, StageLedger
from dustline.timing.publishing import publish_result
from dustline.timing.queries import load_timing_sheet
from dustline.timing.schemas import (
    TimeImportChange,
    TimeImportReport,
    TimeValue,
    TimingSheet,
    TimingSheetRow,
)
from dustline.timing.service import begin_timing_edit, check_stage_editable, open_ledger
from dustline.timing.timing_file import CellCause, TimingFile, TimingRow, parse_timing_file

MAX_REPORTED_PROBLEMS = 200


async def preview_time_import(
    session: AsyncSession, *, stage: Stage, content: bytes, origin: ChangeOrigin
) -> TimeImportReport:
    check_stage_editable(stage)
    timing_file, competitors = await _read_file(session, stage, content)
    ledger = await open_ledger(session, stage, [c.competitor_id for c in competitors], origin)
    return _build_report(timing_file, competitors, ledger)


async def apply_time_import(
    session: AsyncSession,
    *,
    stage: Stage,
    content: bytes,
    expected_checksum: str | None,
    origin: ChangeOrigin,
) -> TimeImportReport:
    # Parsing comes before the lock, so that a large file never holds up the finish line.
    timing_file, competitors = await _read_file(session, stage, content)
    event = await begin_timing_edit(session, stage)
    check_stage_editable(stage)
    ledger = await open_ledger(session, stage, [c.competitor_id for c in competitors], origin)
    report = _build_report(timing_file, competitors, ledger)
    if report.problems:
        raise InvalidInputError(
            "invalid_timing_file",
            f"nothing was imported; the first problem is {report.problems[0]}",
            details={"problems": [problem.model_dump() for problem in report.problems]},
        )
    if expected_checksum not in (None, report.checksum):
        raise ConflictError("import_outdated", "the stage's times changed after the preview")
    for change in report.changes:
        ledger.set_time(change.competitor_id, change.new.status, change.new.time_ms)
        await ledger.set_penalty_total(change.competitor_id, change.new.penalty_ms)
    await publish_result(session, event, stage_id=stage.id)
    return report


async def _read_file(
    session: AsyncSession, stage: Stage, content: bytes
) -> tuple[TimingFile, list[TimingSheetRow]]:
    sheet = await load_timing_sheet(session, stage=stage)
    timing_file = await asyncio.to_thread(
        parse_timing_file,
        content,
        race_numbers={row.race_number for row in sheet.rows},
        start_times_ms={
            row.race_number: _get_time_of_day_ms(row.start_at, sheet)
            for row in sheet.rows
            if row.start_at
        },
    )
    return timing_file, sheet.rows


def _get_time_of_day_ms(instant: datetime, sheet: TimingSheet) -> int:
    return parse_time_of_day(instant.astimezone(ZoneInfo(sheet.time_zone)).time().isoformat())


def _build_report(
    timing_file: TimingFile, competitors: list[TimingSheetRow], ledger: StageLedger
) -> TimeImportReport:
    competitors_by_number = {competitor.race_number: competitor for competitor in competitors}
    compared_rows = [
        _compare_row(row, competitors_by_number[row.race_number], timing_file, ledger)
        for row in timing_file.rows
    ]
    changes = [row for row in compared_rows if row.old != row.new]
    problems = timing_file.problems + [
        Problem(CellCause.CREDIT_EXCEEDS_TIME, change.row)
        for change in changes
        if change.new.time_ms is not None and change.new.time_ms + change.new.penalty_ms <= 0
    ]
    return TimeImportReport(
        changes=changes,
        problems=[ImportProblem.model_validate(p) for p in problems[:MAX_REPORTED_PROBLEMS]],
        unchanged_count=len(compared_rows) - len(changes),
        skipped_count=timing_file.skipped_count,
        ignored_headers=list(timing_file.ignored_headers),
        checksum=hashlib.sha256("".join(c.model_dump_json() for c in changes).encode()).hexdigest(),
    )


def _compare_row(
    row: TimingRow, competitor: TimingSheetRow, timing_file: TimingFile, ledger: StageLedger
) -> TimeImportChange:
    competitor_id = competitor.competitor_id
    time = ledger.times.get(competitor_id)
    old_penalty_ms = ledger.sum_penalties(competitor_id)
    if row.penalty_ms:
        penalty_ms = row.penalty_ms
    elif timing_file.has_penalty_column:
        # An empty or zero cell withdraws an imported penalty, never one entered with a reason.
        penalty_ms = ledger.sum_explained_penalties(competitor_id)
    else:
        penalty_ms = old_penalty_ms
    return TimeImportChange(
        row=row.row_number,
        competitor_id=competitor_id,
        race_number=row.race_number,
        name=competitor.name,
        old=TimeValue(status=time.status, time_ms=time.time_ms, penalty_ms=old_penalty_ms)
        if time
        else None,
        new=TimeValue(status=row.status, time_ms=row.time_ms, penalty_ms=penalty_ms),
    )
