"""A signed-in competitor who numbers their fixes, so that a test can count the lost ones."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select

from dustline.tracking.models import Fix
from tests.tracking.fixes import build_fix


@dataclass
class Crew:
    context: object
    user: object
    competitor: object
    access_token: str
    start_time: datetime

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}

    def build_batch(self, indexes):
        """The payload of the socket event `fix`, which the HTTP route accepts too."""
        times = (self.start_time + timedelta(seconds=index) for index in indexes)
        fixes = [build_fix(recordedAt=recorded_at.isoformat()) for recorded_at in times]
        return {"eventId": str(self.competitor.event_id), "fixes": fixes}

    async def post_fixes(self, client, indexes):
        path = f"/events/{self.competitor.event_id}/fixes"
        return await client.post(path, json=self.build_batch(indexes), headers=self.headers)

    async def report_sos(self, client):
        path = f"/events/{self.competitor.event_id}/sos/first-sos"
        return await client.put(path, json={"kind": "medical"}, headers=self.headers)

    async def list_stored_indexes(self):
        query = select(Fix.recorded_at).filter_by(competitor_id=self.competitor.id)
        async with self.context.open_transaction() as session:
            times = await session.scalars(query.order_by(Fix.recorded_at))
            return [(time - self.start_time) // timedelta(seconds=1) for time in times]


async def create_crew(factory, event):
    user = await factory.create_user()
    competitor = await factory.create_competitor(event, user_id=user.id)
    access_token = (await factory.sign_in(user)).access_token
    start_time = factory.context.get_time().replace(microsecond=0) - timedelta(hours=12)
    return Crew(factory.context, user, competitor, access_token, start_time)
