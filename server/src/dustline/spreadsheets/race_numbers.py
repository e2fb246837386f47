"""The column by which every imported table identifies a competitor."""

import re

from dustline.spreadsheets.headers import Column
from dustline.spreadsheets.reader import Row

RACE_NUMBER_COLUMN = Column(
    "race_number",
    ("Number", "No", "Nr", "Num", "N°", "#", "Bib", "Bib no", "Bib number", "Race number",
     "Race no", "Start number", "Start no", "Car no", "Car number", "Dorsal", "Dossard", "Numero"),
    required=True,
)  # fmt: skip


def read_race_number(row: Row) -> int | None:
    """Read `7`, `#7` or `7.00`, and return None for anything else."""
    match = re.fullmatch(r"#? ?(\d{1,9})(?:[.,]0{1,2})?", row.cells[RACE_NUMBER_COLUMN.key])
    return int(match[1]) if match else None
