"""Any timing file or entry list is imported, or refused with its problems."""

import csv
import io
from zipfile import ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import Workbook

from tests.fuzzing.effort import create_fuzz_settings
from tests.fuzzing.operations import OPERATIONS
from tests.fuzzing.sample_event import TABLE_CONTENT
from tests.fuzzing.strategies import damage_bytes

pytestmark = pytest.mark.parametrize("name", ["import_stage_times", "import_competitors"])

HEADER = ["No", "Name", "Category", "Time", "Penalty", "Status", "Start", "Finish", "Nationality"]
VALID_ROW = ["1", "Ines Roca", "Cars", "1:02:03", "", "", "", "", "ES"]

cells = st.one_of(
    st.text(max_size=10),
    st.text("0123456789:.,'\"hH -+²٣", max_size=12),
    st.sampled_from(["DNF", "2", "", "23:59:59", "9" * 5000, "99999999:00:00", "x" * 200]),
)
rows = st.dictionaries(st.integers(0, len(HEADER) - 1), cells, max_size=3).map(
    lambda changes: [changes.get(index, cell) for index, cell in enumerate(VALID_ROW)]
)


@st.composite
def create_delimited_files(draw):
    output = io.StringIO()
    writer = csv.writer(output, delimiter=draw(st.sampled_from(",;\t")), escapechar="\\")
    writer.writerows([HEADER, *draw(st.lists(rows, min_size=1, max_size=2))])
    return output.getvalue().encode(draw(st.sampled_from(["utf-8", "utf-16", "cp1252"])), "replace")


def build_workbook_members():
    workbook, output = Workbook(), io.BytesIO()
    workbook.active.append(HEADER)
    workbook.active.append([1, "Ines Roca", "Cars", 0.05])
    workbook.active["D2"].number_format = "[h]:mm:ss"
    workbook.save(output)
    with ZipFile(output) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


WORKBOOK_MEMBERS = build_workbook_members()


@st.composite
def create_damaged_workbooks(draw):
    """The damage is in one member, which keeps the archive's checksums valid, or in the archive."""
    damaged_name = draw(st.sampled_from([*WORKBOOK_MEMBERS, None]))
    output = io.BytesIO()
    with ZipFile(output, "w") as archive:
        for name, content in WORKBOOK_MEMBERS.items():
            archive.writestr(name, draw(damage_bytes(content)) if name == damaged_name else content)
    return output.getvalue() if damaged_name else draw(damage_bytes(output.getvalue()))


@create_fuzz_settings(60)
@given(content=create_delimited_files() | create_damaged_workbooks() | damage_bytes(TABLE_CONTENT))
async def test_any_file_is_imported_or_refused(sample, name, content):
    response = await sample.send_request(OPERATIONS[name], file=content)

    assert response.status_code in (200, 409, 422), response.text
