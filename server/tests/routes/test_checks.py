import pytest

from dustline.routes.checks import check_waypoints
from dustline.routes.importer import import_gpx
from tests.media_files import upload_media
from tests.routes.builders import STRAIGHT_TRK, build_gpx, build_wpt

DZ, FZ = "<or:dz>40</or:dz>", "<or:fz/>"


def check_file(*waypoints):
    return check_waypoints(import_gpx(build_gpx(*waypoints, STRAIGHT_TRK)).content.waypoints)


def build_control(east_m, radius_m):
    return build_wpt("Control", east_m, extensions=f'<or:wpc clear="{radius_m}"/>')


@pytest.mark.parametrize(
    ("extensions", "expected_starts", "expected_ends"),
    [
        ([DZ, "", FZ], [], []),
        ([DZ, DZ + FZ, FZ], [], []),
        ([DZ, FZ, DZ], [3], []),
        ([DZ, DZ, FZ], [1], []),
        ([FZ, DZ, FZ, FZ], [], [1, 4]),
    ],
)
def test_speed_zone_limits_must_alternate(extensions, expected_starts, expected_ends):
    warnings = check_file(
        *(build_wpt("", 1000 * index, extensions=each) for index, each in enumerate(extensions))
    )

    assert warnings.unmatched_zone_starts == expected_starts
    assert warnings.unmatched_zone_ends == expected_ends


@pytest.mark.parametrize(("distance_m", "expected_numbers"), [(289, [1]), (291, [])])
def test_consecutive_radii_overlap_below_their_sum(distance_m, expected_numbers):
    warnings = check_file(build_control(0, 200), build_control(distance_m, 90))

    assert warnings.overlapping_radii == expected_numbers


def test_roadbook_note_has_no_radius_to_overlap():
    note = build_wpt("Bump", 50, extensions="<or:danger>2</or:danger>")

    assert check_file(build_control(0, 200), note).overlapping_radii == []


async def test_preview_lists_the_warnings(organizer_client):
    content = build_gpx(build_wpt("Village", 1000, extensions=DZ), STRAIGHT_TRK)
    media = await upload_media(organizer_client, content)

    response = await organizer_client.post("/routes/preview", json={"mediaId": media["id"]})

    assert response.json()["route"]["warnings"]["unmatchedZoneStarts"] == [1]
