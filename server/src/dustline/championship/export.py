from dustline.championship.schemas import Standings
from dustline.results.pdf import PdfColumn, PdfSheet


def build_standings_sheet(standings: Standings) -> PdfSheet:
    labels = [f"R{number}" for number in range(1, len(standings.rounds) + 1)]
    return PdfSheet(
        title=standings.name,
        subtitle="Championship standings",
        footer=" · ".join(
            f"{label} {round_.name}" for label, round_ in zip(labels, standings.rounds, strict=True)
        ),
        columns=[
            PdfColumn("Category", text_weight=8),
            PdfColumn("Pos", is_bold=True),
            PdfColumn("Name", text_weight=16),
            *(PdfColumn(label) for label in labels),
            PdfColumn("Wins"),
            PdfColumn("Points", is_bold=True),
        ],
        rows=[
            [
                category.name,
                str(row.position),
                row.competitor_name,
                *(str(result.points) if result else "" for result in row.rounds),
                str(row.win_count),
                str(row.points),
            ]
            for category in standings.categories
            for row in category.rows
        ],
    )
