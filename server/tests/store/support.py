from unittest.mock import patch

from dev.game_accounts import link_fake_account
from dev.provider.fake import FakeGameProvider
from offangle.provider.storefront import ItemCatalog


class RecordingProvider(FakeGameProvider):
    """Counts store requests, and raises `store_error` from them while it is set."""

    store_request_count = 0
    store_error = None

    async def get_store(self, credentials):
        self.store_request_count += 1
        if self.store_error:
            raise self.store_error
        return await super().get_store(credentials)


def patch_empty_catalog():
    """Return a context manager inside which the fake provider's catalog lists no item."""
    return patch("dev.provider.fake.ITEM_CATALOG", ItemCatalog())


async def link_account(context, player, **options):
    return await link_fake_account(context, player.user, is_synced=False, **options)


async def get_store(player, account):
    response = await player.client.get(f"/game-accounts/{account.id}/store")
    assert response.status_code == 200
    return response.json()


async def load_store(player, account):
    """Request the store twice, as the app does. The test client returns only after the background fetch."""
    await get_store(player, account)
    return await get_store(player, account)


async def refresh_store(player, account):
    return await player.client.post(f"/game-accounts/{account.id}/store/refreshes")


def get_item_ids(section):
    return [offer["item"]["id"] for offer in section["offers"]]
