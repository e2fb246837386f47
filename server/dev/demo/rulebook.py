"""Made-up regulations for the demo series."""

from io import BytesIO

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A5
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Image, PageBreak, Paragraph, SimpleDocTemplate

from dustline.results.pdf import BOLD_FONT, REGULAR_FONT

MARGIN = 36
TITLE_STYLE = ParagraphStyle(
    "title", fontName=BOLD_FONT, fontSize=30, leading=34, spaceBefore=28, spaceAfter=10
)
HEADING_STYLE = ParagraphStyle(
    "heading",
    fontName=BOLD_FONT,
    fontSize=15,
    leading=18,
    spaceBefore=14,
    spaceAfter=8,
    textColor=HexColor("#047857"),
    keepWithNext=True,
)
BODY_STYLE = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=11.5, leading=16, spaceAfter=7)

ARTICLES = {
    "Entries": (
        "Every crew member must be 18 or over on the first day and hold a competition licence.",
        "An entry is confirmed once its fee is paid and the organizers have approved it.",
    ),
    "Vehicles": (
        "Cars, bikes, SSVs and trucks race in separate categories over the same stages.",
        "Each vehicle carries six litres of water per person, a first-aid kit and a tow strap.",
    ),
    "Route": (
        "Crews pass every waypoint in order. A waypoint is passed inside its stated radius.",
        "Download each stage before the start: most of the course has no mobile signal.",
    ),
    "Tracking and safety": (
        "Position sharing stays on from the start control to the finish control.",
        "The first crew to reach an accident stops, helps and sends an SOS. "
        "The time that they lose is given back.",
    ),
    "Timing and penalties": (
        "A stage result is the time driven plus penalties. The lowest overall total wins.",
        "A missed waypoint costs 15 minutes, and speeding in a controlled zone 2 minutes.",
        "Results are provisional until the stewards declare them final.",
    ),
    "The desert": (
        "Stay on existing tracks in marked areas, and carry out everything that you carry in.",
    ),
}


def render_rulebook(title: str, cover_jpeg: bytes) -> bytes:
    """`cover_jpeg` has an aspect ratio of 3 to 2."""
    output = BytesIO()
    document = SimpleDocTemplate(
        output, pagesize=A5, title=title, leftMargin=MARGIN, rightMargin=MARGIN, topMargin=MARGIN
    )
    cover_width = A5[0] - 2 * MARGIN - 12
    flowables: list[Flowable] = [
        Image(BytesIO(cover_jpeg), cover_width, cover_width / 1.5),
        Paragraph(title, TITLE_STYLE),
        Paragraph("Sporting and technical regulations", HEADING_STYLE),
        Paragraph("These rules apply to every round. Bulletins appear under News.", BODY_STYLE),
        PageBreak(),
    ]
    for article_number, (heading, clauses) in enumerate(ARTICLES.items(), 1):
        flowables.append(Paragraph(f"{article_number}. {heading}", HEADING_STYLE))
        for clause_number, clause in enumerate(clauses, 1):
            label = f'<font name="{BOLD_FONT}">{article_number}.{clause_number}</font>'
            flowables.append(Paragraph(f"{label} {clause}", BODY_STYLE))
    document.build(flowables)
    return output.getvalue()
