from hypothesis import given
from hypothesis import strategies as st

from dustline.championship.points import RoundScore, normalize_name, rank_standings, score_round


def build_season(*ranks, points_table=(10, 8, 6, 4, 2)):
    return [score_round(rank, points_table) for rank in ranks]


def test_rank_beyond_the_points_table_scores_zero():
    assert score_round(3, [10, 8]) == RoundScore(3, 0)


def test_unclassified_competitor_scores_zero():
    assert score_round(None, [10, 8]) == RoundScore(None, 0)


def test_more_points_beat_more_wins():
    assert rank_standings([build_season(1, None), build_season(3, 3)]) == [(1, 1), (0, 2)]


def test_equal_points_are_split_by_wins():
    assert rank_standings([build_season(2, 2), build_season(3, 1)]) == [(1, 1), (0, 2)]


def test_equal_points_and_wins_are_split_by_second_places():
    assert rank_standings([build_season(1, 3, 3), build_season(1, 2, 4)]) == [(1, 1), (0, 2)]


def test_finish_outside_the_points_beats_no_finish():
    assert rank_standings([build_season(1, None), build_season(1, 9)]) == [(1, 1), (0, 2)]


@given(st.lists(st.integers(1, 8) | st.none(), max_size=6))
def test_same_ranks_in_another_order_share_a_position(ranks):
    standings = rank_standings([build_season(*ranks), build_season(*reversed(ranks))])

    assert [position for _, position in standings] == [1, 1]


def test_normalize_name_ignores_case_accents_and_punctuation():
    assert normalize_name(" INÉS  Carvallo-Ruiz") == normalize_name("Ines Carvallo Ruiz")


def test_normalize_name_keeps_names_in_other_scripts_distinct():
    assert normalize_name("カトウ") != normalize_name("ガトウ")
