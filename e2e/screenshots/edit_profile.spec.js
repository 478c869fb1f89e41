import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

test('edit profile', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer({ handle: 'aim_lab7' }), '/profile');
    await page.getByRole('button', { name: 'Edit profile' }).click();
    await page.getByRole('textbox', { name: 'Bio' }).fill('Entry player, weeknights after 20:00.');
    await page.getByRole('radio', { name: 'Terraces' }).click();
    await saveScreenshot(page, 'edit_profile');

    await page.getByRole('button', { name: 'Change avatar' }).click();
    await expect(page.getByRole('button', { name: 'Use a photo' })).toBeVisible();
    await saveScreenshot(page, 'edit_profile_avatars');

    await page.getByRole('radio', { name: 'Fox' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
    await saveScreenshot(page, 'edit_profile_discard');
});
