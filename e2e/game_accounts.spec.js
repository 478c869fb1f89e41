import { expect, openTab, test } from './support/fixtures';
import { buildProColumns } from './support/media';
import { fillProfileForm, signInByMail } from './support/signIn';
import { clickButton, linkStoreAccount, openConsentPage, setProviderSwitch } from './support/store';

async function openGameAccounts(openApp, player) {
    const page = await openApp(player, '/profile');
    await clickButton(page, /^Linked accounts/);
    return page;
}

async function startLink(page) {
    await clickButton(page, 'Link game account');
    await expect(page.getByRole('heading', { name: 'Link your game account' })).toBeVisible();
    return openConsentPage(page, 'Link game account');
}

test('acceptance 1: a new player sees Feed, Stats and Store placeholders that prompt to link an account', async ({
    api,
    openApp
}) => {
    const page = await openApp();
    await signInByMail(page, api, 'new.player@example.com');
    await fillProfileForm(page, 'aim_lab7');
    await clickButton(page, 'Continue');

    await clickButton(page, 'Not now');

    const placeholderTitles = {
        Feed: 'No posts yet',
        Stats: 'See how you’re playing',
        Store: 'See what’s in your store'
    };
    for (const [tabName, title] of Object.entries(placeholderTitles)) {
        await openTab(page, tabName);
        await expect(page.getByRole('heading', { name: title })).toBeVisible();
        await expect(page.getByRole('button', { name: 'Link game account' })).toBeVisible();
    }
});

test('acceptance 2: a second link on the free plan shows the Pro upsell and starts no link', async ({
    api,
    createPlayer,
    openApp
}) => {
    const player = await createPlayer();
    await linkStoreAccount(api, player);
    const page = await openGameAccounts(openApp, player);
    const consentRequests = [];
    page.on('request', (request) => request.url().endsWith('/consents') && consentRequests.push(request));

    await clickButton(page, 'Link another');

    await expect(page.getByRole('dialog', { name: 'Link more accounts with Pro' })).toBeVisible();
    expect(consentRequests).toEqual([]);
    expect(page.context().pages()).toHaveLength(1);
});

test('allowing access on the consent page links the account and shows its store', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer());
    const consentPage = await startLink(page);

    await consentPage.getByRole('button', { name: 'Allow' }).click();

    await expect(page.getByText(/^Halcyon#\d{4} · EU$/)).toBeVisible();
    await expect(page.getByText('Cinderwake')).toBeVisible();
});

test('denying access links nothing and says so', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer());
    const consentPage = await startLink(page);

    await consentPage.getByRole('button', { name: 'Deny' }).click();

    await expect(page.getByText('You didn’t allow access, so nothing was linked.')).toBeVisible();
});

test('reconnecting an expired account brings its store back', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkStoreAccount(api, player);
    await setProviderSwitch(api, 'token_rejected', true);
    const page = await openApp(player);
    const consentPage = await openConsentPage(page, 'Reconnect');

    await consentPage.getByRole('button', { name: 'Allow' }).click();

    await expect(page.getByText('Cinderwake')).toBeVisible();
    await expect(page.getByText('Reconnect your game account')).toBeHidden();
});

test('the account chosen on Store is shown on Stats and after a restart', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer(buildProColumns());
    await linkStoreAccount(api, player);
    await linkStoreAccount(api, player, { game_name: 'Afterblink', kind: 'season', match_count: 0 });
    const page = await openApp(player);

    await clickButton(page, 'Switch account, Halcyon#0707');
    await page.getByRole('radio', { name: /Afterblink/ }).click();
    await expect(page.getByText('Featured bundle')).toBeVisible();
    await page.goto('/stats');

    await expect(page.getByRole('button', { name: 'Switch account, Afterblink#0707' })).toBeVisible();
});

test('unlinking the only account brings back the Store placeholder', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkStoreAccount(api, player);
    const page = await openApp(player);
    await expect(page.getByText('Cinderwake')).toBeVisible();
    await openTab(page, 'Profile');
    await clickButton(page, /^Linked accounts/);

    await clickButton(page, 'Options for Halcyon#0707');
    await clickButton(page, 'Unlink');
    await page.getByRole('dialog', { name: 'Unlink Halcyon#0707?' }).getByRole('button', { name: 'Unlink' }).click();
    await expect(page.getByText('No account linked yet')).toBeVisible();
    await clickButton(page, 'Back');
    await openTab(page, 'Store');

    await expect(page.getByText('See what’s in your store')).toBeVisible();
});
