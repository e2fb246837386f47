"""Turns a result table into a CSV file or a printable PDF."""

from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from fastapi import Query, Request, Response

from dustline.results.cache import EncodedBody, create_response
from dustline.results.pdf import PdfColumn, PdfSheet, render_pdf
from dustline.results.ranking import ResultStatus
from dustline.results.schemas import ResultRow, ResultTable
from dustline.results.snapshot import EventSnapshot, StageEntry
from dustline.spreadsheets.writer import write_csv
from dustline.timing.durations import format_duration


class ExportFormat(StrEnum):
    CSV = "csv"
    PDF = "pdf"


ExportFormatQuery = Annotated[ExportFormat, Query(alias="format")]
MEDIA_TYPES = {ExportFormat.CSV: "text/csv", ExportFormat.PDF: "application/pdf"}
EXPORT_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}
}

# The timing file import reads these headers, so an exported stage can be edited and imported.
RESULT_COLUMNS = [
    PdfColumn("Pos", is_bold=True),
    PdfColumn("No"),
    PdfColumn("Name", text_weight=13),
    PdfColumn("Nat"),
    PdfColumn("Vehicle", text_weight=11),
    PdfColumn("Category", text_weight=8),
    PdfColumn("Time"),
    PdfColumn("Penalty"),
    PdfColumn("Total", is_bold=True),
    PdfColumn("Gap"),
]


def render_sheet(sheet: PdfSheet, export_format: ExportFormat) -> bytes:
    if export_format is ExportFormat.PDF:
        return render_pdf(sheet)
    return write_csv([column.title for column in sheet.columns], sheet.rows)


def create_export_response(
    request: Request, body: EncodedBody, export_format: ExportFormat, *, file_stem: str
) -> Response:
    response = create_response(request, body, MEDIA_TYPES[export_format])
    response.headers["Content-Disposition"] = f'attachment; filename="{file_stem}.{export_format}"'
    response.headers["Cache-Control"] = "private, no-cache"
    return response


def describe_stage(stage: StageEntry) -> str:
    return f"{f'Stage {stage.number}' if stage.number else 'Prologue'}: {stage.name}"


def build_result_sheet(
    snapshot: EventSnapshot,
    table: ResultTable,
    *,
    event_name: str,
    category_id: UUID | None,
    is_overall: bool,
) -> PdfSheet:
    stage_name = (
        describe_stage(snapshot.get_stage(table.stage_id)) if table.stage_id else "no stage"
    )
    scope = f"Overall after {stage_name}" if is_overall else stage_name
    category_name = snapshot.categories[category_id].name if category_id else "All categories"
    status = f"{table.status.capitalize()} results"
    return PdfSheet(
        title=event_name,
        subtitle=f"{scope} · {category_name} · {status}",
        footer=f"{status} · Total = time + penalty",
        columns=RESULT_COLUMNS,
        rows=[_format_row(snapshot, row, table.fraction_digits) for row in table.rows],
    )


def _format_row(snapshot: EventSnapshot, row: ResultRow, fraction_digits: int) -> list[str]:
    def format_cell(duration_ms: int | None) -> str:
        return format_duration(duration_ms, fraction_digits) if duration_ms else ""

    if row.total_ms is not None:
        time = format_cell(row.total_ms - row.penalty_ms)
    else:
        time = "" if row.status is ResultStatus.PENDING else row.status.upper()
    return [
        str(row.rank or ""),
        str(row.race_number),
        row.name,
        snapshot.competitors[row.race_number].nationality,
        row.vehicle,
        snapshot.categories[row.category_id].name,
        time,
        format_cell(row.penalty_ms),
        format_cell(row.total_ms),
        format_cell(row.gap_ms),
    ]
