import asyncio
from datetime import timedelta

from sqlalchemy import select

from dev.game_accounts import link_fake_account
from offangle.game_accounts.models import GameAccount
from tests.support import get_error


async def start_consent(player, **fields):
    return await player.client.post("/game-accounts/consents", json={"redirect_uri": "offangle://link", **fields})


async def approve_consent(player, provider, fake_account=None, **fields):
    consent_url = (await start_consent(player, **fields)).json()["consent_url"]
    return await provider.approve_consent(consent_url, fake_account or provider.create_account())


async def complete_consent(player, approval):
    return await player.client.post("/game-accounts", json=approval)


async def list_accounts(player):
    return (await player.client.get("/game-accounts")).json()["items"]


async def test_completed_consent_links_a_primary_account(player, provider):
    approval = await approve_consent(player, provider, provider.create_account(game_name="새벽별", tag="7", shard="kr"))

    account = (await complete_consent(player, approval)).json()

    assert (account["game_name"], account["tag"], account["shard"], account["is_primary"]) == (
        "새벽별",
        "7",
        "kr",
        True,
    )


async def test_linking_queues_a_sync_that_sets_the_rank(player, provider, context, job_queue):
    await complete_consent(player, await approve_consent(player, provider))

    await job_queue.run_pending_jobs(context)

    assert (await player.client.get("/me")).json()["profile"]["rank_tier"] == 13


async def test_tokens_are_stored_encrypted(player, provider, session):
    await complete_consent(player, await approve_consent(player, provider))

    account = await session.scalar(select(GameAccount))

    # The fake's tokens contain the player id.
    assert account.player_id not in account.encrypted_access_token + account.encrypted_refresh_token


async def test_unlisted_redirect_uri_is_refused(player):
    response = await start_consent(player, redirect_uri="offangle://other")

    assert get_error(response) == (422, "redirect_uri_not_allowed")


async def test_linking_is_unavailable_without_a_provider(player, context):
    context.services.game_provider = None

    assert get_error(await start_consent(player)) == (503, "linking_unavailable")
    assert (await player.client.get("/game-accounts")).json()["is_linking_available"] is False


async def test_state_works_once_when_posted_concurrently(player, provider):
    approval = await approve_consent(player, provider)

    responses = await asyncio.gather(*(complete_consent(player, approval) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


async def test_state_of_another_user_is_refused_and_spent(player, create_player, provider):
    approval = await approve_consent(player, provider)

    assert get_error(await complete_consent(await create_player(), approval)) == (422, "consent_state_invalid")
    assert get_error(await complete_consent(player, approval)) == (422, "consent_state_invalid")


async def test_state_expires_after_15_minutes(player, provider, clock):
    approval = await approve_consent(player, provider)

    clock.advance(timedelta(minutes=15))

    assert get_error(await complete_consent(player, approval)) == (422, "consent_state_invalid")


async def test_code_of_another_consent_is_rejected(player, provider):
    first, second = await approve_consent(player, provider), await approve_consent(player, provider)

    response = await complete_consent(player, {"code": first["code"], "state": second["state"]})

    assert get_error(response) == (422, "consent_rejected")


async def test_provider_timeout_links_nothing(player, provider):
    approval = await approve_consent(player, provider)
    await provider.switches.set_enabled("timeout", True)

    assert get_error(await complete_consent(player, approval)) == (503, "provider_unavailable")
    assert await list_accounts(player) == []


async def test_free_user_cannot_start_a_second_link(player, context):
    await link_fake_account(context, player.user)

    assert get_error(await start_consent(player)) == (403, "link_requires_pro")


async def test_pro_user_cannot_start_a_sixth_link(pro_player, context):
    for _ in range(5):
        await link_fake_account(context, pro_player.user, is_synced=False)

    assert get_error(await start_consent(pro_player)) == (403, "link_limit_reached")


async def test_concurrent_completions_link_one_account_for_a_free_user(player, provider):
    approvals = [await approve_consent(player, provider) for _ in range(4)]

    responses = await asyncio.gather(*(complete_consent(player, approval) for approval in approvals))

    assert sorted(response.status_code for response in responses) == [201, 403, 403, 403]


async def test_concurrent_users_cannot_link_the_same_game_account(create_player, provider):
    fake_account = provider.create_account()
    players = [await create_player(), await create_player()]
    approvals = [await approve_consent(player, provider, fake_account) for player in players]

    responses = await asyncio.gather(*map(complete_consent, players, approvals))

    assert sorted(response.json().get("code", "") for response in responses) == ["", "game_account_taken"]


async def test_reconnecting_renews_the_account_without_a_second_link(player, provider, context, job_queue):
    account = await link_fake_account(context, player.user)
    await provider.switches.set_enabled("token_rejected", True, account.player_id)
    await player.client.post(f"/game-accounts/{account.id}/sync")
    await job_queue.run_pending_jobs(context)
    fake_account = await provider.find_account(account.player_id)

    await complete_consent(player, await approve_consent(player, provider, fake_account, account_id=str(account.id)))

    assert [(item["id"], item["token_status"]) for item in await list_accounts(player)] == [(str(account.id), "valid")]


async def test_reconnecting_as_another_player_is_refused(player, provider, context):
    account = await link_fake_account(context, player.user)
    approval = await approve_consent(player, provider, account_id=str(account.id))

    assert get_error(await complete_consent(player, approval)) == (409, "game_account_mismatch")
