"""One crew with a row in every table that refers to a user or a competitor."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from dustline.accounts.models import PressRequest, PressStatus
from dustline.auth.models import Role, SignInCode
from dustline.outbox.models import QueuedMail
from dustline.payments.models import Payment, PaymentMethod, PaymentStatus
from dustline.registrations.models import Registration, RegistrationStatus
from dustline.sos.models import PendingSosMail, SosAlert, SosKind, SosStatus
from dustline.splits.models import RunPhase, StageRun
from dustline.start_lists.models import StartTime
from dustline.timing.models import ChangeKind, Penalty, StageTime, TimingChange
from dustline.timing.status import TimeStatus
from dustline.trackers.models import SpeedUnit, Tracker
from dustline.tracking.models import Fix, FixArrival, LatestPosition
from tests.media_files import upload_media
from tests.routes.builders import create_route

CREW_NAME = "Noor Rahimi"
CREW_EMAIL = "noor.rahimi@example.com"
PRIVATE_DETAILS = {
    "birth_date": date(1992, 5, 2),
    "licence_no": "MA-20417",
    "blood_type": "AB+",
    "emergency_name": "Samira Idrissi",
    "emergency_phone": "+212612345678",
    "plate": "48213-A-6",
}
# What only the crew and organizers may read.
PRIVATE_VALUES = (CREW_EMAIL, *map(str, PRIVATE_DETAILS.values()))
PROFILE_DETAILS = {"co_driver_name": "Yanis Berrada", "team": "Erg Chebbi Team"}
POSITION = {"lat": 31.123456, "lng": -4.654321, "accuracy_m": 5}


@dataclass
class Crew:
    user: object
    api: object
    event: object
    stage: object
    route: object
    competitor: object
    registration: object
    press_request: object
    penalty: object
    alert: object
    photo_id: UUID


async def _save_tracking_rows(factory, competitor, route):
    now = factory.context.get_time()
    owner = {"competitor_id": competitor.id}
    await factory.save(Fix(**owner, **POSITION, recorded_at=now))
    await factory.save(FixArrival(**owner, earliest_recorded_at=now))
    await factory.save(
        LatestPosition(**owner, **POSITION, event_id=competitor.event_id, recorded_at=now)
    )
    await factory.save(
        Tracker(
            **owner,
            key_hash="hash",
            speed_unit=SpeedUnit.KNOTS,
            reporting_interval_s=60,
            issued_at=now,
        )
    )
    await factory.save(
        StageRun(
            **owner,
            stage_id=route.stage_id,
            route_id=route.id,
            route_revision=route.revision,
            window_start=now,
            window_end=now,
            fix_count=1,
            state={},
            phase=RunPhase.ON_STAGE,
            distance_km=1,
        )
    )


async def _save_results(factory, competitor, stage):
    """Return the penalty. The crew's user is the author, which fills those columns too."""
    now = factory.context.get_time()
    keys = {"competitor_id": competitor.id, "stage_id": stage.id}
    authored = keys | {"author_id": competitor.user_id}
    await factory.save(StartTime(**keys, start_at=now))
    await factory.save(
        StageTime(**authored, status=TimeStatus.FINISHED, time_ms=3_600_000, version=1)
    )
    await factory.save(
        TimingChange(**authored, kind=ChangeKind.TIME, is_imported=False, created_at=now)
    )
    return await factory.save(Penalty(**keys, duration_ms=1000, reason="Speed", created_at=now))


async def _save_registration(factory, competitor):
    registration = await factory.save(
        Registration(
            **PRIVATE_DETAILS | PROFILE_DETAILS,
            event_id=competitor.event_id,
            user_id=competitor.user_id,
            category_id=competitor.category_id,
            competitor_id=competitor.id,
            photo_media_id=competitor.photo_media_id,
            status=RegistrationStatus.APPROVED,
            name=CREW_NAME,
            nationality="MA",
            vehicle_make="Toyota",
            vehicle_model="Hilux",
        )
    )
    await factory.save(
        Payment(
            registration_id=registration.id,
            method=PaymentMethod.GATEWAY,
            status=PaymentStatus.SUCCEEDED,
            amount=Decimal(450),
            currency="USD",
            attempted_at=factory.context.get_time(),
        )
    )
    return registration


async def _save_alert(factory, competitor):
    now = factory.context.get_time()
    alert = await factory.save(
        SosAlert(
            **POSITION,
            event_id=competitor.event_id,
            competitor_id=competitor.id,
            client_id="first-alert",
            kind=SosKind.MEDICAL,
            status=SosStatus.OPEN,
            raised_at=now,
            received_at=now,
            position_recorded_at=now,
        )
    )
    await factory.save(PendingSosMail(alert_id=alert.id, user_id=competitor.user_id))
    return alert


async def _save_account_rows(factory, user):
    """Return the press request."""
    now = factory.context.get_time()
    await factory.save(SignInCode(email=user.email, code_hash="", expires_at=now, attempt_count=0))
    await factory.save(QueuedMail(user_id=user.id, subject="", text=CREW_NAME, queued_at=now))
    return await factory.save(
        PressRequest(
            user_id=user.id, status=PressStatus.PENDING, outlet="Blog", note="", requested_at=now
        )
    )


async def create_crew(factory, create_client, **event_fields):
    user = await factory.create_user(
        email=CREW_EMAIL, display_name=CREW_NAME, role=Role.PARTICIPANT
    )
    api = await create_client(user)
    photo_id = UUID((await upload_media(api))["id"])
    event = await factory.create_event(**event_fields)
    stage = await factory.create_stage(event)
    route = await create_route(factory.context, stage)
    competitor = await factory.create_competitor(
        event, user_id=user.id, name=CREW_NAME, photo_media_id=photo_id, **PROFILE_DETAILS
    )
    await _save_tracking_rows(factory, competitor, route)
    return Crew(
        user=user,
        api=api,
        event=event,
        stage=stage,
        route=route,
        competitor=competitor,
        registration=await _save_registration(factory, competitor),
        press_request=await _save_account_rows(factory, user),
        penalty=await _save_results(factory, competitor, stage),
        alert=await _save_alert(factory, competitor),
        photo_id=photo_id,
    )
