"""A live event with one of everything, and a user who may do everything with it."""

import json
from urllib.parse import quote

from dustline.auth.models import Role
from dustline.features import JOBS
from tests.fuzzing.operations import OPERATIONS
from tests.fuzzing.valid_bodies import VALID_BODIES
from tests.media_files import encode_image, upload_media
from tests.routes.builders import STRAIGHT_TRK, build_gpx, build_wpt

GPX_OPERATIONS = {"preview_route", "replace_route"}
TABLE_CONTENT = b"No,Name,Category,Time\n1,Ines Roca,Cars,1:02:03\n"
FIXED_VALUES = {
    "clientId": "first-sos",
    "fileName": "image.jpg",
    "format": "csv",
    "fromS": 0,
    "raceNumber": 1,
    "spanS": 60,
    "x": 0,
    "y": 0,
    "z": 0,
}
# In the order in which they are sent, each with the name under which its id is used.
SEEDING_OPERATIONS = {
    "create_logistics_option": "optionId",
    "create_news_item": "newsId",
    "create_photo": "photoId",
    "create_schedule_item": "itemId",
    "create_stream": "streamId",
    "create_registration": "registrationId",
    "request_press_access": "requestId",
    "replace_route": "routeId",
    "request_pack": "packId",
    "save_stage_time": None,
    "create_penalty": None,
    "save_points_table": None,
    "generate_start_list": None,
    "issue_tracker_key": None,
    "upload_fixes": None,
    "report_sos": None,
}


class SampleEvent:
    """`values` holds a real value for each parameter and id field, by its name."""

    def __init__(self, context, client, values):
        self.context = context
        self.client = client
        self.values = values

    def build_valid_body(self, operation):
        values = self.values
        if operation.name in GPX_OPERATIONS:
            values = values | {"mediaId": values["gpxMediaId"]}
        body = VALID_BODIES.get(operation.name, {})
        return {name: values[name] if value is None else value for name, value in body.items()}

    async def send_request(self, operation, *, parameters=None, **overrides):
        """Send a valid request, but for `parameters` and for `body` or `file` in `overrides`."""
        required_names = [each["name"] for each in operation.parameters if each["required"]]
        values = {name: self.values[name] for name in required_names} | (parameters or {})
        path = operation.path.format_map(
            {name: quote(str(value), safe="", errors="replace") for name, value in values.items()}
        )
        query = {
            name: value for name, value in values.items() if f"{{{name}}}" not in operation.path
        }
        options = {}
        if operation.is_upload:
            valid_file = encode_image() if operation.name == "upload_media" else TABLE_CONTENT
            options["files"] = {"file": overrides.get("file", valid_file)}
        elif operation.body_schema:
            # Unlike httpx, `json.dumps` can write NaN and lone surrogates.
            options["content"] = json.dumps(overrides.get("body", self.build_valid_body(operation)))
            options["headers"] = {"Content-Type": "application/json"}
        return await self.client.request(operation.method, path, params=query, **options)

    async def run_jobs(self):
        await self.context.job_queue.run_pending_jobs(self.context)
        for job in JOBS:
            # This one reads Celery's table, which only a real broker creates.
            if job.interval and job.name != "delete_consumed_messages":
                await job.run(self.context)

    async def get_first_id(self, operation_name):
        return (await self.send_request(OPERATIONS[operation_name])).json()[0]["id"]


async def create_sample_event(factory, client):
    user = await factory.create_user(role=Role.ORGANIZER)
    tokens = await factory.sign_in(user)
    client.headers["Authorization"] = f"Bearer {tokens.access_token}"
    series = (await client.post("/series", json={"name": "Sample Cup"})).json()
    event = await factory.create_event(series_id=series["id"], registration_open=True, entry_fee=90)
    category = await factory.create_category(event, name="Cars")
    stage = await factory.create_stage(event, number=1, date=factory.context.get_time().date())
    competitor = await factory.create_competitor(event, category, race_number=1, name="Ines Roca")
    await factory.create_competitor(event, category, race_number=2)
    image = await upload_media(client)
    gpx = await upload_media(client, build_gpx(build_wpt("Gate", 2000), STRAIGHT_TRK))
    ids = {
        "seriesId": series["id"],
        "eventId": event.id,
        "categoryId": category.id,
        "competitorId": competitor.id,
        "gpxMediaId": gpx["id"],
        "refreshToken": (await factory.sign_in(user)).refresh_token,
        **dict.fromkeys(["stageId", "throughStageId"], stage.id),
        **dict.fromkeys(["mediaId", "coverMediaId", "photoMediaId", "posterMediaId"], image["id"]),
    }
    values = FIXED_VALUES | {name: str(value) for name, value in ids.items()}
    sample = SampleEvent(factory.context, client, values)
    for operation_name, id_name in SEEDING_OPERATIONS.items():
        if operation_name == "upload_fixes":
            # Only now, because a user who already competes can neither register nor be press.
            competitor.user_id, user.press_approved = user.id, True
            await factory.save(competitor)
            await factory.save(user)
        response = await sample.send_request(OPERATIONS[operation_name])
        assert response.is_success, (operation_name, response.text)
        if id_name:
            values[id_name] = response.json()["id"]
        if operation_name == "issue_tracker_key":
            values["trackerKey"] = response.json()["key"]
    values["penaltyId"] = await sample.get_first_id("list_penalties")
    values["alertId"] = (await client.get("/sos")).json()[0]["id"]
    await sample.run_jobs()
    return sample
