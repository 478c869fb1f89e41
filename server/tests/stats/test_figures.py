from dev.game_accounts import link_fake_account
from offangle.provider.accounts import ActRank
from offangle.provider.matches import SideStats
from tests.stats.support import build_match, build_player, build_stats
from tests.support import get_error, record_statements


def build_match_with_stats(queue="competitive", act_id="act-3", **stats):
    return build_match(build_player(stats=build_stats(**stats)), queue=queue, act_id=act_id)


def build_deathmatch():
    stats = build_stats(kills=40, deaths=20, score=12_000, rounds_played=0, headshots=0, bodyshots=0)
    own_player = build_player(result="placement", placement=1, tier=0, stats=stats)
    return build_match(own_player, queue="deathmatch", is_round_based=False)


async def test_kda_with_zero_deaths_divides_by_one(sync_matches, get_json):
    await sync_matches(build_match_with_stats(kills=20, deaths=0, assists=5))

    assert (await get_json("stats"))["figures"]["kda"] == 25


async def test_figures_sum_before_dividing(sync_matches, get_json):
    await sync_matches(
        build_match_with_stats(kills=25, deaths=5, score=6000, kast_rounds=18, first_bloods=4),
        build_match(
            build_player(result="loss", stats=build_stats(deaths=15, score=0, rounds_played=10, bodyshots=50)),
        ),
    )

    assert (await get_json("stats"))["figures"] == {
        "kda": 1.75,
        "headshot_percent": 20,
        "acs": 200,
        "win_percent": 50,
        "adr": 200,
        "kast_percent": 60,
        "first_bloods_per_match": 2,
    }


async def test_default_figures_are_competitive(sync_matches, get_json):
    await sync_matches(build_match_with_stats("unrated", kills=50), build_match_with_stats(kills=20))

    stats = await get_json("stats")

    assert (stats["figures_queue"], stats["figures"]["kda"]) == ("competitive", 2)


async def test_default_figures_without_competitive_omit_custom_and_respawn_matches(sync_matches, get_json):
    await sync_matches(
        build_match_with_stats("unrated", kills=20),
        build_match_with_stats("swiftplay", kills=40),
        build_match_with_stats("custom", kills=99),
        build_deathmatch(),
    )

    stats = await get_json("stats")

    assert (stats["figures_queue"], stats["match_count"], stats["figures"]["kda"]) == ("standard", 2, 3)


async def test_incomplete_match_is_listed_but_not_counted(sync_matches, get_json):
    aborted = build_match(build_player(result="incomplete", stats=build_stats(kills=99)), is_completed=False)
    await sync_matches(aborted, build_match_with_stats("unrated"))

    stats = await get_json("stats")

    assert (stats["figures"]["kda"], len(stats["acs_trend"])) == (1, 1)
    assert [match["result"] for match in (await get_json("matches"))["items"]] == ["incomplete", "win"]


async def test_deathmatch_has_only_a_kda(sync_matches, get_json):
    await sync_matches(build_deathmatch())

    figures = (await get_json("stats", queue="deathmatch"))["figures"]

    assert {name: value for name, value in figures.items() if value is not None} == {"kda": 2}


async def test_change_compares_with_the_previous_act(sync_matches, get_json):
    await sync_matches(
        build_match_with_stats(kills=15, score=3000),
        build_match_with_stats(act_id="act-2", kills=10, score=4000),
        build_match_with_stats(act_id="act-1", kills=90),
    )

    changes = (await get_json("stats"))["changes"]

    assert (changes["kda"], changes["acs"]) == (0.5, -50)


async def test_all_acts_sums_every_act_and_has_no_change(sync_matches, get_json):
    await sync_matches(build_match_with_stats(kills=30), build_match_with_stats(act_id="act-2", kills=10))

    stats = await get_json("stats", act_id="all")

    assert (stats["figures"]["kda"], stats["changes"]["kda"]) == (2, None)


