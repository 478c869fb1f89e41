import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';
import { buildWrongCode, enterSignInCode, fillProfileForm, requestSignInCode, signInByMail } from '../support/signIn';

const EMAIL = 'new.player@example.com';

test('sign-in', async ({ api, openApp }) => {
    const page = await openApp();
    await expect(page.getByRole('link', { name: 'Terms' })).toBeVisible();
    await saveScreenshot(page, 'sign_in');

    await requestSignInCode(page, EMAIL);
    await enterSignInCode(page, '482');
    await saveScreenshot(page, 'verify_code');

    await enterSignInCode(page, await buildWrongCode(api, EMAIL));
    await expect(page.getByRole('alert')).toBeVisible();
    await saveScreenshot(page, 'verify_code_wrong');
});

test('create profile', async ({ api, openApp }) => {
    const page = await openApp();
    await signInByMail(page, api, EMAIL);
    await expect(page.getByRole('heading', { name: 'Create your profile' })).toBeVisible();
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page.getByText('Choose a handle.')).toBeVisible();
    await saveScreenshot(page, 'create_profile_errors');

    await fillProfileForm(page, 'aim_lab7');
    await page.getByRole('checkbox', { name: 'Deutsch' }).click();
    await page.getByRole('checkbox', { name: 'Jett' }).click();
    await page.getByRole('checkbox', { name: 'Omen' }).click();
    await page.getByRole('textbox', { name: 'Handle' }).click();
    await expect(page.getByText('Available')).toBeVisible();
    await saveScreenshot(page, 'create_profile');

    for (const [buttonName, screenshotName] of [
        ['Change avatar', 'create_profile_avatars'],
        ['Country', 'create_profile_countries'],
        ['More languages', 'create_profile_languages']
    ]) {
        await page.getByRole('button', { name: buttonName }).click();
        await expect(page.getByRole('dialog')).toBeVisible();
        await saveScreenshot(page, screenshotName);
        await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
        await expect(page.getByRole('dialog')).toBeHidden();
    }
});
