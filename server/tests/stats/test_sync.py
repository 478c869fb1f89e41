import asyncio
import gc
from datetime import timedelta
from unittest.mock import AsyncMock, patch

import pytest
from sqlalchemy import func, select
from structlog.testing import capture_logs

from dev.game_accounts import link_fake_account
from offangle.provider.errors import (
    MalformedRecordError,
    OperatorKeyRejectedError,
    ProviderUnavailableError,
    RateLimitedError,
)
from offangle.provider.matches import Match
from offangle.stats.models import StoredMatch
from offangle.stats.tasks import sync_active_accounts
from tests.stats.support import build_match, build_player

LEASE_DURATION = timedelta(minutes=2)


@pytest.fixture
def start_sync(player, account):
    async def start_sync():
        return (await player.client.post(f"/game-accounts/{account.id}/sync")).json()

    return start_sync


@pytest.fixture
def count_matches(get_json):
    async def count_matches():
        return (await get_json("stats", act_id="all"))["match_count"]

    return count_matches


async def get_account(player):
    return (await player.client.get("/game-accounts")).json()["items"][0]


async def test_second_sync_of_100_matches_fetches_none(sync_matches, provider, count_matches):
    matches = [build_match()] * 100
    await sync_matches(*matches)
    provider.fetched_match_ids.clear()

    await sync_matches(*matches)

    assert (provider.fetched_match_ids, await count_matches()) == ([], 100)


async def test_sync_does_not_retain_fetched_matches(sync_matches, provider):
    get_match_detail = provider.get_match_detail
    live_counts = []

    async def count_live_matches(credentials, match_id):
        if match_id in ("match-5", "match-39"):
            gc.collect()
            live_counts.append(sum(type(item) in (Match, StoredMatch) for item in gc.get_objects()))
        return await get_match_detail(credentials, match_id)

    provider.get_match_detail = count_live_matches
    await sync_matches(*[build_match()] * 40)

    assert live_counts[1] == live_counts[0]


async def test_sync_keeps_matches_that_the_provider_no_longer_lists(sync_matches, count_matches):
    await sync_matches(build_match())

    await sync_matches()

    assert await count_matches() == 1


async def test_malformed_record_is_logged_and_the_rest_is_stored(sync_matches, provider, count_matches):
    provider.errors_by_match_id["match-0"] = MalformedRecordError()

    with capture_logs() as logs:
        await sync_matches(build_match(), build_match())

    assert [(log["event"], log["match_id"]) for log in logs] == [("match_skipped", "match-0")]
    assert await count_matches() == 1


async def test_malformed_record_is_fetched_again_only_after_15_minutes(sync_matches, provider, clock):
    provider.errors_by_match_id["match-0"] = MalformedRecordError()

    for minutes in (0, 14, 1):
        clock.advance(timedelta(minutes=minutes))
        await sync_matches(build_match())

    assert provider.fetched_match_ids == ["match-0", "match-0"]


async def test_observed_match_has_no_row(sync_matches, get_json):
    await sync_matches(build_match(build_player(player_id="other-player")))

    assert (await get_json("matches"))["items"] == []


async def test_observed_match_is_not_fetched_again_the_next_day(sync_matches, provider, clock):
    observed_match = build_match(build_player(player_id="other-player"))
    await sync_matches(observed_match)
    clock.advance(timedelta(days=1))

    await sync_matches(observed_match)

    assert provider.fetched_match_ids == ["match-0"]


async def test_act_stored_without_content_is_named_by_the_next_sync(sync_matches, provider, get_json):
    with patch.object(provider, "get_content", side_effect=ProviderUnavailableError):
        await sync_matches(build_match(act_id="act-2"))

    await sync_matches()

    assert [act["name"] for act in (await get_json("stats"))["acts"]] == ["Act 2"]


async def test_failing_match_does_not_hide_older_matches(sync_matches, provider, count_matches, get_json):
    provider.errors_by_match_id["match-0"] = ProviderUnavailableError()

    await sync_matches(build_match(), build_match())

    assert (await count_matches(), (await get_json("sync"))["status"]) == (1, "failed")


async def test_outage_stops_the_sync_after_three_matches(sync_matches, provider):
    provider.errors_by_match_id = {f"match-{index}": ProviderUnavailableError() for index in range(10)}

    await sync_matches(*[build_match()] * 10)

    assert provider.fetched_match_ids == ["match-0", "match-1", "match-2"]


