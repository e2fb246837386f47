import pytest

from dustline.routes import gpx
from dustline.routes.gpx import GpxError
from dustline.routes.importer import import_gpx
from tests.routes.builders import STRAIGHT_TRK, build_element, build_gpx, build_trk, build_wpt

LOOP_TRK = build_trk([(0, 0), (4000, 0), (4000, 4000), (0, 4000), (0, 10)])


def import_content(*elements, **options):
    return import_gpx(build_gpx(*elements, **options)).content


def get_problem(content, track_index=None):
    with pytest.raises(GpxError) as raised:
        import_gpx(content, track_index)
    return raised.value.problem


def get_names(content):
    return [waypoint.name for waypoint in content.waypoints]


def test_two_segments_are_not_joined():
    content = import_content(build_trk([(0, 0), (1000, 0)], [(51_000, 0), (52_000, 0)]))

    assert (content.length_km, content.segment_start_indexes) == (2, [0, 2])


def test_an_empty_track_is_ignored():
    assert import_content(build_trk([]), STRAIGHT_TRK).length_km == 5


def test_several_tracks_are_listed_until_one_is_chosen():
    result = import_gpx(build_gpx(STRAIGHT_TRK, build_trk([(0, 0), (0, 700)], name="SS 2")))

    assert result.content is None
    assert [(track.name, track.length_km) for track in result.tracks] == [
        ("Stage", 5),
        ("SS 2", 0.7),
    ]


def test_a_chosen_track_gets_only_the_waypoints_near_it():
    other_trk = build_trk([(0, 90_000), (1000, 90_000)])
    content = build_gpx(build_wpt("A", 10), build_wpt("B", 500, 90_000), STRAIGHT_TRK, other_trk)

    result = import_gpx(content, track_index=1)

    assert (get_names(result.content), result.distant_waypoint_count) == (["B"], 1)


def test_garmin_shaping_points_belong_to_the_line():
    extension = f'<g:RoutePointExtension xmlns:g="urn:g">{build_element("g:rpt", 0, 3000)}'
    first = build_element(
        "rtept", 0, 0, f"<extensions>{extension}</g:RoutePointExtension></extensions>"
    )

    content = import_content(
        f"<rte>{first}{build_element('rtept', 4000, 3000)}</rte>", version="1.0"
    )

    assert content.length_km == 7


def test_named_route_points_are_waypoints():
    points = build_element("rtept", 0) + build_element("rtept", 900, 0, "<name>Well</name>")

    assert get_names(import_content(f"<rte>{points}</rte>")) == ["Well"]


def test_waypoints_alone_make_a_route_without_a_line():
    content = import_content(build_wpt("A", 0), build_wpt("", 3000))

    assert (content.has_line, content.length_km, get_names(content)) == (False, 3, ["A", "WP 2"])


@pytest.mark.parametrize("encoding", ["iso-8859-1", "utf-16", "windows-1252"])
def test_names_survive_the_declared_encoding(encoding):
    content = import_content(build_wpt("Aragón", 10), STRAIGHT_TRK, encoding=encoding)

    assert get_names(content) == ["Aragón"]


def test_a_namespace_prefix_is_accepted():
    content = (
        b'<ns2:gpx xmlns:ns2="http://www.topografix.com/GPX/1/1"><ns2:trk><ns2:trkseg>'
        b'<ns2:trkpt lat="0" lon="179.995"/><ns2:trkpt lat="0" lon="-179.995"/>'
        b"</ns2:trkseg></ns2:trk></ns2:gpx>"
    )

    assert import_gpx(content).content.length_km == 1.112


def test_a_leading_newline_is_accepted():
    assert import_gpx(b"\n" + build_gpx(STRAIGHT_TRK)).content.length_km == 5


def test_an_unreadable_elevation_does_not_refuse_the_file():
    content = import_content(build_element("wpt", 10, 0, "<ele>high</ele>"), STRAIGHT_TRK)

    assert len(content.waypoints) == 1


