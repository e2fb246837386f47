"""Any file is either imported as a storable route or refused with a `GpxError`."""

import json
from dataclasses import asdict

from hypothesis import given
from hypothesis import strategies as st

from dustline.routes.gpx import GpxError
from dustline.routes.importer import import_gpx
from dustline.routes.openrally import TYPES_BY_TAG
from dustline.routes.presentation import build_preview
from tests.fuzzing.effort import create_fuzz_settings
from tests.fuzzing.strategies import damage_bytes
from tests.routes.builders import STRAIGHT_TRK, build_gpx, build_wpt

VALID_GPX = build_gpx(build_wpt("Gate", 2000, extensions='<or:wpm clear="90"/>'), STRAIGHT_TRK)

numbers = st.floats().map(str) | st.sampled_from(["", "1e999", "-0", "١٢", "9" * 400])
latitudes = st.floats(-0.01, 0.01) | st.floats(-90, 90) | st.sampled_from([-90, 0, 90])
longitudes = st.floats(-0.01, 0.01) | st.floats(-180, 180) | st.sampled_from([-180, 0, 180])
names = st.text(st.characters(categories=["L", "N", "Z"]), max_size=5).map("<name>{}</name>".format)
extensions = st.lists(
    st.builds(
        '<or:{0} clear="{1}" open="{2}" lat="1" lon="1">{2}</or:{0}>'.format,
        st.sampled_from([*TYPES_BY_TAG, "dz", "fz", "units", "rpt"]),
        numbers,
        numbers,
    ),
    max_size=2,
).map(lambda elements: f"<extensions>{''.join(elements)}</extensions>")


def create_points(tag):
    template = f'<{tag} lat="{{}}" lon="{{}}">{{}}{{}}</{tag}>'
    return st.builds(template.format, latitudes, longitudes, names, extensions)


def create_parents(tag, children):
    return st.lists(children, max_size=4).map(lambda each: f"<{tag}>{''.join(each)}</{tag}>")


elements = st.one_of(
    create_points("wpt"),
    create_parents("rte", create_points("rtept")),
    create_parents("trk", names | create_parents("trkseg", create_points("trkpt"))),
    create_parents("metadata", extensions | names),
)


def check_import(content):
    try:
        gpx_import = import_gpx(content, 0)
    except GpxError as error:
        assert error.message.encode()  # noqa: PT017
        return
    waypoints = [asdict(waypoint) for waypoint in gpx_import.content.waypoints]
    assert json.dumps([waypoints, gpx_import.content.outline], allow_nan=False)
    assert build_preview(gpx_import).route.length_km >= 0


@create_fuzz_settings(80)
@given(st.lists(elements, max_size=5))
def test_any_structure_and_coordinates(elements):
    check_import(build_gpx(*elements))


@create_fuzz_settings(150)
@given(damage_bytes(VALID_GPX) | damage_bytes(VALID_GPX.decode().encode("utf-16")))
def test_damaged_file(content):
    check_import(content)
