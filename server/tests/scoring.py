"""An event that the timing, results, start list and championship tests score through the API."""

from dataclasses import dataclass

MINUTE_MS = 60_000


@dataclass
class ScoredEvent:
    """`stages` is keyed by stage number and `competitors` by race number."""

    api: object
    event: object
    category: object
    stages: dict
    competitors: dict

    def get_stage_path(self, stage_number=1):
        return f"/stages/{self.stages[stage_number].id}"

    async def put_time(self, race_number, stage_number=1, **body):
        path = f"{self.get_stage_path(stage_number)}/times/{self.competitors[race_number].id}"
        return await self.api.put(path, json=body)

    async def enter_times(self, results, stage_number=1):
        """`results` maps race numbers to minutes or to a status."""
        for race_number, result in results.items():
            body = {"status": result} if isinstance(result, str) else {"timeMs": result * MINUTE_MS}
            (await self.put_time(race_number, stage_number, **body)).raise_for_status()

    async def add_penalty(self, race_number, duration_ms, stage_number=1, **fields):
        competitor_id = str(self.competitors[race_number].id)
        body = {"competitorId": competitor_id, "durationMs": duration_ms, "reason": "Speeding"}
        path = f"{self.get_stage_path(stage_number)}/penalties"
        return await self.api.post(path, json=body | fields)

    async def set_stage_status(self, status, stage_number=1):
        path = f"{self.get_stage_path(stage_number)}/status"
        (await self.api.put(path, json={"status": status})).raise_for_status()

    async def import_file(self, content, stage_number=1, **params):
        path = f"{self.get_stage_path(stage_number)}/times/import"
        return await self.api.post(path, params=params, files={"file": ("t.csv", content.encode())})

    async def get_json(self, path, **params):
        return (await self.api.get(path, params=params)).raise_for_status().json()

    async def get_stage_rows(self, stage_number=1, **params):
        path = f"{self.get_stage_path(stage_number)}/results"
        return (await self.get_json(path, **params))["rows"]

    async def get_overall(self, **params):
        return await self.get_json(f"/events/{self.event.id}/results", **params)


async def create_scored_event(
    factory, api, *, race_numbers=(1, 2, 3), stage_numbers=(1, 2), **event_fields
):
    event = await factory.create_event(**event_fields)
    category = await factory.create_category(event, name="Cars")
    stages = {number: await factory.create_stage(event, number=number) for number in stage_numbers}
    competitors = {
        number: await factory.create_competitor(
            event, category, race_number=number, name=f"Driver {number}"
        )
        for number in race_numbers
    }
    return ScoredEvent(api, event, category, stages, competitors)


def select_fields(rows, *names):
    return [tuple(row[name] for name in names) for row in rows]
