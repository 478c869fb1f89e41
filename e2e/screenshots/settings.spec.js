import { expect, test } from '../support/fixtures';
import { addVirtualAuthenticator } from '../support/passkeys';
import { saveScreenshot } from '../support/screenshots';
import { signInByMail } from '../support/signIn';

const SMALL_VIEWPORT = { width: 320, height: 640 };

async function pressButton(page, name) {
    await page.getByRole('button', { name }).click();
}

test('settings', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer({ handle: 'aim_lab7' }), '/settings');
    await expect(page.getByText('None linked yet')).toBeVisible();
    await saveScreenshot(page, 'settings');

    await pressButton(page, /^About/);
    await expect(page.getByText('Contact support')).toBeVisible();
    await saveScreenshot(page, 'about');
    await pressButton(page, 'Back');

    await pressButton(page, 'Sign out');
    await expect(page.getByRole('dialog')).toBeVisible();
    await saveScreenshot(page, 'settings_sign_out');
    await pressButton(page, 'Cancel');

    await pressButton(page, 'Delete account');
    await saveScreenshot(page, 'delete_account');
    await pressButton(page, 'Delete my account');
    await expect(page.getByRole('dialog')).toBeVisible();
    await saveScreenshot(page, 'delete_account_confirmation');
});

test('settings of a Pro moderator on a small phone', async ({ createPlayer, openApp }) => {
    const proUntil = new Date(Date.now() + 30 * 24 * 60 * 60 * 1000).toISOString();
    const player = await createPlayer({ handle: 'the_longest_handle20', role: 'moderator', pro_until: proUntil });
    const page = await openApp(player, '/settings');
    await page.setViewportSize(SMALL_VIEWPORT);
    await expect(page.getByText('None linked yet')).toBeVisible();
    await saveScreenshot(page, 'settings_small');
});

test('passkeys', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer(), '/settings');
    await addVirtualAuthenticator(page);
    await pressButton(page, /^Passkeys/);
    await expect(page.getByText('Skip the email code')).toBeVisible();
    await saveScreenshot(page, 'passkeys_empty');

    await pressButton(page, 'Add a passkey');
    await pressButton(page, 'Options for Passkey');
    await pressButton(page, 'Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('My phone');
    await saveScreenshot(page, 'passkeys_rename');

    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
    await saveScreenshot(page, 'passkeys');
});

test('passkey offer', async ({ api, createPlayer, openApp }) => {
    const { email } = await createPlayer();
    const page = await openApp();
    await signInByMail(page, api, email);
    await expect(page.getByText('Sign in faster next time')).toBeVisible();
    await saveScreenshot(page, 'passkey_offer');

    await page.setViewportSize(SMALL_VIEWPORT);
    await saveScreenshot(page, 'passkey_offer_small');
});
