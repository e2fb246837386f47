"""Describes alerts for race control: who, where, who is near, and whom to call."""

from collections import defaultdict
from datetime import datetime, timedelta
from itertools import islice
from typing import Any, NamedTuple
from uuid import UUID

import numpy as np
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.database import fetch_dicts
from dustline.events.models import Category, Event
from dustline.registrations.models import Registration
from dustline.routes.geometry import GeoPoint, Vectors, measure_distances_m
from dustline.sos.models import SosAlert
from dustline.sos.schemas import MedicalDetails, NearbyVehicle, SosAlertRead, SosPosition
from dustline.tracking.models import LatestPosition

MAX_ALERT_COUNT = 200
NEAREST_VEHICLE_COUNT = 3
# A vehicle that has been silent for longer is probably elsewhere by now.
MAX_NEARBY_FIX_AGE = timedelta(minutes=15)


def _select_position(alert: SosAlert, latest: LatestPosition | None) -> SosPosition | None:
    """The reported position, or while the alert is active the vehicle's last fix if it is newer."""
    reported_at = alert.position_recorded_at
    if latest and alert.is_active and (reported_at is None or latest.recorded_at > reported_at):
        return SosPosition.model_validate(latest)
    if alert.lat is None or alert.lng is None or reported_at is None:
        return None
    return SosPosition(
        lat=alert.lat, lng=alert.lng, accuracy_m=alert.accuracy_m, recorded_at=reported_at
    )


class Vehicles(NamedTuple):
    rows: list[dict[str, Any]]
    # A latitude and a longitude per row, converted once for all the alerts of the event.
    points: Vectors


async def _load_vehicles(
    session: AsyncSession, event_ids: set[UUID], now: datetime
) -> dict[UUID, Vehicles]:
    rows = await fetch_dicts(
        session,
        select(
            LatestPosition.__table__,
            Competitor.race_number,
            Competitor.name,
            Category.colour.label("category_colour"),
        )
        .join(Competitor, Competitor.id == LatestPosition.competitor_id)
        .join(Category, Category.id == Competitor.category_id)
        .where(
            LatestPosition.event_id.in_(event_ids),
            LatestPosition.recorded_at >= now - MAX_NEARBY_FIX_AGE,
        ),
    )
    rows_by_event: defaultdict[UUID, list[dict[str, Any]]] = defaultdict(list)
    for row in rows:
        rows_by_event[row["event_id"]].append(row)
    return {
        event_id: Vehicles(event_rows, np.array([(row["lat"], row["lng"]) for row in event_rows]))
        for event_id, event_rows in rows_by_event.items()
    }


def _find_nearest_vehicles(
    alert: SosAlert, position: SosPosition | None, vehicles: Vehicles | None
) -> list[NearbyVehicle]:
    if not (alert.is_active and position and vehicles):
        return []
    distances_m = measure_distances_m(GeoPoint(position.lat, position.lng), vehicles.points)
    others = (
        NearbyVehicle(distance_m=round(distances_m[index]), **vehicles.rows[index])
        for index in distances_m.argsort()
        if vehicles.rows[index]["competitor_id"] != alert.competitor_id
    )
    return list(islice(others, NEAREST_VEHICLE_COUNT))


async def describe_alerts(
    session: AsyncSession, condition: ColumnElement[bool], *, now: datetime
) -> list[SosAlertRead]:
    """Return the newest alerts that meet `condition`, in two queries."""
    result = await session.execute(
        select(SosAlert, Event, Competitor, Category.colour, LatestPosition, Registration)
        .select_from(SosAlert)
        .join(Event, Event.id == SosAlert.event_id)
        .join(Competitor, Competitor.id == SosAlert.competitor_id)
        .join(Category, Category.id == Competitor.category_id)
        .outerjoin(LatestPosition, LatestPosition.competitor_id == Competitor.id)
        .outerjoin(Registration, Registration.competitor_id == Competitor.id)
        .where(condition)
        .order_by(SosAlert.received_at.desc(), SosAlert.id)
        .limit(MAX_ALERT_COUNT)
    )
    rows = result.all()
    active_event_ids = {alert.event_id for alert, *_ in rows if alert.is_active}
    vehicles_by_event = await _load_vehicles(session, active_event_ids, now)

    descriptions = []
    for alert, event, competitor, category_colour, latest, registration in rows:
        position = _select_position(alert, latest)
        vehicles = vehicles_by_event.get(event.id)
        descriptions.append(
            SosAlertRead(
                id=alert.id,
                event_id=event.id,
                event_name=event.name,
                time_zone=event.time_zone,
                competitor_id=competitor.id,
                race_number=competitor.race_number,
                name=competitor.name,
                vehicle=competitor.vehicle,
                category_colour=category_colour,
                kind=alert.kind,
                status=alert.status,
                raised_at=alert.raised_at,
                received_at=alert.received_at,
                acknowledged_at=alert.acknowledged_at,
                ended_at=alert.ended_at,
                position=position,
                nearest_vehicles=_find_nearest_vehicles(alert, position, vehicles),
                medical=MedicalDetails.model_validate(registration) if registration else None,
            )
        )
    return descriptions
