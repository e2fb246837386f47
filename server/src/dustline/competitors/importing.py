"""Imports an entry list: all rows or none.

A row with an existing race number updates that competitor, and an empty cell changes nothing.
"""

from collections.abc import Sequence
from uuid import UUID, uuid4

from anyio import to_thread
from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.categories.service import MAX_CATEGORY_COUNT, list_categories
from dustline.competitors.entry_list import Entry, EntryCause, EntryList, parse_entry_list
from dustline.competitors.models import Competitor
from dustline.competitors.schemas import EntryAction, EntryChange, EntryImportReport
from dustline.competitors.service import MAX_COMPETITOR_COUNT, list_competitors
from dustline.core.errors import InvalidInputError
from dustline.events.editing import announce_change, check_capacity, lock_event
from dustline.events.models import Category
from dustline.spreadsheets.problems import Problem
from dustline.spreadsheets.schemas import ImportProblem

MAX_REPORTED_PROBLEM_COUNT = 100
NEW_CATEGORY_COLOURS = ("#c2410c", "#1d4ed8", "#7c3aed", "#0f766e", "#be185d", "#4d7c0f")


class ImportPlan:
    """What the entries would change. Building it modifies no stored row."""

    def __init__(
        self, event_id: UUID, categories: Sequence[Category], competitors: Sequence[Competitor]
    ) -> None:
        self.changes: list[EntryChange] = []
        self.problems: list[Problem] = []
        self.new_categories: list[Category] = []
        self.new_competitors: list[Competitor] = []
        self.updates: list[tuple[Competitor, dict[str, object]]] = []
        self._event_id = event_id
        self._categories = categories
        self._categories_by_name = {category.name.casefold(): category for category in categories}
        self._competitors_by_number = {c.race_number: c for c in competitors}

    def add_entry(self, entry: Entry) -> None:
        name = entry.fields["name"]
        existing = self._competitors_by_number.get(entry.race_number)
        # Renaming would attach another person's account and position fixes to this entry.
        if existing and existing.user_id and existing.name.casefold() != name.casefold():
            cause = EntryCause.REGISTERED_NUMBER
            self.problems.append(Problem(cause, entry.row_number, value=existing.name))
            return
        category = self._resolve_category(entry.category_name, existing)
        if category is None:
            self.problems.append(Problem(EntryCause.MISSING_CATEGORY, entry.row_number))
            return
        values: dict[str, object] = {**entry.fields, "category_id": category.id}
        if existing:
            changes = {key: new for key, new in values.items() if getattr(existing, key) != new}
            action = EntryAction.UPDATE if changes else EntryAction.KEEP
            self.updates.append((existing, changes))
        else:
            changes, action = {}, EntryAction.CREATE
            self.new_competitors.append(
                Competitor(event_id=self._event_id, race_number=entry.race_number, **values)
            )
        self.changes.append(
            EntryChange(
                row=entry.row_number,
                action=action,
                race_number=entry.race_number,
                name=name,
                previous_name=existing.name if existing and "name" in changes else None,
                changed_fields=[to_camel(key) for key in changes],
                category_name=category.name,
                category_colour=category.colour,
            )
        )

    def _resolve_category(self, name: str, existing: Competitor | None) -> Category | None:
        if name:
            return self._categories_by_name.get(name.casefold()) or self._add_category(name)
        if existing:
            return next(c for c in self._categories if c.id == existing.category_id)
        return self._categories[0] if len(self._categories) == 1 else None

    def _add_category(self, name: str) -> Category:
        known_categories = self._categories_by_name.values()
        used_colours = [category.colour for category in known_categories]
        category = Category(
            id=uuid4(),
            event_id=self._event_id,
            name=name,
            colour=min(NEW_CATEGORY_COLOURS, key=used_colours.count),
            sort_index=max((c.sort_index for c in known_categories), default=-1) + 1,
        )
        self._categories_by_name[name.casefold()] = category
        self.new_categories.append(category)
        return category


async def import_entry_list(
    session: AsyncSession, *, event_id: UUID, content: bytes, is_dry_run: bool
) -> EntryImportReport:
    entry_list = await to_thread.run_sync(parse_entry_list, content)
    plan = await _plan_import(session, event_id, entry_list)
    problems = sorted(entry_list.problems + plan.problems, key=lambda problem: problem.row or 0)
    report = EntryImportReport(
        changes=plan.changes,
        problems=[ImportProblem.model_validate(p) for p in problems[:MAX_REPORTED_PROBLEM_COUNT]],
        new_category_names=[category.name for category in plan.new_categories],
        ignored_headers=entry_list.ignored_headers,
    )
    if is_dry_run:
        return report
    if problems:
        raise InvalidInputError(
            "entry_list_invalid",
            f"problem_count={len(problems)}; the first is {problems[0]}",
            details=report.model_dump(mode="json", include={"problems"}),
        )
    await _apply_plan(session, event_id, plan)
    return report


async def _plan_import(session: AsyncSession, event_id: UUID, entry_list: EntryList) -> ImportPlan:
    await lock_event(session, event_id)
    categories = await list_categories(session, event_id=event_id)
    new_names = {entry.category_name.casefold() for entry in entry_list.entries} - {
        "", *(category.name.casefold() for category in categories)
    }  # fmt: skip
    await check_capacity(
        session, Category, event_id, max_count=MAX_CATEGORY_COUNT, added_count=len(new_names)
    )
    plan = ImportPlan(event_id, categories, await list_competitors(session, event_id=event_id))
    for entry in entry_list.entries:
        plan.add_entry(entry)
    added_count = len(plan.new_competitors)
    await check_capacity(
        session, Competitor, event_id, max_count=MAX_COMPETITOR_COUNT, added_count=added_count
    )
    return plan


async def _apply_plan(session: AsyncSession, event_id: UUID, plan: ImportPlan) -> None:
    session.add_all(plan.new_categories)
    await announce_change(session, event_id, "categories")
    session.add_all(plan.new_competitors)
    for competitor, values in plan.updates:
        for name, value in values.items():
            setattr(competitor, name, value)
    await announce_change(session, event_id, "competitors", affects_results=True)
