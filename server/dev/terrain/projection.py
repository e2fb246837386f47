"""Converts between WGS 84 and the terrain plane: Web Mercator in kilometres from the centre."""

import math

CENTRE_LAT = 36.4
CENTRE_LNG = -116.2
EARTH_RADIUS_KM = 6371.0088

_KM_PER_RADIAN = EARTH_RADIUS_KM * math.cos(math.radians(CENTRE_LAT))
_CENTRE_X = math.radians(CENTRE_LNG)
_CENTRE_Y = math.asinh(math.tan(math.radians(CENTRE_LAT)))


def convert_to_lat_lng(x_km: float, y_km: float) -> tuple[float, float]:
    """Return the latitude and longitude of a plane point; y_km grows southwards."""
    lat = math.degrees(math.atan(math.sinh(_CENTRE_Y - y_km / _KM_PER_RADIAN)))
    return round(lat, 6), round(math.degrees(_CENTRE_X + x_km / _KM_PER_RADIAN), 6)


def convert_to_plane(lat: float, lng: float) -> tuple[float, float]:
    x_km = (math.radians(lng) - _CENTRE_X) * _KM_PER_RADIAN
    return x_km, (_CENTRE_Y - math.asinh(math.tan(math.radians(lat)))) * _KM_PER_RADIAN


def get_tile_square(zoom: int, column: int, row: int) -> tuple[float, float, float]:
    """Return the left edge, top edge and side length of an XYZ tile, in kilometres."""
    side = 2 * math.pi / 2**zoom
    left = column * side - math.pi - _CENTRE_X
    top = row * side - math.pi + _CENTRE_Y
    return left * _KM_PER_RADIAN, top * _KM_PER_RADIAN, side * _KM_PER_RADIAN
