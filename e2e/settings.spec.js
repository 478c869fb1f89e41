import { expect, openTab, test } from './support/fixtures';
import { addVirtualAuthenticator } from './support/passkeys';
import { signInByMail } from './support/signIn';

async function openSettings(page) {
    await openTab(page, 'Profile');
    await page.getByRole('button', { name: 'Settings' }).click();
}

async function signOut(page) {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
}

async function addPasskey(page) {
    await addVirtualAuthenticator(page);
    await page.getByRole('button', { name: 'Add a passkey' }).click();
    await expect(page.getByText('Passkey added')).toBeVisible();
}

async function getSessionStatus(player) {
    return (await player.api.get('/me', { failOnStatusCode: false })).status();
}

test('a passkey from the offer signs in with no email typed, and its assertion cannot be replayed', async ({
    api,
    createPlayer,
    openApp
}) => {
    const { email } = await createPlayer();
    const page = await openApp();
    await signInByMail(page, api, email);
    await addPasskey(page);
    await openSettings(page);
    await signOut(page);
    await page.goto('/');

    const assertionRequest = page.waitForRequest('**/passkey-sessions');
    await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

    await openSettings(page);
    await expect(page.getByText(email)).toBeVisible();
    const replay = await api.post('/passkey-sessions', {
        data: (await assertionRequest).postDataJSON(),
        failOnStatusCode: false
    });
    expect((await replay.json()).code).toBe('passkey_challenge_expired');
});

test('a removed passkey no longer signs in', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer());
    await openSettings(page);
    await page.getByRole('button', { name: /^Passkeys/ }).click();
    await addPasskey(page);
    await page.getByRole('button', { name: 'Options for Passkey' }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();
    await page.getByRole('button', { name: 'Remove passkey' }).click();
    await expect(page.getByText('Skip the email code')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await signOut(page);

    await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

    await expect(page.getByText('That passkey was removed from Offangle')).toBeVisible();
});

test('signing out ends the session on the server', async ({ createPlayer, openApp }) => {
    const player = await createPlayer();
    const page = await openApp(player);
    await openSettings(page);

    await signOut(page);

    expect(await getSessionStatus(player)).toBe(401);
});

test('deleting the account signs out every phone, and the address starts a new account', async ({
    api,
    createPlayer,
    openApp
}) => {
    const player = await createPlayer();
    const otherPhone = await openApp(player, '/settings');
    await expect(otherPhone.getByText(player.email)).toBeVisible();
    const page = await openApp(player, '/settings');
    await page.getByRole('button', { name: 'Delete account' }).click();
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');

    await page.getByRole('button', { name: 'Delete forever' }).click();

    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    await expect(otherPhone.getByRole('button', { name: 'Email me a code' })).toBeVisible();
    await signInByMail(page, api, player.email);
    await expect(page.getByRole('heading', { name: 'Create your profile' })).toBeVisible();
});
