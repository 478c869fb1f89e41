"""The application with `HttpGameProvider` against the provider mock: failures lose nothing and rarely expire a link."""

from datetime import datetime, timedelta

import pytest
from fastapi import Response

from tests.provider.mock_server import NO_RESPONSE, open_consent_page
from tests.provider.records import START_MILLIS, build_match, build_offer, build_player, build_storefront
from tests.support import get_error

NEW_MATCH = build_match(matchId="match-2", gameStartMillis=START_MILLIS + 1)


class LinkedAccount:
    def __init__(self, client, account_id, run_jobs):
        self._client = client
        self._path = f"/game-accounts/{account_id}"
        self.run_jobs = run_jobs

    async def get_json(self, path):
        return (await self._client.get(f"{self._path}/{path}")).raise_for_status().json()

    async def sync(self):
        (await self._client.post(f"{self._path}/sync")).raise_for_status()
        await self.run_jobs()

    async def refresh_store(self):
        """Return the store after a manual refresh. The in-process client waits for the background fetch."""
        (await self._client.post(f"{self._path}/store/refreshes")).raise_for_status()
        return await self.get_json("store")

    async def get_state(self):
        """Return the token status, the sync status and the ids of the stored matches."""
        [account] = (await self._client.get("/game-accounts")).json()["items"]
        match_ids = [match["match_id"] for match in (await self.get_json("matches"))["items"]]
        return account["token_status"], (await self.get_json("sync"))["status"], match_ids


@pytest.fixture(autouse=True)
def install_provider(context, http_provider):
    context.services.game_provider = http_provider


async def request_consent(player):
    response = await player.client.post("/game-accounts/consents", json={"redirect_uri": "offangle://link"})
    return await open_consent_page(response.json()["consent_url"])


async def count_accounts(player):
    return len((await player.client.get("/game-accounts")).json()["items"])


@pytest.fixture
async def account(player, mock, context, job_queue):
    """A linked account with "match-1" stored."""
    mock.matches["match-1"] = build_match(players=[build_player("red1", kills=20, assists=5), build_player("blue1")])
    response = await player.client.post("/game-accounts", json=await request_consent(player))
    account = LinkedAccount(player.client, response.json()["id"], lambda: job_queue.run_pending_jobs(context))
    await account.run_jobs()
    return account


async def test_linked_account_shows_its_figures_rank_and_act(account):
    stats = await account.get_json("stats")

    assert (stats["figures"]["kda"], stats["rank"]["tier"], stats["acts"][0]["name"]) == (25, 13, "Act 3")


async def test_denied_consent_links_nothing(player, mock):
    mock.is_consent_denied = True
    redirect_query = await request_consent(player)

    response = await player.client.post("/game-accounts", json=redirect_query)

    assert (redirect_query["error"], response.status_code, await count_accounts(player)) == ("access_denied", 422, 0)


async def test_reused_state_is_refused(player):
    redirect_query = await request_consent(player)
    await player.client.post("/game-accounts", json=redirect_query)

    response = await player.client.post("/game-accounts", json=redirect_query)

    assert (get_error(response), await count_accounts(player)) == ((422, "consent_state_invalid"), 1)


async def test_foreign_state_is_refused_before_the_code_is_exchanged(player, create_player, mock):
    other_player = await create_player()

    response = await other_player.client.post("/game-accounts", json=await request_consent(player))

    assert (get_error(response), mock.request_counts["token"]) == ((422, "consent_state_invalid"), 0)


async def test_401_with_a_working_refresh_syncs_each_time(account, mock):
    mock.access_tokens.clear()
    await account.sync()
    mock.access_tokens.clear()
    mock.matches["match-2"] = NEW_MATCH

    await account.sync()

    assert await account.get_state() == ("valid", "idle", ["match-2", "match-1"])


async def test_401_without_a_working_refresh_expires_the_account(account, mock):
    mock.access_tokens.clear()
    mock.refresh_tokens.clear()

    await account.sync()

    assert await account.get_state() == ("expired", "idle", ["match-1"])


@pytest.mark.parametrize("status_code", [401, 500])
async def test_refresh_that_fails_for_another_reason_keeps_the_link(account, mock, status_code):
    mock.access_tokens.clear()
    mock.overrides["token"] = Response(status_code=status_code)

    await account.sync()

    assert await account.get_state() == ("valid", "failed", ["match-1"])


@pytest.mark.parametrize("endpoint", ["match-lists", "matches"])
@pytest.mark.parametrize("status_code", [401, 403])
async def test_rejected_operator_key_keeps_the_link(account, mock, endpoint, status_code):
    mock.matches["match-2"] = NEW_MATCH
    mock.overrides[endpoint] = Response(status_code=status_code)

    await account.sync()

    assert await account.get_state() == ("valid", "failed", ["match-1"])


