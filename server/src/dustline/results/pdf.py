"""Lays out a result table as an A4 sheet for the notice board."""

import io
from dataclasses import dataclass
from importlib.resources import files
from xml.sax.saxutils import escape

from reportlab.lib import colors
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import LongTable, Paragraph, SimpleDocTemplate, Spacer, TableStyle

REGULAR_FONT = "SourceSansPro-Regular"
BOLD_FONT = "SourceSansPro-Bold"
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, str(files("font_source_sans_pro") / f"files/{font_name}.ttf")))

MARGIN = 14 * mm
MUTED_COLOR = colors.HexColor("#566070")
STRIPE_COLOR = colors.HexColor("#f1f5f9")
TITLE_STYLE = ParagraphStyle("title", fontName=BOLD_FONT, fontSize=20, leading=24)
SUBTITLE_STYLE = ParagraphStyle("subtitle", fontName=REGULAR_FONT, fontSize=13, leading=18)
CELL_STYLE = ParagraphStyle("cell", fontName=REGULAR_FONT, fontSize=9.5, leading=11)


@dataclass(frozen=True)
class PdfColumn:
    """A text column wraps and is left-aligned; any other is right-aligned."""

    title: str
    relative_width: float
    is_text: bool = False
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
            Paragraph(escape(cell), CELL_STYLE) if column.is_text else cell
            for column, cell in zip(sheet.columns, row, strict=True)
        ]
        for row in sheet.rows
    ]
    style = TableStyle(
        [
            ("FONT", (0, 0), (-1, -1), REGULAR_FONT, 9.5),
            ("FONT", (0, 0), (-1, 0), BOLD_FONT, 9.5),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ("LINEBELOW", (0, 0), (-1, 0), 1, colors.black),
            ("ROWBACKGROUNDS", (0, 1), (-1, -1), [colors.white, STRIPE_COLOR]),
        ]
    )
    for index, column in enumerate(sheet.columns):
        style.add("ALIGN", (index, 0), (index, -1), "LEFT" if column.is_text else "RIGHT")
        if column.is_bold:
            style.add("FONTNAME", (index, 0), (index, -1), BOLD_FONT)
    unit_width = width / sum(column.relative_width for column in sheet.columns)
    return LongTable(
        [[column.title for column in sheet.columns], *body],
        colWidths=[column.relative_width * unit_width for column in sheet.columns],
        repeatRows=1,
        style=style,
    )
