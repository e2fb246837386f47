import pytest

from dustline.competitors.entry_list import parse_entry_list
from dustline.competitors.nationality import parse_nationality
from dustline.spreadsheets.problems import Problem


def parse_fields(text):
    [entry] = parse_entry_list(text.encode()).entries
    return entry.fields


@pytest.mark.parametrize(
    "text",
    [
        "No,Driver\n7,Ana Díaz",
        "No,First name,Last name\n7,Ana,Díaz",
        "No,Surname,Name\n7,Díaz,Ana",
        "No,Name,First name\n7,Díaz,Ana",
    ],
)
def test_name_is_joined_from_its_columns(text):
    assert parse_fields(text) == {"name": "Ana Díaz"}


def test_vehicle_is_joined_from_make_and_model():
    assert parse_fields("No,Name,Make,Model\n7,Ana,KTM,450 Rally")["vehicle"] == "KTM 450 Rally"


def test_dash_is_an_empty_cell():
    assert parse_fields("No,Name,Team,Nat\n7,Ana,-,-") == {"name": "Ana"}


def test_class_is_ignored_beside_category():
    entry_list = parse_entry_list(b"No,Name,Class,Category\n7,Ana,T1+,Cars")

    assert (entry_list.entries[0].category_name, entry_list.ignored_headers) == ("Cars", ["Class"])


@pytest.mark.parametrize(
    ("text", "expected"),
    [("cl", "CL"), ("CHL", "CL"), ("CHI", "CL"), ("South Korea", "KR"), ("BRN", None)],
)
def test_nationality_is_converted_to_alpha_2(text, expected):
    assert parse_nationality(text) == expected


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (",Ana,CL", Problem("missing_number", 2, "Bib", "")),
        ("7a,Ana,CL", Problem("invalid_number", 2, "Bib", "7a")),
        ("10000,Ana,CL", Problem("invalid_number", 2, "Bib", "10000")),
        ("7,Ana,CL\n007,Ben,CL", Problem("duplicate_number", 3, "Bib", "007")),
        ("7,,CL", Problem("missing_name", 2, "Name", "")),
        ("7,Ana,Atlantis", Problem("unknown_country", 2, "Nat", "Atlantis")),
        (f"7,{'a' * 121},CL", Problem("invalid_text", 2, "Name", "a" * 80)),
    ],
)
def test_problem_names_row_column_and_cause(rows, expected):
    assert parse_entry_list(f"Bib,Name,Nat\n{rows}".encode()).problems == [expected]
