import pytest

from offangle.provider.accounts import ActRank
from offangle.provider.parsers.rank import parse_ranks


def build_rank(acts):
    return {"QueueSkills": {"competitive": {"SeasonalInfoBySeasonID": acts}}}


def test_peak_is_the_highest_tier_with_a_win():
    record = build_rank({"act-1": {"CompetitiveTier": 7, "WinsByTier": {"0": 2, "7": 5, "8": 1}}})

    assert parse_ranks(record) == [ActRank(act_id="act-1", current_tier=7, peak_tier=8)]


def test_peak_is_at_least_the_final_tier():
    assert parse_ranks(build_rank({"act-1": {"CompetitiveTier": 9, "WinsByTier": None}}))[0].peak_tier == 9


@pytest.mark.parametrize("record", [{"QueueSkills": None}, {"QueueSkills": {}}, build_rank(None)])
def test_player_without_competitive_matches_has_no_ranks(record):
    assert parse_ranks(record) == []
