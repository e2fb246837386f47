"""An event that is open for registration, and an applicant who enters it through the API."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from dustline.events.models import EventStatus, LogisticsOption

ENTRY_FIELDS = {
    "name": "Noor Rahimi",
    "birthDate": "1992-05-02",
    "nationality": "MA",
    "licenceNo": "MA-20417",
    "bloodType": "AB+",
    "emergencyName": "Samira Idrissi",
    "emergencyPhone": "+212612345678",
    "vehicleMake": "Toyota",
    "vehicleModel": "Hilux",
    "plate": "48213-A-6",
    "requestedNumber": 42,
}


@dataclass
class Applicant:
    user: object
    api: object
    event: object
    category: object
    catering: object

    def build_body(self, **fields):
        return ENTRY_FIELDS | {"categoryId": str(self.category.id)} | fields

    async def submit(self, **fields):
        path = f"/events/{self.event.id}/registrations"
        return await self.api.post(path, json=self.build_body(**fields))

    async def create_entry(self, **fields):
        """Submit an entry and return its path."""
        return f"/registrations/{(await self.submit(**fields)).raise_for_status().json()['id']}"

    async def create_paid_entry(self, **fields):
        path = await self.create_entry(**fields)
        (await self.api.post(f"{path}/pay")).raise_for_status()
        return path

    async def create_approved_entry(self, organizer_client):
        path = await self.create_paid_entry()
        (await organizer_client.post(f"{path}/approve")).raise_for_status()
        return path

    async def list_competitors(self):
        return (await self.api.get(f"/events/{self.event.id}/competitors")).json()

    async def get_entry(self, path):
        return (await self.api.get(path)).raise_for_status().json()


async def create_open_event(factory, **fields):
    """Return the event, which costs 450.00, with a category and an option that costs 80.10."""
    defaults = {
        "status": EventStatus.UPCOMING,
        "start_date": date(2027, 4, 17),
        "end_date": date(2027, 4, 19),
        "registration_open": True,
        "entry_fee": Decimal("450.00"),
    }
    event = await factory.create_event(**defaults | fields)
    catering = LogisticsOption(event_id=event.id, name="Catering", price=Decimal("80.10"))
    return event, await factory.create_category(event), await factory.save(catering)
