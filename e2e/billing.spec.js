import { BUY_YEARLY, getAds, setBoost, setCheckoutOutcome, setLatestPurchaseStatus } from './support/billing';
import { API_URL } from './support/environment';
import { expect, openTab, test } from './support/fixtures';
import { createPost } from './support/posts';
import { linkFakeAccount } from './support/stats';
import { clickButton, linkStoreAccount, openConsentPage } from './support/store';

const DAY_MS = 24 * 60 * 60 * 1000;

test('acceptance 8: buying a boost with 5 hours left ends it 24 hours from now', async ({
    api,
    createPlayer,
    openApp
}) => {
    const player = await createPlayer();
    await setBoost(api, player, 5);
    const page = await openApp(player, '/profile');
    await expect(page.getByText('Extending adds 19 hours')).toBeVisible();
    await clickButton(page, 'Extend');
    const timeBeforePurchase = Date.now();

    await clickButton(page, 'Extend for €1.49');

    await expect(page.getByRole('timer').filter({ visible: true }).last()).toHaveText(/^23h 59m left$/);
    const { boost } = await (await player.api.get('/me/billing')).json();
    expect(Date.parse(boost.state_ends_at)).toBeGreaterThanOrEqual(timeBeforePurchase + DAY_MS);
    expect(Date.parse(boost.state_ends_at)).toBeLessThanOrEqual(Date.now() + DAY_MS);
});

test('Pro removes the ads and allows a second account, and its refund asks for a primary', async ({
    api,
    createPlayer,
    openApp
}) => {
    test.slow();
    const player = await createPlayer();
    await linkFakeAccount(api, player);
    await createPost(player, { text: 'First post' });
    await createPost(player, { text: 'Second post' });
    const page = await openApp(player);
    const expectAdCount = async (count) => {
        const contentByTab = { Feed: 'First post', Stats: 'KDA', Store: 'Cinderwake' };
        for (const [tabName, text] of Object.entries(contentByTab)) {
            await openTab(page, tabName);
            await expect(page.getByText(text).first()).toBeVisible();
            await expect(getAds(page)).toHaveCount(count);
        }
    };
    await expectAdCount(1);

    await clickButton(page, 'Remove ads');
    await clickButton(page, BUY_YEARLY);
    await clickButton(page, 'Done');
    await expectAdCount(0);

    await openTab(page, 'Profile');
    await clickButton(page, /^Linked accounts/);
    await clickButton(page, 'Link another');
    const consentPage = await openConsentPage(page, 'Link game account');
    await consentPage.getByRole('button', { name: 'Allow' }).click();
    await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(2);
    await clickButton(page, 'Back');
    await openTab(page, 'Store');

    await setLatestPurchaseStatus(api, 'refunded');
    await expect(page.getByText('Your Pro purchase was refunded.')).toBeVisible();
    await clickButton(page, 'Choose');
    await page.getByRole('dialog').getByRole('radio').last().click();

    await expect(page.getByRole('button', { name: 'Choose' })).toHaveCount(0);
    await expect(getAds(page)).toHaveCount(1);
    const { items } = await (await player.api.get('/game-accounts')).json();
    expect(items.find((account) => account.tag === '0707').is_read_only).toBe(true);
});

test('a pending payment grants Pro only once it is paid on the /dev page', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer(), '/pro');
    const panelPage = await page.context().newPage();
    await panelPage.goto(`${API_URL}/dev`);
    await panelPage.getByRole('button', { name: 'pending' }).click();
    await expect(panelPage.getByText('The next checkout is pending')).toBeVisible();
    await clickButton(page, BUY_YEARLY);
    await expect(page.getByText('Waiting for your payment')).toBeVisible();

    await panelPage.reload();
    await panelPage.getByRole('button', { name: 'Pay', exact: true }).click();

    await expect(page.getByRole('heading', { name: 'You’re Pro' })).toBeVisible();
});

test('a receipt that the server could not verify is sent again after a restart', async ({
    api,
    createPlayer,
    openApp
}) => {
    const player = await createPlayer();
    await linkStoreAccount(api, player);
    await setCheckoutOutcome(api, 'unverifiable');
    const page = await openApp(player, '/pro');
    await clickButton(page, BUY_YEARLY);
    await expect(page.getByText('Finishing your purchase')).toBeVisible();
    await page.goto('about:blank');
    await setCheckoutOutcome(api, 'paid');

    await page.goto('/store');

    await expect(page.getByText('Welcome to Offangle Pro.')).toBeVisible();
    await expect(page.getByText('Cinderwake')).toBeVisible();
    await expect(getAds(page)).toHaveCount(0);
});
