from dustline.splits.ranking import rank_by_progress


def test_a_faster_late_starter_ranks_behind_vehicles_at_a_later_split():
    ranks = rank_by_progress({1: {0: 100, 1: 200}, 2: {0: 90}, 3: {0: 95, 1: 205}})

    assert [rank.race_number for rank in ranks] == [1, 3, 2]


def test_a_gap_is_to_the_best_time_at_the_same_split():
    ranks = rank_by_progress({1: {0: 100, 1: 200}, 2: {0: 95, 1: 205}, 3: {0: 110}})

    assert [rank.gap_ms for rank in ranks] == [0, 5, 15]


def test_equal_times_share_a_rank_only_at_the_same_split():
    ranks = rank_by_progress({1: {1: 200}, 2: {1: 200}, 3: {0: 200}})

    assert [rank.rank for rank in ranks] == [1, 1, 3]


def test_a_vehicle_before_the_first_split_has_no_rank():
    assert rank_by_progress({1: {}}) == []
