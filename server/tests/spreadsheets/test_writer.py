import pytest

from dustline.spreadsheets.headers import Column
from dustline.spreadsheets.reader import read_table
from dustline.spreadsheets.writer import write_csv


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1"])
def test_formula_like_text_is_marked_as_text(text):
    assert write_csv(["Name"], [[text]]).decode("utf-8-sig") == f'"Name"\r\n"\'{text}"\r\n'


def test_negative_numbers_stay_numbers():
    assert write_csv(["Points"], [[-3]]).endswith(b"\r\n-3\r\n")


@pytest.mark.parametrize("text", ["=1+1", "'=1", "'t Hart", 'Ana "Dust" Díaz, Jr; 2'])
def test_exported_text_is_imported_unchanged(text):
    content = write_csv(["Name"], [[text]])

    assert read_table(content, [Column("name", ("Name",))]).rows[0].cells["name"] == text
