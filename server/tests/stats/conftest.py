import pytest

from dev.game_accounts import link_fake_account, sync_account_now
from tests.stats.support import ScriptedProvider


@pytest.fixture(autouse=True)
def provider(context, clock):
    context.services.game_provider = ScriptedProvider(context.redis, clock)
    return context.services.game_provider


@pytest.fixture
async def account(context, player):
    return await link_fake_account(context, player.user, is_synced=False)


@pytest.fixture
def sync_matches(context, provider, account):
    """Returns a function that sets the provider's matches, newest first, and syncs `account`."""

    async def sync_matches(*matches):
        provider.set_matches(matches)
        await sync_account_now(context, account.id)

    return sync_matches


@pytest.fixture
def get_json(player, account):
    """Returns a function that reads a path under `account`."""

    async def get_json(path, **parameters):
        response = await player.client.get(f"/game-accounts/{account.id}/{path}", params=parameters)
        return response.raise_for_status().json()

    return get_json
