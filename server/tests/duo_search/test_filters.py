import pytest
from sqlalchemy import insert

from offangle.duo_search.party_rules import can_queue_together
from offangle.relationships.models import Block
from offangle.users.models import User
from tests.duo_search.support import get_handles, get_page, list_handles, list_remaining_pages
from tests.support import get_error


@pytest.mark.parametrize(
    ("columns", "params"),
    [
        ({"rank_tier": 12}, {"min_tier": 12, "max_tier": 14}),
        ({"rank_tier": 27}, {"min_tier": 27}),
        ({"rank_tier": 0}, {"max_tier": 0}),
        ({"main_agents": ["Sage", "KAY/O"]}, {"agent": "KAY/O"}),
        ({"playstyle": "igl"}, {"playstyle": "igl"}),
        ({"region": "KR"}, {"region": "KR"}),
        ({"languages": ["en", "ko"]}, {"language": "ko"}),
    ],
)
async def test_filter_keeps_only_matching_players(player, create_player, columns, params):
    await create_player(handle="match", **columns)
    await create_player(handle="other", rank_tier=15)

    assert await list_handles(player, **params) == ["match"]


async def test_filters_combine(player, create_player):
    await create_player(handle="both", region="NA", playstyle="igl")
    await create_player(handle="region_only", region="NA")
    await create_player(handle="playstyle_only", playstyle="igl")

    assert await list_handles(player, region="NA", playstyle="igl") == ["both"]


@pytest.mark.parametrize(
    ("tier", "expected_tiers"),
    [
        (0, [0, *range(3, 15)]),
        (3, [0, *range(3, 12)]),
        (9, [0, *range(3, 15)]),
        (14, [0, *range(9, 18)]),
        (15, list(range(12, 19))),
        (18, list(range(15, 22))),
        (27, [24, 25, 26, 27]),
    ],
)
def test_party_rules_allow_these_teammates(tier, expected_tiers):
    assert [other for other in [0, *range(3, 28)] if can_queue_together(tier, other)] == expected_tiers


async def test_can_queue_with_me_uses_the_callers_tier(create_player):
    viewer = await create_player(rank_tier=13)
    for tier in [0, 8, 9, 17, 18]:
        await create_player(handle=f"tier_{tier}", rank_tier=tier)

    assert sorted(await list_handles(viewer, can_queue_with_me=True)) == ["tier_0", "tier_17", "tier_9"]


async def test_can_queue_with_me_outside_the_rank_range_matches_nobody(player, create_player):
    await create_player(rank_tier=27)

    assert await list_handles(player, can_queue_with_me=True, min_tier=24) == []


@pytest.mark.parametrize("params", [{}, {"handle": "rival"}])
async def test_block_hides_both_players_from_each_other(create_player, session, params):
    blocker, blocked = await create_player(handle="rival_a"), await create_player(handle="rival_b")
    session.add(Block(blocker_id=blocker.user.id, blocked_id=blocked.user.id))
    await session.commit()

    assert (await list_handles(blocker, **params), await list_handles(blocked, **params)) == ([], [])


@pytest.mark.parametrize("params", [{}, {"handle": "cheater"}])
async def test_banned_player_is_left_out(player, create_player, params):
    await create_player(handle="cheater", is_banned=True)

    assert await list_handles(player, **params) == []


async def test_user_without_profile_is_left_out(player, session):
    session.add(User(email="new@example.com"))
    await session.commit()

    assert await list_handles(player) == []


async def test_unlisted_player_is_found_only_by_whole_handle(player, create_player):
    unlisted = await create_player(handle="Camshy")

    await unlisted.client.put("/me/duo-listing", json={"is_listed": False})

    assert await list_handles(player) == []
    assert await list_handles(player, handle="cam") == []
    assert await list_handles(player, handle="camshy") == ["Camshy"]


@pytest.mark.parametrize(
    ("text", "expected_handles"),
    [(" @AIM", ["aim", "aim_lab7", "AimLock"]), ("aim_", ["aim_lab7"]), ("%", []), ("에임", [])],
)
async def test_search_matches_a_literal_prefix_in_any_case(player, create_player, text, expected_handles):
    for handle in ["AimLock", "aim_lab7", "aim", "no_aim"]:
        await create_player(handle=handle)

    first_page = await get_page(player, handle=text, limit=1)
    other_pages = await list_remaining_pages(player, first_page, handle=text, limit=1)

    assert get_handles(first_page, *other_pages) == expected_handles


@pytest.mark.parametrize(
    "params", [{"min_tier": 9, "max_tier": 8}, {"max_tier": 28}, {"agent": "Nobody"}, {"handle": "\x00"}, {"limit": 51}]
)
async def test_invalid_query_is_refused(player, params):
    assert get_error(await player.client.get("/players", params=params)) == (422, "invalid_request")


@pytest.mark.parametrize(("player_count", "has_more"), [(200, False), (201, True)])
async def test_count_stops_at_200(player, session, player_count, has_more):
    profile = {"country": "US", "region": "NA", "playstyle": "chill"}
    rows = [{"email": f"{index}@example.com", "handle": f"user{index}", **profile} for index in range(player_count)]
    await session.execute(insert(User), rows)
    await session.commit()

    assert (await player.client.get("/players/count")).json() == {"count": 200, "has_more": has_more}


async def test_count_applies_the_filters(player, create_player):
    await create_player(region="NA")
    await create_player(region="NA", is_listed_in_duo_search=False)
    await create_player(region="EU")

    assert (await player.client.get("/players/count?region=NA")).json() == {"count": 1, "has_more": False}
