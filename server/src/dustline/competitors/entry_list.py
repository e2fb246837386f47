"""Converts an entry list file to entries. No database access."""

from dataclasses import dataclass, field
from enum import StrEnum

from pydantic import TypeAdapter, ValidationError

from dustline.competitors.nationality import parse_nationality
from dustline.core.field_types import MAX_RACE_NUMBER
from dustline.core.schemas import ShortText
from dustline.spreadsheets.headers import Column
from dustline.spreadsheets.problems import CellError, FileCause, Problem, SpreadsheetError
from dustline.spreadsheets.race_numbers import RACE_NUMBER_COLUMN, read_race_number
from dustline.spreadsheets.reader import Row, Table, read_table

COLUMNS = (
    RACE_NUMBER_COLUMN,
    Column("name", ("Name", "Full name", "Driver", "Driver name", "Rider", "Rider name",
                    "Competitor", "Pilot", "Piloto", "Pilote")),
    Column("first_name", ("First name", "Given name", "Forename", "Nombre", "Prénom")),
    Column("last_name", ("Last name", "Surname", "Family name", "Apellido", "Apellidos", "Nom")),
    Column("category", ("Category", "Cat", "Categoría", "Catégorie")),
    Column("class", ("Class", "Clase", "Classe")),
    Column("co_driver_name", ("Co-driver", "Co-driver name", "Navigator", "Copilot", "Copiloto",
                              "Copilote")),
    Column("team", ("Team", "Team name", "Entrant", "Equipo", "Équipe")),
    Column("vehicle", ("Vehicle", "Car", "Bike", "Machine", "Vehículo", "Véhicule")),
    Column("make", ("Make", "Brand", "Manufacturer", "Marca", "Marque")),
    Column("model", ("Model", "Modelo", "Modèle")),
    Column("nationality", ("Nationality", "Nat", "Nation", "Country", "País", "Pays")),
)  # fmt: skip
# A field is read from the first group whose columns are all in the file; their cells are joined.
COLUMN_GROUPS_BY_FIELD = {
    "name": (
        ("first_name", "last_name"),
        ("first_name", "name"),
        ("name", "last_name"),
        ("name",),
        ("first_name",),
        ("last_name",),
    ),
    "category": (("category",), ("class",)),
    "co_driver_name": (("co_driver_name",),),
    "team": (("team",),),
    "vehicle": (("vehicle",), ("make", "model"), ("make",), ("model",)),
    "nationality": (("nationality",),),
}

_short_text = TypeAdapter(ShortText)


class EntryCause(StrEnum):
    MISSING_NUMBER = "missing_number"
    INVALID_NUMBER = "invalid_number"
    DUPLICATE_NUMBER = "duplicate_number"
    REGISTERED_NUMBER = "registered_number"
    MISSING_NAME = "missing_name"
    MISSING_CATEGORY = "missing_category"
    UNKNOWN_COUNTRY = "unknown_country"
    INVALID_TEXT = "invalid_text"


@dataclass(frozen=True)
class Entry:
    """`fields` holds the Competitor attributes whose cell is filled."""

    row_number: int
    race_number: int
    category_name: str
    fields: dict[str, str]


@dataclass(frozen=True)
class EntryList:
    entries: list[Entry] = field(default_factory=list)
    problems: list[Problem] = field(default_factory=list)
    ignored_headers: list[str] = field(default_factory=list)


def parse_entry_list(content: bytes) -> EntryList:
    """CPU-bound, so call it outside the event loop."""
    try:
        table = read_table(content, COLUMNS)
    except SpreadsheetError as error:
        return EntryList(problems=[error.problem])
    keys_by_field = _select_columns(table)
    if "name" not in keys_by_field:
        return EntryList(problems=[Problem(FileCause.MISSING_COLUMN, column="Name")])
    entries: dict[int, Entry] = {}
    problems = []
    for row in table.rows:
        try:
            entry = _parse_row(row, keys_by_field)
            if entries.setdefault(entry.race_number, entry) is not entry:
                raise CellError(RACE_NUMBER_COLUMN.key, EntryCause.DUPLICATE_NUMBER)
        except CellError as error:
            problems.append(table.describe_problem(row, error.key, error.cause))
    used_keys = {RACE_NUMBER_COLUMN.key}.union(*keys_by_field.values())
    unused_headers = [header for key, header in table.headers.items() if key not in used_keys]
    return EntryList(list(entries.values()), problems, table.ignored_headers + unused_headers)


def _select_columns(table: Table) -> dict[str, list[str]]:
    keys_by_field: dict[str, list[str]] = {}
    for name, groups in COLUMN_GROUPS_BY_FIELD.items():
        for group in groups:
            if all(key in table.headers for key in group):
                keys_by_field.setdefault(name, list(group))
    return keys_by_field


def _parse_row(row: Row, keys_by_field: dict[str, list[str]]) -> Entry:
    race_number = _parse_race_number(row)
    fields = {
        name: text for name, keys in keys_by_field.items() if (text := _join_cells(row, keys))
    }
    if "name" not in fields:
        raise CellError(keys_by_field["name"][0], EntryCause.MISSING_NAME)
    if "nationality" in fields:
        country_code = parse_nationality(fields["nationality"])
        if country_code is None:
            raise CellError("nationality", EntryCause.UNKNOWN_COUNTRY)
        fields["nationality"] = country_code
    return Entry(row.number, race_number, fields.pop("category", ""), fields)


def _parse_race_number(row: Row) -> int:
    if not row.cells[RACE_NUMBER_COLUMN.key]:
        raise CellError(RACE_NUMBER_COLUMN.key, EntryCause.MISSING_NUMBER)
    race_number = read_race_number(row)
    if race_number is None or race_number > MAX_RACE_NUMBER:
        raise CellError(RACE_NUMBER_COLUMN.key, EntryCause.INVALID_NUMBER)
    return race_number


def _join_cells(row: Row, keys: list[str]) -> str:
    # Printed lists mark an empty cell with a dash.
    texts = [row.cells[key] for key in keys if row.cells[key].strip("-–—")]
    try:
        return _short_text.validate_python(" ".join(texts))
    except ValidationError as error:
        raise CellError(keys[0], EntryCause.INVALID_TEXT) from error