def test_the_file_order_decides_between_the_ends_of_a_loop():
    waypoints = [build_wpt("Start", 0), build_wpt("Far", 4000, 4000), build_wpt("Finish", 0, 10)]

    content = import_content(*waypoints, LOOP_TRK)

    assert [round(waypoint.along_m) for waypoint in content.waypoints] == [0, 8000, 15_990]


def test_waypoints_sorted_by_name_get_the_driving_order():
    content = import_content(build_wpt("A", 4000), build_wpt("B", 1000), STRAIGHT_TRK)

    assert get_names(content) == ["B", "A"]


@pytest.mark.parametrize(
    ("extensions", "guidance"),
    [
        ("<or:wpv/>", "always"),
        ("<or:wpm/>", "within_open_radius"),
        ("<or:wps/>", "within_open_radius"),
        ("<or:wpn/>", "within_open_radius"),
        ("<or:wpe/>", "after_previous"),
        ("<or:wpc/>", "never"),
        ("<or:dss/><or:wpm/>", "within_open_radius"),
    ],
)
def test_the_openrally_type_limits_guidance(extensions, guidance):
    [waypoint] = import_content(build_wpt("A", 10, 0, extensions), STRAIGHT_TRK).waypoints

    assert waypoint.guidance == guidance


@pytest.mark.parametrize(
    ("units", "radii_m"), [("metric", (1000, 100)), ("statute", (914, 91)), ("statue", (914, 91))]
)
def test_openrally_radii_follow_the_units(units, radii_m):
    metadata = f"<metadata><extensions><or:units>{units}</or:units></extensions></metadata>"
    wpt = build_wpt("A", 10, 0, '<or:wpm open="1000" clear="100"/>')

    [waypoint] = import_content(metadata, wpt, STRAIGHT_TRK).waypoints

    assert (waypoint.open_radius_m, waypoint.radius_m) == radii_m


def test_an_openrally_instruction_without_a_type_is_a_note():
    wpt = build_wpt("A", 10, 0, "<or:distance>0.01</or:distance>")

    assert import_content(wpt, STRAIGHT_TRK).waypoints[0].type == "note"


@pytest.mark.parametrize(
    ("content", "problem"),
    [
        (b"", "not_gpx"),
        (b"<html><body>404</body></html>", "not_gpx"),
        (build_gpx(STRAIGHT_TRK)[:-20], "gpx_malformed"),
        (b'<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', "gpx_malformed"),
        (b'<?xml version="1.0" encoding="unknown"?><gpx/>', "gpx_unsupported_encoding"),
        (build_gpx('<wpt lat="NaN" lon="0"/>'), "gpx_invalid_coordinates"),
        (build_gpx('<wpt lat="999" lon="0"/>'), "gpx_invalid_coordinates"),
        (build_gpx('<wpt lat="1"/>'), "gpx_invalid_coordinates"),
        (build_gpx(build_trk([(5, 5), (5, 5)])), "gpx_no_line"),
        (build_gpx(STRAIGHT_TRK * 201), "gpx_too_many_tracks"),
        (build_gpx(build_wpt("A", 0) * 2001, STRAIGHT_TRK), "gpx_too_many_waypoints"),
        (build_gpx(build_trk([(0, 0), (9e6, 0)] * 2)), "gpx_too_long"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_a_refusal_names_its_cause(content, problem):
    assert get_problem(content) == problem


def test_too_many_points_are_refused(monkeypatch):
    monkeypatch.setattr(gpx, "MAX_POINT_COUNT", 1)

    assert get_problem(build_gpx(STRAIGHT_TRK)) == "gpx_too_many_points"


def test_a_track_index_out_of_range_is_refused():
    assert get_problem(build_gpx(STRAIGHT_TRK), track_index=1) == "track_not_found"
