import json
from datetime import timedelta

import pytest
from httpx import URL

from dev.provider.fake import FakeGameProvider
from dev.provider.router import render_panel, router
from offangle.provider.accounts import ActRank, PlayerCredentials
from offangle.provider.errors import (
    ConsentRejectedError,
    ProviderTimeoutError,
    StoreUnsupportedError,
    TokenRejectedError,
)
from tests.provider.records import build_match, build_player

CONSENT = {"code_verifier": "verifier", "redirect_uri": "offangle://link"}


@pytest.fixture
def provider(app, context, clock, tmp_path):
    app.include_router(router)
    context.services.game_provider = FakeGameProvider(context.redis, clock, recordings_directory=tmp_path)
    return context.services.game_provider


def get_credentials(result):
    return PlayerCredentials(player_id=result.identity.player_id, shard="eu", access_token=result.tokens.access_token)


async def create_credentials(provider, **options):
    return get_credentials(await provider.issue_tokens(provider.create_account(**options)))


async def submit_consent(provider, client, login_hint=None, **form):
    url = await provider.start_consent(state="state-1", login_hint=login_hint, **CONSENT)
    assert (await client.get(url)).status_code == 200
    return URL((await client.post(url, data=form)).headers["Location"]).params


async def complete_consent(provider, client, **form):
    parameters = await submit_consent(provider, client, decision="allow", **form)
    return await provider.complete_consent(code=parameters["code"], **CONSENT)


async def list_match_details(provider, credentials):
    return [
        await provider.get_match_detail(credentials, entry.match_id)
        for entry in await provider.list_matches(credentials)
    ]


async def test_deny_redirects_with_an_error_and_the_state(provider, client):
    assert dict(await submit_consent(provider, client, decision="deny")) == {
        "error": "access_denied",
        "state": "state-1",
    }


async def test_each_consent_yields_a_distinct_account(provider, client):
    first, second = await complete_consent(provider, client), await complete_consent(provider, client)

    assert first.identity.player_id != second.identity.player_id


async def test_login_hint_returns_to_the_same_account(provider, client):
    first = await complete_consent(provider, client)

    second = await complete_consent(provider, client, login_hint=first.identity.player_id, account="linked")

    assert second.identity == first.identity


async def test_code_needs_its_verifier(provider, client):
    parameters = await submit_consent(provider, client, decision="allow")

    with pytest.raises(ConsentRejectedError):
        await provider.complete_consent(code=parameters["code"], code_verifier="other", redirect_uri="offangle://link")


async def test_refresh_token_works_once(provider):
    tokens = (await provider.issue_tokens(provider.create_account())).tokens
    await provider.refresh_access_token(tokens.refresh_token)

    with pytest.raises(TokenRejectedError):
        await provider.refresh_access_token(tokens.refresh_token)


async def test_sample_has_one_match_of_twenty_kills_no_deaths_and_five_assists(provider):
    credentials = await create_credentials(provider)

    [match] = await list_match_details(provider, credentials)

    stats = match.get_player(credentials.player_id).stats
    assert (stats.kills, stats.deaths, stats.assists, len(match.players), len(match.rounds)) == (20, 0, 5, 10, 20)


async def test_sample_store_has_four_offers_and_no_night_market(provider):
    storefront = await provider.get_store(await create_credentials(provider))

    assert [offer.price.amount for offer in storefront.daily.offers] == [2175, 1775, 1275, 875]
    assert storefront.night_market is None


async def test_season_is_diamond_2_with_a_peak_of_ascendant_1(provider):
    ranks = await provider.get_rank(await create_credentials(provider, kind="season"))

    assert ranks[0] == ActRank(act_id="act-3", current_tier=19, peak_tier=21)


async def test_season_spans_three_acts_and_five_queues(provider):
    matches = await list_match_details(provider, await create_credentials(provider, kind="season"))

    assert {match.act_id for match in matches} == {"act-1", "act-2", "act-3"}
    assert {match.queue for match in matches} == {"competitive", "unrated", "swiftplay", "deathmatch", "hurm"}


@pytest.mark.parametrize("match_count", [0, 3, 1000])
async def test_account_has_the_requested_tier_and_match_count(provider, match_count):
    credentials = await create_credentials(provider, kind="season", tier=10, match_count=match_count)

    assert (await provider.get_rank(credentials))[0].current_tier == 10
    assert len(await provider.list_matches(credentials)) == match_count


async def test_recording_is_played_as_the_chosen_player(provider, client, tmp_path):
    (tmp_path / "matches").mkdir()
    record = build_match(players=[build_player("red1"), build_player("blue1", kills=7)])
    (tmp_path / "matches" / "match.json").write_text(json.dumps(record))

    result = await complete_consent(provider, client, account="recording", recorded_player="match.json/blue1")

    [match] = await list_match_details(provider, get_credentials(result))
    assert (result.identity.game_name, match.get_player(result.identity.player_id).stats.kills) == ("Blue1", 7)


@pytest.mark.parametrize(
    ("name", "error"),
    [
        ("token_rejected", TokenRejectedError),
        ("timeout", ProviderTimeoutError),
        ("store_unavailable", StoreUnsupportedError),
    ],
)
async def test_failure_switch_applies_to_all_accounts(provider, client, name, error):
    credentials = await create_credentials(provider)

    await client.put(f"/dev/provider/switches/{name}", json={"is_enabled": True})

    with pytest.raises(error):
        await provider.get_store(credentials)


async def test_switch_of_one_account_leaves_the_others(provider, client):
    chosen, other = await create_credentials(provider), await create_credentials(provider)

    await client.put("/dev/provider/switches/night_market", json={"is_enabled": True, "player_id": chosen.player_id})

    assert len((await provider.get_store(chosen)).night_market.offers) == 6
    assert (await provider.get_store(other)).night_market is None


async def test_consent_clears_the_401_switch_for_its_account(provider, client):
    await provider.switches.set_enabled("token_rejected", True)

    credentials = get_credentials(await complete_consent(provider, client))

    assert len(await provider.list_matches(credentials)) == 1


async def test_store_reset_offers_the_requested_item_with_a_new_expiry(provider, client):
    credentials = await create_credentials(provider)
    before = (await provider.get_store(credentials)).daily

    await client.post("/dev/provider/store-resets", json={"item_id": "knife_glacier"})

    after = (await provider.get_store(credentials)).daily
    assert (after.offers[0].item.id, after.expires_at - before.expires_at) == ("knife_glacier", timedelta(minutes=1))


async def test_played_match_is_the_newest(provider, client, clock):
    credentials = await create_credentials(provider)

    await client.post("/dev/provider/played-matches", json={"player_id": credentials.player_id})

    matches = await list_match_details(provider, credentials)
    assert [match.started_at for match in matches] == [clock.now, clock.now - timedelta(hours=2)]


async def test_every_catalog_image_is_served(provider, client):
    catalog, content = await provider.get_item_catalog(), await provider.get_content()

    urls = {entry.image_url for entry in [*catalog.items, *catalog.bundles, *content.maps]} - {None}

    assert {(await client.get(url)).status_code for url in urls} == {200}


async def test_panel_shows_an_enabled_switch(provider, context):
    await provider.switches.set_enabled("timeout", True)

    assert 'name="timeout" checked' in await render_panel(context)
