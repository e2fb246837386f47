"""Small GPX files and routes. Positions are metres east and north of latitude 0, longitude 0."""

import math

from dustline.routes.geometry import EARTH_RADIUS_M, GeoPoint
from dustline.routes.importer import build_route_content
from dustline.routes.service import save_route
from dustline.routes.waypoints import Waypoint

OPENRALLY_NAMESPACE = "http://www.openrally.org/xmlschemas/GpxExtensions/v1.0.2"


def build_point(east_m, north_m=0):
    return GeoPoint(math.degrees(north_m / EARTH_RADIUS_M), math.degrees(east_m / EARTH_RADIUS_M))


def build_element(tag, east_m, north_m=0, body=""):
    lat, lng = build_point(east_m, north_m)
    return f'<{tag} lat="{lat:.8f}" lon="{lng:.8f}">{body}</{tag}>'


def build_wpt(name, east_m, north_m=0, extensions=""):
    body = f"<name>{name}</name><extensions>{extensions}</extensions>"
    return build_element("wpt", east_m, north_m, body)


def build_trk(*segments, name="Stage"):
    body = "".join(
        f"<trkseg>{''.join(build_element('trkpt', *position) for position in segment)}</trkseg>"
        for segment in segments
    )
    return f"<trk><name>{name}</name>{body}</trk>"


def build_gpx(*elements, encoding="utf-8", version="1.1"):
    return (
        f'<?xml version="1.0" encoding="{encoding}"?>'
        f'<gpx version="{version}" xmlns="http://www.topografix.com/GPX/1/1"'
        f' xmlns:or="{OPENRALLY_NAMESPACE}">{"".join(elements)}</gpx>'
    ).encode(encoding)


STRAIGHT_TRK = build_trk([(0, 0), (5000, 0)])


async def create_route(context, stage, *, waypoints=None, segments=None, changes=None):
    """Store a route; by default 5 km due east with the waypoint "Gate" at km 2."""
    content = build_route_content(
        segments or [[build_point(0), build_point(5000)]],
        [Waypoint("Gate", *build_point(2000))] if waypoints is None else waypoints,
    )
    async with context.open_transaction() as session:
        now = context.get_time()
        return await save_route(session, stage=stage, content=content, now=now, changes=changes)
