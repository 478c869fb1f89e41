import pytest

from dev.game_accounts import link_fake_account
from offangle.core.errors import NotFoundError
from offangle.provider.matches import MatchRound
from offangle.stats.match_cards import build_match_card
from offangle.stats.schemas import MatchShare
from tests.stats.support import build_match, build_player, build_stats
from tests.support import get_error


def get_match_ids(page):
    return [match["match_id"] for match in page["items"]]


async def test_pages_do_not_skip_matches_with_the_same_start(sync_matches, get_json):
    await sync_matches(*(build_match(match_id=match_id) for match_id in "abc"))

    first_page = await get_json("matches", limit=2)
    second_page = await get_json("matches", limit=2, cursor=first_page["next_cursor"])

    assert (get_match_ids(first_page), get_match_ids(second_page)) == (["c", "b"], ["a"])


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [
        ({}, ["match-0", "match-1"]),
        ({"queue": "custom"}, ["match-1"]),
        ({"act_id": "act-2"}, ["match-2"]),
        ({"act_id": "all", "queue": "competitive"}, ["match-0", "match-2"]),
        ({"act_id": "unknown"}, []),
    ],
)
async def test_list_filters_by_act_and_queue(sync_matches, get_json, parameters, expected_ids):
    await sync_matches(build_match(), build_match(queue="custom"), build_match(act_id="act-2"))

    assert get_match_ids(await get_json("matches", **parameters)) == expected_ids


@pytest.mark.parametrize("path", ["matches?cursor=x", "matches?queue=%00", "stats?act_id=%00", "matches/%00"])
async def test_invalid_parameter_is_refused(player, account, path):
    assert (await player.client.get(f"/game-accounts/{account.id}/{path}")).status_code == 422


async def test_scoreboard_is_ordered_by_acs_and_marks_the_player(sync_matches, get_json):
    await sync_matches(build_match(build_player(stats=build_stats(score=1000))))

    scoreboard = (await get_json("matches/match-0"))["scoreboard"]

    assert [(row["acs"], row["is_self"], row["is_own_team"]) for row in scoreboard] == [
        (200, False, False),
        (50, True, True),
    ]


async def test_rounds_are_seen_from_the_player_team(sync_matches, get_json):
    lost_attack = MatchRound(
        round_number=1, winning_team_id="Blue", end_type="defuse", half="first", attacking_team_id="Red"
    )
    await sync_matches(build_match(rounds=[lost_attack]))

    assert (await get_json("matches/match-0"))["rounds"] == [
        {"round_number": 1, "is_won": False, "end_type": "defuse", "half": "first", "side": "attack"}
    ]


async def test_duels_name_each_opponent(sync_matches, get_json):
    await sync_matches(build_match())

    assert (await get_json("matches/match-0"))["duels"] == [
        {"game_name": "eco frag", "agent_name": "Jett", "agent_role": "duelist", "kills": 4, "deaths": 1}
    ]


async def test_only_the_owner_opens_a_match(sync_matches, account, create_player):
    await sync_matches(build_match())

    response = await (await create_player()).client.get(f"/game-accounts/{account.id}/matches/match-0")

    assert get_error(response) == (404, "game_account_not_found")


async def test_unlinking_keeps_the_shared_match_of_another_user(sync_matches, get_json, context, create_player):
    await sync_matches(build_match())
    teammate = await create_player()
    teammate_account = await link_fake_account(context, teammate.user)

    await teammate.client.delete(f"/game-accounts/{teammate_account.id}")

    assert get_match_ids(await get_json("matches")) == ["match-0"]


async def test_card_names_no_player(sync_matches, session, player, account):
    await sync_matches(build_match())

    card = await build_match_card(
        session, user_id=player.user.id, share=MatchShare(account_id=account.id, match_id="match-0")
    )

    assert (card.kills, card.acs) == (10, 200)
    assert not any(text in card.model_dump_json() for text in ("Halcyon", "eco frag", "match-0", account.player_id))


async def test_card_of_another_user_match_is_refused(sync_matches, session, account, create_player):
    await sync_matches(build_match())
    other_player = await create_player()

    with pytest.raises(NotFoundError):
        await build_match_card(
            session, user_id=other_player.user.id, share=MatchShare(account_id=account.id, match_id="match-0")
        )