@pytest.mark.parametrize(("headers", "expected_seconds"), [({"Retry-After": "45"}, 45), ({}, 10)])
async def test_429_postpones_the_sync(account, mock, clock, headers, expected_seconds):
    mock.overrides["match-lists"] = Response(status_code=429, headers=headers)

    await account.sync()

    resume_at = datetime.fromisoformat((await account.get_json("sync"))["resume_at"])
    assert await account.get_state() == ("valid", "waiting", ["match-1"])
    assert resume_at == clock.now + timedelta(seconds=expected_seconds)


@pytest.mark.parametrize("endpoint", ["account", "match-lists", "matches"])
async def test_server_error_keeps_the_link(account, mock, endpoint):
    mock.matches["match-2"] = NEW_MATCH
    mock.overrides[endpoint] = Response(status_code=503)

    await account.sync()

    assert await account.get_state() == ("valid", "failed", ["match-1"])


async def test_timeout_keeps_the_link(account, mock, context, create_http_provider):
    context.services.game_provider = await create_http_provider(timeout_seconds=0.05)
    mock.overrides["account"] = NO_RESPONSE

    await account.sync()

    assert await account.get_state() == ("valid", "failed", ["match-1"])


async def test_empty_match_list_deletes_nothing(account, mock):
    mock.matches.clear()

    await account.sync()

    assert await account.get_state() == ("valid", "idle", ["match-1"])


async def test_malformed_match_is_skipped_and_the_rest_syncs(account, mock):
    mock.matches |= {"malformed": {"matchInfo": None}, "match-2": NEW_MATCH}

    await account.sync()

    assert await account.get_state() == ("valid", "idle", ["match-2", "match-1"])


async def test_match_with_an_unknown_agent_and_map_keeps_its_row(account, mock):
    players = [build_player("red1", characterId="new-agent", kills=3), build_player("blue1")]
    mock.matches["match-2"] = build_match(matchId="match-2", mapId="/Game/Maps/New", players=players)

    await account.sync()

    card = (await account.get_json("matches/match-2"))["card"]
    assert (card["agent_name"], card["map_name"], card["kills"]) == (None, None, 3)


async def test_agent_and_map_of_a_new_patch_are_named_before_the_content_expires(account, mock, clock):
    mock.records["content"]["characters"] = [{"id": "NEW-AGENT", "name": "Newcomer"}]
    mock.records["content"]["maps"] = [{"id": "NEW-MAP", "name": "Harbour", "assetPath": "/Game/Maps/New"}]
    players = [build_player("red1", characterId="new-agent"), build_player("blue1")]
    mock.matches["match-2"] = build_match(matchId="match-2", mapId="/Game/Maps/New", players=players)
    clock.advance(timedelta(minutes=5))

    await account.sync()

    card = (await account.get_json("matches/match-2"))["card"]
    assert (card["agent_name"], card["map_name"]) == ("Newcomer", "Harbour")


async def test_matches_on_an_unlisted_map_refresh_the_content_once(account, mock, clock):
    for match_id in ("match-2", "match-3"):
        mock.matches[match_id] = build_match(matchId=match_id, mapId="/Game/Maps/New")
    clock.advance(timedelta(minutes=5))
    mock.request_counts.clear()

    await account.sync()

    assert mock.request_counts["content"] == 1


async def test_second_sync_fetches_no_match(account, mock):
    await account.sync()

    assert (mock.request_counts["match-lists"], mock.request_counts["matches"]) == (2, 1)


def list_daily_offers(store):
    return [(offer["item"]["name"], offer["price"]["amount"]) for offer in store["storefront"]["daily"]["offers"]]


async def test_offer_with_an_unknown_catalog_id_keeps_its_row(account, mock):
    mock.storefront = build_storefront(offers=[build_offer("skin-1"), build_offer("unlisted", price=875)])

    assert list_daily_offers(await account.refresh_store()) == [("Cinderwake", 1775), (None, 875)]


async def test_store_401_with_a_working_refresh_shows_the_store(account, mock):
    mock.access_tokens.clear()

    assert list_daily_offers(await account.refresh_store()) == [("Cinderwake", 1775)]


@pytest.mark.parametrize(
    "response",
    [Response(status_code=401), Response(status_code=429), Response(status_code=503), Response("{}")],
    ids=["rejected key", "rate limit", "server error", "malformed record"],
)
async def test_store_failure_keeps_the_stored_offers_and_the_link(account, mock, clock, response):
    await account.refresh_store()
    clock.advance(timedelta(seconds=60))
    mock.overrides["store"] = response

    store = await account.refresh_store()

    assert (store["failure"], list_daily_offers(store)) == ("provider_failed", [("Cinderwake", 1775)])
    assert await account.get_state() == ("valid", "idle", ["match-1"])


async def test_store_without_a_url_is_unsupported(account, context, create_http_provider):
    context.services.game_provider = await create_http_provider(store_url=None)

    assert (await account.refresh_store())["failure"] == "unsupported"
