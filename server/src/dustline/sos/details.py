"""Describes alerts for race control: who, where, who is near, and whom to call."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.events.models import Category, Event
from dustline.registrations.models import Registration
from dustline.routes.geometry import GeoPoint, measure_distances_m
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


async def _load_vehicles(
    session: AsyncSession, event_ids: set[UUID], now: datetime
) -> dict[UUID, list[Row[Any]]]:
    rows = await session.execute(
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
        )
    )
    vehicles_by_event: defaultdict[UUID, list[Row[Any]]] = defaultdict(list)
    for row in rows:
        vehicles_by_event[row.event_id].append(row)
    return vehicles_by_event


def _find_nearest_vehicles(
    alert: SosAlert, position: SosPosition | None, vehicles: Sequence[Row[Any]]
) -> list[NearbyVehicle]:
    others = [vehicle for vehicle in vehicles if vehicle.competitor_id != alert.competitor_id]
    if not (alert.is_active and position and others):
        return []
    distances_m = measure_distances_m(
        GeoPoint(position.lat, position.lng), [GeoPoint(other.lat, other.lng) for other in others]
    )
    return [
        NearbyVehicle(distance_m=round(distances_m[index]), **others[index]._asdict())
        for index in distances_m.argsort()[:NEAREST_VEHICLE_COUNT]
    ]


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
        vehicles = vehicles_by_event.get(event.id, [])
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
