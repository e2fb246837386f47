from hypothesis import given
from hypothesis import strategies as st

from dustline.results.ranking import (
    PENDING_SCORE,
    ResultStatus,
    Score,
    accumulate_scores,
    compute_rank_changes,
    rank_scores,
)

DNF, DNS, DSQ = (Score(ResultStatus(status), None, 0) for status in ("dnf", "dns", "dsq"))


def finish_in(total_ms, penalty_ms=0):
    return Score(ResultStatus.FINISHED, total_ms, penalty_ms)


def sum_stages(*stages):
    return accumulate_scores([1, 2], stages)[-1]


score_tables = st.dictionaries(
    st.integers(1, 40),
    st.integers(1, 20).map(finish_in) | st.sampled_from([DNF, DNS, DSQ, PENDING_SCORE]),
)


def test_equal_totals_share_a_rank():
    rows = rank_scores({1: finish_in(38), 2: finish_in(40), 3: finish_in(40), 4: finish_in(42)})

    assert [row.rank for row in rows] == [1, 2, 2, 4]


def test_unranked_rows_are_ordered_pending_dnf_dns_dsq():
    rows = rank_scores({1: DSQ, 2: DNS, 3: DNF, 4: PENDING_SCORE, 5: finish_in(10)})

    assert [row.race_number for row in rows] == [5, 4, 3, 2, 1]


@given(score_tables, st.data())
def test_input_order_never_changes_the_ranking(scores, data):
    shuffled = dict(data.draw(st.permutations(list(scores.items()))))

    assert rank_scores(shuffled) == rank_scores(scores)


@given(score_tables)
def test_gaps_are_never_negative(scores):
    assert all(row.gap_ms >= 0 for row in rank_scores(scores) if row.rank is not None)


@given(score_tables)
def test_non_finishers_never_outrank_finishers(scores):
    has_finished = [row.score.status is ResultStatus.FINISHED for row in rank_scores(scores)]

    assert has_finished == sorted(has_finished, reverse=True)


@given(score_tables)
def test_rank_is_one_more_than_the_count_of_lower_totals(scores):
    rows = [row for row in rank_scores(scores) if row.rank is not None]

    for row in rows:
        assert row.rank == 1 + sum(other.score.total_ms < row.score.total_ms for other in rows)


def test_overall_sums_totals_and_penalties():
    assert sum_stages({1: finish_in(100, 5)}, {1: finish_in(200, 7)})[1] == finish_in(300, 12)


def test_overall_is_pending_while_a_required_time_is_missing():
    overall = sum_stages({1: finish_in(10), 2: finish_in(11)}, {1: finish_in(10)})

    assert overall[2] == PENDING_SCORE


def test_stage_run_only_by_other_competitors_unranks_nobody():
    overall = sum_stages({1: finish_in(10), 2: finish_in(11)}, {3: finish_in(10)})

    assert overall == {1: finish_in(10), 2: finish_in(11)}


def test_dns_entered_before_any_finish_unranks_only_that_competitor():
    overall = sum_stages({1: finish_in(10), 2: finish_in(11)}, {1: DNS})

    assert overall == {1: DNS, 2: finish_in(11)}


def test_competitor_with_no_time_is_not_ranked_with_a_zero_total():
    assert sum_stages({1: DNS})[2] == PENDING_SCORE


def test_restart_after_dnf_stays_unranked():
    assert sum_stages({1: DNF}, {1: finish_in(10)})[1] == DNF


def test_dns_after_dnf_stays_dnf():
    assert sum_stages({1: DNF}, {1: DNS})[1] == DNF


def test_dsq_replaces_an_earlier_dnf():
    assert sum_stages({1: DNF}, {1: DSQ})[1] == DSQ


def test_rank_changes_count_overtakes_and_retirements():
    previous = {1: finish_in(10), 2: finish_in(11), 3: finish_in(12)}
    current = rank_scores({1: DNF, 2: finish_in(25), 3: finish_in(22)})

    assert compute_rank_changes(current, previous) == {3: 2, 2: 0}


def test_rank_changes_ignore_competitors_still_on_the_stage():
    previous = {1: finish_in(10), 2: finish_in(11)}
    current = rank_scores({1: PENDING_SCORE, 2: finish_in(25)})

    assert compute_rank_changes(current, previous) == {2: 0}
