"""Lays out a result table as an A4 sheet for the notice board."""

import io
from dataclasses import dataclass
from importlib.resources import files
from xml.sax.saxutils import escape

from reportlab.lib import colors
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import LongTable, Paragraph, SimpleDocTemplate, Spacer, TableStyle

REGULAR_FONT = "SourceSansPro-Regular"
BOLD_FONT = "SourceSansPro-Bold"
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, str(files("font_source_sans_pro") / f"files/{font_name}.ttf")))

MARGIN = 14 * mm
CELL_FONT_SIZE = 9.5
CELL_PADDING = 6
MIN_TEXT_WIDTH_SHARE = 0.25
MUTED_COLOR = colors.HexColor("#566070")
STRIPE_COLOR = colors.HexColor("#f1f5f9")
TITLE_STYLE = ParagraphStyle("title", fontName=BOLD_FONT, fontSize=20, leading=24)
SUBTITLE_STYLE = ParagraphStyle("subtitle", fontName=REGULAR_FONT, fontSize=13, leading=18)
CELL_STYLE = ParagraphStyle("cell", fontName=REGULAR_FONT, fontSize=CELL_FONT_SIZE, leading=11)


@dataclass(frozen=True)
class PdfColumn:
    """Columns with a `text_weight` wrap and share the free width. Others fit their content."""

    title: str
    text_weight: float = 0
    is_bold: bool = False


@dataclass(frozen=True)
class PdfSheet:
    title: str
    subtitle: str
    footer: str
    columns: list[PdfColumn]
    rows: list[list[str]]


def render_pdf(sheet: PdfSheet) -> bytes:
    """CPU-bound, so call it outside the event loop."""
    output = io.BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        title=f"{sheet.title}: {sheet.subtitle}",
        leftMargin=MARGIN,
        rightMargin=MARGIN,
        topMargin=MARGIN,
        bottomMargin=MARGIN + 4 * mm,
    )

    def draw_footer(canvas: Canvas, _document: SimpleDocTemplate) -> None:
        canvas.setFont(REGULAR_FONT, 8.5)
        canvas.setFillColor(MUTED_COLOR)
        canvas.drawString(MARGIN, MARGIN - 4 * mm, sheet.footer)
        canvas.drawRightString(A4[0] - MARGIN, MARGIN - 4 * mm, str(canvas.getPageNumber()))

    document.build(
        [
            Paragraph(escape(sheet.title), TITLE_STYLE),
            Paragraph(escape(sheet.subtitle), SUBTITLE_STYLE),
            Spacer(0, 5 * mm),
            _build_table(sheet, width=document.width - 4 * mm),
        ],
        onFirstPage=draw_footer,
        onLaterPages=draw_footer,
    )
    return output.getvalue()


def _build_table(sheet: PdfSheet, *, width: float) -> LongTable:
    # Paragraph reads markup, so users' text is escaped.
    body = [
        [
            Paragraph(escape(cell), CELL_STYLE) if column.text_weight else cell
            for column, cell in zip(sheet.columns, row, strict=True)
        ]
        for row in sheet.rows
    ]
    style = TableStyle(
        [
            ("FONT", (0, 0), (-1, -1), REGULAR_FONT, CELL_FONT_SIZE),
            ("FONT", (0, 0), (-1, 0), BOLD_FONT, CELL_FONT_SIZE),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ("LINEBELOW", (0, 0), (-1, 0), 1, colors.black),
            ("ROWBACKGROUNDS", (0, 1), (-1, -1), [colors.white, STRIPE_COLOR]),
        ]
    )
    for index, column in enumerate(sheet.columns):
        style.add("ALIGN", (index, 0), (index, -1), "LEFT" if column.text_weight else "RIGHT")
        if column.is_bold:
            style.add("FONTNAME", (index, 0), (index, -1), BOLD_FONT)
    return LongTable(
        [[column.title for column in sheet.columns], *body],
        colWidths=_compute_column_widths(sheet, width),
        repeatRows=1,
        style=style,
    )


def _compute_column_widths(sheet: PdfSheet, total_width: float) -> list[float]:
    def measure_column(index: int) -> float:
        cells = [sheet.columns[index].title, *(row[index] for row in sheet.rows)]
        return max(stringWidth(cell, BOLD_FONT, CELL_FONT_SIZE) for cell in cells)

    fitted_widths = [
        0 if column.text_weight else measure_column(index) + 2 * CELL_PADDING
        for index, column in enumerate(sheet.columns)
    ]
    text_width = max(total_width - sum(fitted_widths), total_width * MIN_TEXT_WIDTH_SHARE)
    scale = (total_width - text_width) / sum(fitted_widths)
    total_weight = sum(column.text_weight for column in sheet.columns)
    return [
        fitted_width * scale + text_width * column.text_weight / total_weight
        for column, fitted_width in zip(sheet.columns, fitted_widths, strict=True)
    ]
