import { expect, setServerReachable, test as base } from './support/fixtures';
import { clickButton, linkStoreAccount, setProviderSwitch } from './support/store';

const test = base.extend({
    player: async ({ api, createPlayer }, provide) => {
        const player = await createPlayer();
        await linkStoreAccount(api, player);
        await provide(player);
    }
});

test('acceptance 3: the Store shows four daily items with prices, a countdown and no Night Market', async ({
    player,
    openApp
}) => {
    const page = await openApp(player);

    const prices = { Cinderwake: '2,175', Hoarfrost: '1,775', Tracewire: '1,275', 'Ivory Sash': '875' };
    for (const [name, price] of Object.entries(prices)) {
        await expect(page.getByText(name).locator('..')).toContainText(price);
    }
    await expect(page.getByRole('button', { name: /to wishlist$/ })).toHaveCount(4);
    await expect(page.getByRole('timer')).toHaveText(/^Resets in \d\d:\d\d:\d\d$/);
    await expect(page.getByText('Night Market')).toHaveCount(0);
});

test('an active Night Market shows the discount of each item', async ({ api, player, openApp }) => {
    await setProviderSwitch(api, 'night_market', true);
    const page = await openApp(player);

    await page.getByRole('tab', { name: 'Night Market' }).click();

    await expect(page.getByText(/^−\d+%$/)).toHaveText(['−47%', '−38%', '−33%', '−29%', '−24%', '−18%']);
});

test('a provider timeout keeps the store on screen with its age', async ({ api, player, openApp }) => {
    const page = await openApp(player);
    await expect(page.getByText('Cinderwake')).toBeVisible();
    await setProviderSwitch(api, 'timeout', true);

    await clickButton(page, 'Refresh store');

    await expect(page.getByText(/This is your store from .* ago\./)).toBeVisible();
    await expect(page.getByText('Cinderwake')).toBeVisible();
});

test('the saved store shows after a restart without the server', async ({ player, openApp }) => {
    const page = await openApp(player);
    await expect(page.getByText('Cinderwake')).toBeVisible();

    // The cache is written on a throttle, so a restart is repeated until it holds the store.
    await expect(async () => {
        await setServerReachable(page, false);
        const restartedPage = await page.context().newPage();
        await restartedPage.goto('/');
        await expect(restartedPage.getByText('Cinderwake')).toBeVisible({ timeout: 4000 });
        await expect(restartedPage.getByText('You’re offline')).toBeVisible();
    }).toPass();
});

test('Share to feed publishes an image of the store', async ({ player, openApp }) => {
    const page = await openApp(player);

    await clickButton(page, 'Share to feed');
    await expect(page.getByRole('button', { name: 'Remove Photo 1' })).toBeVisible();
    await clickButton(page, 'Publish');

    await expect(page.getByText('Posted to the feed')).toBeVisible();
    const { items: posts } = await (await player.api.get('/posts')).json();
    expect(posts.map((post) => post.media.map(({ kind, width }) => ({ kind, width })))).toEqual([
        [{ kind: 'image', width: 390 }]
    ]);
});

test('a wishlisted item that appears after a reset sends one notification, which opens the Store', async ({
    api,
    player,
    openApp
}) => {
    const page = await openApp(player);
    await clickButton(page, /^Wishlist/);
    await clickButton(page, 'Browse all items');
    await page.getByRole('searchbox').fill('hoarfrost knife');
    await expect(page.getByRole('button', { name: /to wishlist$/ })).toHaveCount(1);
    await Promise.all([
        page.waitForResponse((response) => response.request().method() === 'PUT'),
        clickButton(page, 'Add Hoarfrost, Knife skin to wishlist')
    ]);
    await clickButton(page, 'Back');
    await clickButton(page, 'Back');

    await api.post('/dev/provider/store-resets', { data: { item_id: 'knife_glacier' } });
    await clickButton(page, 'Notifications, 1 unread');
    await clickButton(page, /Hoarfrost Knife/);

    await expect(page.getByRole('heading', { name: 'Store', exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Remove Hoarfrost, Knife skin from wishlist' })).toBeVisible();
    expect((await (await player.api.get('/notifications')).json()).items).toHaveLength(1);
});
