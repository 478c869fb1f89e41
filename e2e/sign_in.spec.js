import { expect, readSignInCode, test } from './support/fixtures';
import { buildWrongCode, enterSignInCode, fillProfileForm, requestSignInCode, signInByMail } from './support/signIn';

const EMAIL = 'new.player@example.com';

test('a new player signs in by mail and creates a profile', async ({ api, openApp }) => {
    const page = await openApp();
    await signInByMail(page, api, EMAIL);
    await fillProfileForm(page, 'aim_lab7');

    await page.getByRole('button', { name: 'Continue' }).click();

    await expect(page.getByText('Step 2 of 2')).toBeVisible();
});

test('a returning player reaches the home tabs with a differently cased address', async ({
    api,
    createPlayer,
    openApp
}) => {
    const { email } = await createPlayer();
    const page = await openApp();
    await requestSignInCode(page, ` ${email.toUpperCase()} `);

    await enterSignInCode(page, (await readSignInCode(api, email)).replace(/^\d{3}/, '$& '));

    await expect(page.getByRole('tab', { name: 'Store', exact: true })).toBeVisible();
});

test('a new code signs in after five wrong attempts have used up the first', async ({ api, openApp }) => {
    const page = await openApp();
    await requestSignInCode(page, EMAIL);
    const wrongCode = await buildWrongCode(api, EMAIL);
    for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) {
        await enterSignInCode(page, wrongCode);
        await expect(page.getByRole('textbox', { name: '6-digit code' })).toHaveValue('');
    }
    await enterSignInCode(page, wrongCode);
    await expect(page.getByText('Too many wrong tries')).toBeVisible();

    await page.getByRole('button', { name: 'Send a new code' }).click();
    await expect(page.getByText('New code sent')).toBeVisible();
    await enterSignInCode(page, await readSignInCode(api, EMAIL));

    await expect(page.getByRole('heading', { name: 'Create your profile' })).toBeVisible();
});

test('a handle in use is reported whatever its case', async ({ api, createPlayer, openApp }) => {
    await createPlayer({ handle: 'aim_lab7' });
    const page = await openApp();
    await signInByMail(page, api, EMAIL);

    await page.getByRole('textbox', { name: 'Handle' }).fill('AIM_LAB7');

    await expect(page.getByText('That handle is taken')).toBeVisible();
});