@pytest.mark.parametrize(
    "error", [ProviderUnavailableError, OperatorKeyRejectedError, MalformedRecordError, RateLimitedError(60)]
)
async def test_rank_failure_does_not_stop_the_matches(sync_matches, provider, count_matches, error):
    provider.get_rank = AsyncMock(side_effect=error)

    await sync_matches(build_match())

    assert await count_matches() == 1


async def test_rejected_operator_key_fails_the_sync_and_keeps_the_link(sync_matches, provider, player, get_json):
    provider.list_matches = AsyncMock(side_effect=OperatorKeyRejectedError)

    await sync_matches()

    assert ((await get_json("sync"))["status"], (await get_account(player))["token_status"]) == ("failed", "valid")


async def test_401_expires_the_account_and_keeps_its_stats(sync_matches, provider, player, count_matches):
    await sync_matches(build_match())
    await provider.switches.set_enabled("token_rejected", True)

    await sync_matches(build_match())

    assert ((await get_account(player))["token_status"], await count_matches()) == ("expired", 1)


async def test_rate_limit_reports_progress_and_calls_nothing_until_retry_after(
    sync_matches, provider, context, job_queue, start_sync
):
    provider.errors_by_match_id["match-1"] = RateLimitedError(600)
    await sync_matches(*[build_match()] * 3)

    sync = await start_sync()
    await job_queue.run_pending_jobs(context)

    assert [sync[name] for name in ("status", "processed_count", "total_count", "stored_count")] == ["waiting", 1, 3, 1]
    assert provider.fetched_match_ids == ["match-0", "match-1"]


async def test_sync_resumes_after_retry_after(sync_matches, provider, context, job_queue, clock, count_matches):
    provider.errors_by_match_id["match-1"] = RateLimitedError(600)
    await sync_matches(*[build_match()] * 3)
    provider.errors_by_match_id.clear()

    clock.advance(timedelta(seconds=600))
    await job_queue.run_pending_jobs(context)

    assert await count_matches() == 3


async def test_concurrent_refreshes_queue_one_job(start_sync, job_queue):
    await asyncio.gather(*(start_sync() for _ in range(5)))

    assert len(job_queue.pending_jobs) == 1


async def test_refreshes_past_the_rate_limit_queue_nothing(start_sync, job_queue, context):
    for _ in range(6):
        await start_sync()
        await job_queue.run_pending_jobs(context)

    assert ((await start_sync())["status"], job_queue.pending_jobs) == ("idle", [])


async def test_job_delivered_twice_counts_each_match_once(start_sync, job_queue, context, provider, count_matches):
    provider.set_matches([build_match()] * 10)
    await start_sync()
    function, arguments = job_queue.pending_jobs.pop()

    await asyncio.gather(function(context, *arguments), function(context, *arguments))

    assert await count_matches() == 10


async def test_lost_job_stops_reading_as_syncing(start_sync, get_json, clock):
    await start_sync()

    clock.advance(LEASE_DURATION)

    assert (await get_json("sync"))["status"] == "failed"


async def test_sweep_restarts_a_lost_job(start_sync, job_queue, context, provider, clock, count_matches):
    provider.set_matches([build_match()])
    await start_sync()
    job_queue.pending_jobs.clear()
    clock.advance(LEASE_DURATION)

    await sync_active_accounts(context)
    await job_queue.run_pending_jobs(context)

    assert await count_matches() == 1


async def test_sweep_queues_only_due_accounts_of_active_users(account, context, create_player, clock, job_queue):
    inactive_player = await create_player(last_active_at=clock.now - timedelta(days=8))
    await link_fake_account(context, inactive_player.user, is_synced=False)
    await link_fake_account(context, (await create_player()).user)

    await sync_active_accounts(context)

    assert [arguments[0] for _, arguments in job_queue.pending_jobs] == [account.id]


async def test_unlinking_during_a_sync_ends_it_and_leaves_no_rows(sync_matches, provider, player, account, session):
    get_match_detail = provider.get_match_detail

    async def unlink_at_second_match(credentials, match_id):
        if match_id == "match-1":
            await player.client.delete(f"/game-accounts/{account.id}")
        return await get_match_detail(credentials, match_id)

    provider.get_match_detail = unlink_at_second_match
    await sync_matches(*[build_match()] * 3)

    assert await session.scalar(select(func.count()).select_from(StoredMatch)) == 0
    assert (await player.client.get("/me")).json()["profile"]["rank_tier"] == 0


async def test_reads_and_refreshes_do_not_call_the_provider(sync_matches, provider, start_sync, get_json):
    await sync_matches(build_match())
    provider.list_matches = AsyncMock()

    await asyncio.gather(start_sync(), get_json("stats"), get_json("matches"), get_json("matches/match-0"))

    provider.list_matches.assert_not_called()
