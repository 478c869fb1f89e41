import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.game_accounts import link_fake_account
from offangle.users.models import User
from tests.support import get_error

PRO_DURATION = timedelta(days=1)


@pytest.fixture
async def accounts(pro_player, context, clock):
    first = await link_fake_account(context, pro_player.user, tier=13)
    clock.advance(timedelta(minutes=1))
    return first, await link_fake_account(context, pro_player.user, tier=21)


async def get_account_list(player):
    return (await player.client.get("/game-accounts")).json()


async def get_rank_tier(player):
    return (await player.client.get("/me")).json()["profile"]["rank_tier"]


async def set_primary(player, account):
    return await player.client.put("/game-accounts/primary", json={"account_id": str(account.id)})


async def test_syncing_a_second_account_keeps_the_primary_rank(pro_player, accounts):
    assert await get_rank_tier(pro_player) == 13


async def test_new_primary_gives_the_profile_rank(pro_player, accounts):
    await set_primary(pro_player, accounts[1])

    assert await get_rank_tier(pro_player) == 21


async def test_choosing_the_current_primary_keeps_it(pro_player, accounts):
    await set_primary(pro_player, accounts[0])

    assert [item["is_primary"] for item in (await get_account_list(pro_player))["items"]] == [True, False]


async def test_concurrent_choices_leave_one_primary_with_its_rank(pro_player, accounts):
    await asyncio.gather(*(set_primary(pro_player, account) for account in accounts * 3))

    items = (await get_account_list(pro_player))["items"]
    assert [item["rank_tier"] for item in items if item["is_primary"]] == [await get_rank_tier(pro_player)]


async def test_unlinking_the_primary_promotes_the_next_account(pro_player, accounts):
    await pro_player.client.delete(f"/game-accounts/{accounts[0].id}")

    assert await get_rank_tier(pro_player) == 21


async def test_unlinking_every_account_clears_the_rank(pro_player, accounts):
    await asyncio.gather(*(pro_player.client.delete(f"/game-accounts/{account.id}") for account in accounts))

    assert await get_rank_tier(pro_player) == 0


async def test_account_of_another_user_cannot_be_changed(player, accounts):
    assert get_error(await set_primary(player, accounts[1])) == (404, "game_account_not_found")
    assert get_error(await player.client.delete(f"/game-accounts/{accounts[1].id}")) == (404, "game_account_not_found")


async def test_lapse_asks_for_a_primary_and_makes_extra_accounts_read_only(pro_player, accounts, clock):
    await set_primary(pro_player, accounts[0])
    clock.advance(PRO_DURATION)

    account_list = await get_account_list(pro_player)

    assert account_list["is_primary_choice_required"] is True
    assert [item["is_read_only"] for item in account_list["items"]] == [False, True]


async def test_choice_after_a_lapse_leaves_the_others_read_only(pro_player, accounts, clock):
    clock.advance(PRO_DURATION)

    account_list = (await set_primary(pro_player, accounts[1])).json()

    assert account_list["is_primary_choice_required"] is False
    assert [item["is_read_only"] for item in account_list["items"]] == [True, False]


async def test_second_lapse_asks_again(pro_player, accounts, clock, session):
    clock.advance(PRO_DURATION)
    await set_primary(pro_player, accounts[1])
    await session.execute(update(User).values(pro_until=clock.now + PRO_DURATION))
    await session.commit()

    clock.advance(PRO_DURATION)

    assert (await get_account_list(pro_player))["is_primary_choice_required"] is True


async def test_read_only_account_does_not_sync(pro_player, accounts, clock, job_queue):
    clock.advance(PRO_DURATION)

    await pro_player.client.post(f"/game-accounts/{accounts[1].id}/sync")

    assert job_queue.pending_jobs == []
