"""Stores rows with valid defaults, so that a test states only what it is about."""

from datetime import date, timedelta
from itertools import count

from dustline.auth.models import User
from dustline.auth.service import start_session
from dustline.competitors.models import Competitor
from dustline.events.models import Category, Event, EventStatus
from dustline.registrations.models import Registration, RegistrationStatus
from dustline.stages.models import Stage


class Factory:
    def __init__(self, context):
        self.context = context
        self._sequence = count(1)

    async def save(self, row):
        async with self.context.open_transaction() as session:
            session.add(row)
        return row

    async def create_user(self, **fields):
        defaults = {"email": f"user{next(self._sequence)}@example.com"}
        return await self.save(User(**defaults | fields))

    async def sign_in(self, user):
        async with self.context.open_transaction() as session:
            return await start_session(self.context, session, user=user)

    async def create_headers(self, user):
        return {"Authorization": f"Bearer {(await self.sign_in(user)).access_token}"}

    async def create_event(self, **fields):
        """A live event by default."""
        defaults = {
            "name": "Test Rally",
            "start_date": date(2027, 3, 9),
            "end_date": date(2027, 3, 13),
            "status": EventStatus.LIVE,
        }
        if fields.get("status", EventStatus.LIVE) in {EventStatus.LIVE, EventStatus.FINISHED}:
            defaults["live_at"] = self.context.get_time() - timedelta(days=1)
        return await self.save(Event(**defaults | fields))

    async def create_category(self, event, **fields):
        defaults = {"name": f"Category {next(self._sequence)}", "colour": "#c2410c"}
        return await self.save(Category(event_id=event.id, **defaults | fields))

    async def create_stage(self, event, **fields):
        defaults = {"number": next(self._sequence), "name": "Dunes", "date": event.start_date}
        return await self.save(Stage(event_id=event.id, **defaults | fields))

    async def create_competitor(self, event, category=None, **fields):
        category = category or await self.create_category(event)
        number = 1000 + next(self._sequence)
        defaults = {"race_number": number, "name": f"Driver {number}", "nationality": "CL"}
        return await self.save(
            Competitor(event_id=event.id, category_id=category.id, **defaults | fields)
        )

    async def create_registration(self, category, **fields):
        """A submitted registration, by a new user unless `user_id` is given."""
        defaults = {
            "user_id": fields.get("user_id") or (await self.create_user()).id,
            "status": RegistrationStatus.SUBMITTED,
            "name": "Jonas Weiss",
            "birth_date": date(1990, 5, 2),
            "nationality": "DE",
            "licence_no": "DE-1",
            "blood_type": "AB-",
            "emergency_name": "Anna Weiss",
            "emergency_phone": "+4915112345678",
            "vehicle_make": "KTM",
            "vehicle_model": "450 Rally",
            "plate": "M-JW 31",
        }
        return await self.save(
            Registration(event_id=category.event_id, category_id=category.id, **defaults | fields)
        )
