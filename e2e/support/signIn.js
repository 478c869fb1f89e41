import { expect, readSignInCode } from './fixtures';

export async function requestSignInCode(page, email) {
    await page.getByRole('textbox', { name: 'Email address' }).fill(email);
    await page.getByRole('button', { name: 'Email me a code' }).click();
    await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function enterSignInCode(page, code) {
    await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

/** Signs in from the sign-in screen with the code that arrives in the mail inbox. */
export async function signInByMail(page, api, email) {
    await requestSignInCode(page, email);
    await enterSignInCode(page, await readSignInCode(api, email));
}

/** Returns a six-digit code that differs from the one last mailed to `email`. */
export async function buildWrongCode(api, email) {
    return (await readSignInCode(api, email)) === '000000' ? '111111' : '000000';
}

/** Fills the required fields of Create Profile, as an entry player from Germany. */
export async function fillProfileForm(page, handle) {
    await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
    await page.getByRole('button', { name: 'Country' }).click();
    await page.getByRole('searchbox').fill('germ');
    await page.getByRole('radio', { name: 'Germany' }).click();
    await page.getByRole('button', { name: 'Region' }).click();
    await page.getByRole('radio', { name: 'Europe (EU)' }).click();
    await page.getByRole('radio', { name: 'Entry' }).click();
}
