"""One competitor's results on every stage, within their category. Pure and CPU-bound."""

from uuid import UUID

from dustline.results.ranking import PENDING_SCORE, Score, accumulate_scores, rank_scores
from dustline.results.schemas import CompetitorResults, CompetitorScore, CompetitorStageResult
from dustline.results.snapshot import EventSnapshot
from dustline.results.tables import count_score_digits, list_counted_stages, select_scores


def build_competitor_results(
    snapshot: EventSnapshot, *, race_number: int, category_id: UUID
) -> CompetitorResults:
    race_numbers = snapshot.list_race_numbers(category_id)
    stages = list_counted_stages(snapshot, race_numbers)
    history = accumulate_scores(race_numbers, [stage.scores for stage in stages])
    stage_scores = {stage.id: select_scores(stage, race_numbers) for stage in stages}
    overall_scores = {
        stage.id: _find_score(scores, race_number)
        for stage, scores in zip(stages, history, strict=True)
        if race_number in stage.scores
    }
    return CompetitorResults(
        overall=next(reversed(overall_scores.values()), _find_score({}, race_number)),
        fraction_digits=count_score_digits(s for t in stage_scores.values() for s in t.values()),
        stages=[
            CompetitorStageResult(
                **dict(_find_score(stage_scores.get(stage.id, {}), race_number)),
                stage_id=stage.id,
                number=stage.number,
                name=stage.name,
                stage_status=stage.status,
                overall_rank=overall_scores[stage.id].rank if stage.id in overall_scores else None,
            )
            for stage in snapshot.stages
        ],
    )


def _find_score(scores: dict[int, Score], race_number: int) -> CompetitorScore:
    rows = rank_scores({race_number: PENDING_SCORE} | scores)
    row = next(row for row in rows if row.race_number == race_number)
    return CompetitorScore(**row.score._asdict(), rank=row.rank, gap_ms=row.gap_ms)
