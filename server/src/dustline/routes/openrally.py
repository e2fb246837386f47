"""Reads the OpenRally extension of GPX: waypoint types, radii and the limits of speed zones."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import replace
from xml.etree.ElementTree import Element

from dustline.routes.waypoints import MAX_RADIUS_M, MIN_RADIUS_M, Waypoint, WaypointType

# The namespace ends with a version, which varies between files.
NAMESPACE_PREFIX = "{http://www.openrally.org/xmlschemas/GpxExtensions/"
METRES_PER_YARD = 0.9144
# "statue" is the schema's own spelling.
STATUTE_UNITS = {"statute", "statue"}

# A waypoint can have several types. The first match wins, so the most restrictive come first.
TYPES_BY_TAG = {
    "wpc": WaypointType.CONTROL,
    "wpm": WaypointType.MASKED,
    "wps": WaypointType.SAFETY,
    "wpn": WaypointType.NAVIGATION,
    "wpe": WaypointType.ECLIPSE,
    "dss": WaypointType.START,
    "ass": WaypointType.FINISH,
    "wpp": WaypointType.PRECISE,
    "wpv": WaypointType.VISIBLE,
}


def _index_by_tag(extensions: Sequence[Element]) -> dict[str, Element]:
    return {
        element.tag.rpartition("}")[2]: element
        for element in extensions
        if element.tag.startswith(NAMESPACE_PREFIX)
    }


def _read_radii_m(elements: Sequence[Element], attribute: str, unit_m: float) -> Iterator[int]:
    for element in elements:
        try:
            radius_m = float(element.get(attribute, "")) * unit_m
        except ValueError:
            continue
        if math.isfinite(radius_m) and radius_m > 0:
            yield min(max(round(radius_m), MIN_RADIUS_M), MAX_RADIUS_M)


def get_radius_unit_m(metadata_extensions: Sequence[Element]) -> float:
    units = _index_by_tag(metadata_extensions).get("units")
    is_statute = units is not None and (units.text or "").strip().lower() in STATUTE_UNITS
    return METRES_PER_YARD if is_statute else 1


def apply_extensions(waypoint: Waypoint, extensions: Sequence[Element], unit_m: float) -> Waypoint:
    """Return `waypoint` with the type, radii and label that its OpenRally elements give."""
    elements_by_tag = _index_by_tag(extensions)
    if not elements_by_tag:
        return waypoint
    type_tags = [tag for tag in TYPES_BY_TAG if tag in elements_by_tag]
    # Speed zone, checkpoint and other elements can carry the radii too.
    elements = [*(elements_by_tag[tag] for tag in type_tags), *elements_by_tag.values()]
    radius_m = next(_read_radii_m(elements, "clear", unit_m), None)
    untyped = WaypointType.STANDARD if radius_m else WaypointType.NOTE
    return replace(
        waypoint,
        name=waypoint.name or next(filter(None, (each.get("name") for each in elements)), ""),
        radius_m=radius_m or waypoint.radius_m,
        open_radius_m=next(_read_radii_m(elements, "open", unit_m), None),
        type=TYPES_BY_TAG[type_tags[0]] if type_tags else untyped,
        starts_speed_zone="dz" in elements_by_tag,
        ends_speed_zone="fz" in elements_by_tag,
    )
