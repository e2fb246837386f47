import json

import pytest

from dustline.routes.gpx import GpxError
from dustline.routes.importer import import_gpx

# One waypoint, and 21 waypoints that all lie at 0,0.
FILES_WITHOUT_A_LINE = ["gpxpy_unicode_with_bom.gpx", "openrally_cross_country_1_0_2.gpx"]


@pytest.fixture
def gpx_directory(reference_data_directory):
    return reference_data_directory / "gpx"


def measure_all_tracks_km(content):
    track_count = max(len(import_gpx(content).tracks), 1)
    return sum(import_gpx(content, index).content.length_km for index in range(track_count))


def test_each_file_imports_to_its_expected_length(gpx_directory):
    facts_by_name = json.loads((gpx_directory / "expected.json").read_text())
    # A file whose tracks have no length falls back to its routes.
    expected = {
        name: facts["length_km"] or facts["shaped_route_length_km"]
        for name, facts in facts_by_name.items()
        if name not in FILES_WITHOUT_A_LINE
    }

    lengths = {
        name: measure_all_tracks_km((gpx_directory / name).read_bytes()) for name in expected
    }

    assert lengths == pytest.approx(expected, rel=0.005)


@pytest.mark.parametrize("name", FILES_WITHOUT_A_LINE)
def test_a_file_without_a_line_is_refused(gpx_directory, name):
    with pytest.raises(GpxError, match="gpx_no_line"):
        import_gpx((gpx_directory / name).read_bytes())


def test_a_tulip_roadbook_keeps_its_types_and_radii(gpx_directory):
    content = import_gpx((gpx_directory / "openrally_tulip_roadbook.gpx").read_bytes()).content

    masked = [waypoint for waypoint in content.waypoints if waypoint.type == "masked"]
    assert [(waypoint.open_radius_m, waypoint.radius_m) for waypoint in masked] == [(800, 90)] * 2
