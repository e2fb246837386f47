"""Writes the entry list as a CSV file that the import accepts."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from dustline.competitors.models import Competitor
from dustline.spreadsheets.writer import write_csv

EXPORT_HEADER = ("Number", "Name", "Co-driver", "Category", "Team", "Vehicle", "Nationality")


def write_entry_list(
    competitors: Iterable[Competitor], category_names: Mapping[UUID, str]
) -> bytes:
    return write_csv(
        EXPORT_HEADER,
        (
            (c.race_number, c.name, c.co_driver_name, category_names[c.category_id], c.team,
             c.vehicle, c.nationality)
            for c in competitors
        ),
    )  # fmt: skip