async def test_match_without_an_act_does_not_become_the_default_act(sync_matches, get_json):
    await sync_matches(build_match(queue="custom", act_id=""), build_match())

    assert [act["name"] for act in (await get_json("stats"))["acts"]] == ["Act 3"]


async def test_trend_holds_the_newest_12_matches_oldest_first(sync_matches, get_json):
    await sync_matches(*(build_match_with_stats(score=20 * index) for index in range(15)))

    assert [point["acs"] for point in (await get_json("stats"))["acs_trend"]] == [11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0]


async def test_breakdown_keeps_a_row_for_an_unknown_agent(sync_matches, get_json):
    unknown_agent = build_player(agent_id="new", agent_name=None, agent_role=None, result="loss")
    await sync_matches(build_match(), build_match(), build_match(unknown_agent))

    agents = (await get_json("stats"))["agents"]

    assert [(row["name"], row["match_count"], row["figures"]["win_percent"]) for row in agents] == [
        ("Jett", 2, 100),
        (None, 1, 0),
    ]


async def test_breakdown_groups_by_map(sync_matches, get_json):
    await sync_matches(build_match(), *[build_match(map_id="bind", map_name="Bind")] * 2)

    assert [(row["name"], row["match_count"]) for row in (await get_json("stats"))["maps"]] == [
        ("Bind", 2),
        ("Ascent", 1),
    ]


async def test_sides_sum_over_matches(sync_matches, get_json):
    await sync_matches(
        *[build_match_with_stats(attack=SideStats(rounds_played=12, rounds_won=7, kills=9, deaths=5))] * 2
    )

    assert (await get_json("stats"))["sides"] == [
        {"side": "attack", "rounds_played": 24, "rounds_won": 14, "kills": 18, "deaths": 10}
    ]


async def test_rank_comes_from_the_newest_competitive_match_without_a_rank_endpoint(sync_matches, get_json):
    await sync_matches(build_deathmatch(), *(build_match(build_player(tier=tier)) for tier in (14, 16, 12)))

    stats = await get_json("stats")

    assert stats["rank"] == {"tier": 14, "peak_tier": 16, "is_current": True}
    assert [point["tier"] for point in stats["rank_history"]] == [12, 16, 14]


async def test_reported_rank_overrides_the_match_tier(sync_matches, get_json, provider):
    provider.ranks = [ActRank(act_id="act-3", current_tier=15, peak_tier=17)]

    await sync_matches(build_match())

    assert (await get_json("stats"))["rank"] == {"tier": 15, "peak_tier": 17, "is_current": True}


async def test_past_act_shows_its_final_rank(sync_matches, get_json):
    await sync_matches(build_match(), build_match(build_player(tier=9), act_id="act-2"))

    assert (await get_json("stats", act_id="act-2"))["rank"] == {"tier": 9, "peak_tier": 9, "is_current": False}


async def test_statement_count_does_not_depend_on_the_match_count(sync_matches, get_json, context):
    await sync_matches(build_match())
    with record_statements(context) as one_match_statements:
        await get_json("stats")
    await sync_matches(*[build_match()] * 30)

    with record_statements(context) as statements:
        await get_json("stats")

    assert len(statements) == len(one_match_statements)


async def test_public_stats_hold_the_rank_and_key_figures_only(sync_matches, player, create_player):
    await sync_matches(build_match(), build_match(build_player(tier=18), act_id="act-2"))

    response = await (await create_player()).client.get(f"/users/{player.id}/stats")

    assert response.json() == {
        "is_linked": True,
        "tier": 13,
        "peak_tier": 18,
        "kda": 1,
        "headshot_percent": 25,
        "acs": 200,
    }


async def test_public_stats_report_a_player_without_an_account(player):
    assert (await player.client.get(f"/users/{player.id}/stats")).json()["is_linked"] is False


async def test_stats_of_another_user_are_not_found(context, player, create_player):
    account = await link_fake_account(context, (await create_player()).user)

    response = await player.client.get(f"/game-accounts/{account.id}/stats")

    assert get_error(response) == (404, "game_account_not_found")
