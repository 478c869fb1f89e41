import { API_URL } from '../support/environment';
import { expect, openTab, setServerReachable, test } from '../support/fixtures';
import { buildProColumns } from '../support/media';
import { saveScreenshot } from '../support/screenshots';
import { clickButton, linkStoreAccount, setProviderSwitch } from '../support/store';

async function saveWhenVisible(page, text, name) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await saveScreenshot(page, name);
}

test('store without an account', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer());
    await saveWhenVisible(page, 'See what’s in your store', 'state_empty');

    await clickButton(page, 'Link game account');
    await saveWhenVisible(page, 'Link your game account', 'link_account');
});

test('store, bundle, wishlist and history', async ({ api, createPlayer, openApp }) => {
    test.slow();
    await api.post('/dev/seed', { timeout: 120000 });
    const page = await openApp(await createPlayer({ handle: 'offpeak' }));
    await saveWhenVisible(page, 'Small Orbit', 'store');

    await clickButton(page, /^Featured bundle/i);
    await saveWhenVisible(page, 'In this bundle', 'store_bundle');
    await clickButton(page, 'Back');

    await clickButton(page, /^Store history/);
    await saveWhenVisible(page, 'Yesterday', 'store_history');
    await clickButton(page, 'Back');

    await clickButton(page, /^Wishlist/);
    await saveWhenVisible(page, 'In your store now', 'wishlist');
    await clickButton(page, 'Add items');
    await saveWhenVisible(page, 'Ivory Sash', 'catalog');
    await clickButton(page, 'Back');
    await clickButton(page, 'Back');

    await clickButton(page, /^Share your store/);
    await saveWhenVisible(page, 'Save to photos', 'store_share_menu');
    const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Save to photos')]);
    await download.saveAs('build/screenshots/store_share_image.png');
});

test('night market', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkStoreAccount(api, player, { kind: 'season' });
    await player.api.put('/wishlist/knife_ember');
    await setProviderSwitch(api, 'night_market', true);
    const page = await openApp(player);

    await page.getByRole('tab', { name: 'Night Market' }).click();
    await saveWhenVisible(page, 'Up to 47% off', 'store_night_market');
});

test('store that cannot update', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkStoreAccount(api, player, { kind: 'season' });
    const page = await openApp(player);
    await expect(page.getByText('Small Orbit')).toBeVisible();

    await setProviderSwitch(api, 'timeout', true);
    await clickButton(page, 'Refresh store');
    await saveWhenVisible(page, 'Couldn’t update your store', 'store_provider_failure');

    await setProviderSwitch(api, 'timeout', false);
    await setProviderSwitch(api, 'token_rejected', true);
    await api.post('/dev/provider/store-resets', { data: {} });
    await saveWhenVisible(page, 'Reconnect your game account', 'store_reconnect');
});

test('store while loading and offline', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkStoreAccount(api, player, { kind: 'season' });
    const page = await openApp(player, '/profile');
    const heldRoutes = [];
    await page.route(`${API_URL}/game-accounts/*/store`, (route) => heldRoutes.push(route), { times: 1 });

    await openTab(page, 'Store');
    await expect.poll(() => heldRoutes.length).toBe(1);
    await saveScreenshot(page, 'store_loading');
    await heldRoutes[0].continue();

    await expect(page.getByText('Small Orbit')).toBeVisible();
    await setServerReachable(page, false);
    await clickButton(page, 'Refresh store');
    await expect(page.getByText('Can’t reach Offangle')).toBeVisible();
    await expect(page.getByText('Can’t reach Offangle')).toBeHidden();
    await saveWhenVisible(page, 'You’re offline', 'store_offline');
});

test('store that the provider does not supply', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkStoreAccount(api, player);
    await setProviderSwitch(api, 'store_unavailable', true);

    await saveWhenVisible(await openApp(player), 'The store isn’t available', 'store_unavailable');
});

test('game accounts', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer(buildProColumns());
    await linkStoreAccount(api, player);
    await linkStoreAccount(api, player, { game_name: '真夜中のリコシェット使い手です', shard: 'ap' });
    const page = await openApp(player);

    await clickButton(page, /^Switch account/);
    await saveWhenVisible(page, 'Manage accounts', 'account_switcher');
    await clickButton(page, 'Manage accounts');
    await saveWhenVisible(page, 'Link another', 'game_accounts');
});
