import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from dev.game_accounts import link_fake_account
from offangle.game_accounts.provider_calls import AccountExpiredError, call_provider
from offangle.game_accounts.service import save_account
from offangle.provider.errors import (
    OperatorKeyRejectedError,
    ProviderTimeoutError,
    RateLimitedError,
    TokenRejectedError,
)

ACCESS_TOKEN_LIFETIME = timedelta(hours=1)


@pytest.fixture
async def account(context, player):
    return await link_fake_account(context, player.user, is_synced=False)


async def count_matches(provider, credentials):
    return len(await provider.list_matches(credentials))


async def get_token_status(player):
    return (await player.client.get("/game-accounts")).json()["items"][0]["token_status"]


async def test_each_refresh_uses_the_rotated_token(context, account, clock):
    for _ in range(3):
        clock.advance(ACCESS_TOKEN_LIFETIME)

        assert await call_provider(context, account, count_matches) == 1


async def test_concurrent_calls_share_one_refresh(context, account, provider, clock):
    provider.refresh_access_token = AsyncMock(wraps=provider.refresh_access_token)
    clock.advance(ACCESS_TOKEN_LIFETIME)

    results = await asyncio.gather(*(call_provider(context, account, count_matches) for _ in range(5)))

    assert (results, provider.refresh_access_token.await_count) == ([1, 1, 1, 1, 1], 1)


async def test_rejected_refresh_expires_the_account(context, account, provider, player):
    await provider.switches.set_enabled("token_rejected", True)

    with pytest.raises(AccountExpiredError):
        await call_provider(context, account, count_matches)

    assert await get_token_status(player) == "expired"


async def test_rejection_of_a_refreshed_token_expires_the_account(context, account, player):
    with pytest.raises(AccountExpiredError):
        await call_provider(context, account, AsyncMock(side_effect=TokenRejectedError))

    assert await get_token_status(player) == "expired"


@pytest.mark.parametrize("error", [ProviderTimeoutError(), RateLimitedError(30), OperatorKeyRejectedError()])
async def test_other_refresh_failure_expires_nothing(context, account, provider, player, clock, error):
    provider.refresh_access_token = AsyncMock(side_effect=error)
    clock.advance(ACCESS_TOKEN_LIFETIME)

    with pytest.raises(type(error)):
        await call_provider(context, account, count_matches)

    assert await get_token_status(player) == "valid"


async def test_rejected_refresh_does_not_undo_a_reconnect(context, account, provider, player, clock):
    async def reconnect_then_reject(_refresh_token):
        consent = await provider.issue_tokens(await provider.find_account(account.player_id))
        async with context.create_session.begin() as session:
            await save_account(session, context, user=await session.merge(player.user), consent=consent)
        raise TokenRejectedError

    provider.refresh_access_token = reconnect_then_reject
    clock.advance(ACCESS_TOKEN_LIFETIME)

    assert await call_provider(context, account, count_matches) == 1
