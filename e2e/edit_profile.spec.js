import { expect, test } from './support/fixtures';

async function openEditProfile(openApp, player) {
    const page = await openApp(player, '/profile');
    await page.getByRole('button', { name: 'Edit profile' }).click();
    return page;
}

test('a saved bio shows on the profile', async ({ createPlayer, openApp }) => {
    const page = await openEditProfile(openApp, await createPlayer());
    await page.getByRole('textbox', { name: 'Bio' }).fill('Support main. Never tilts.');

    await page.getByRole('button', { name: 'Save changes' }).click();

    await expect(page.getByRole('heading', { name: 'Edit profile' })).toBeHidden();
    await expect(page.getByText('Support main. Never tilts.')).toBeVisible();
});

test('a saved photo becomes the avatar', async ({ createPlayer, openApp }) => {
    const player = await createPlayer();
    const page = await openEditProfile(openApp, player);
    await page.getByRole('button', { name: 'Change avatar' }).click();
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Use a photo' }).click();
    await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() });

    await page.getByRole('button', { name: 'Save changes' }).click();

    await expect(page.getByText('Profile saved')).toBeVisible();
    const { profile } = await (await player.api.get('/me')).json();
    await expect(page.locator(`img[src$="${profile.avatar_url}"]`).first()).toBeAttached();
});

test('Keep editing returns to the unsaved changes', async ({ createPlayer, openApp }) => {
    const page = await openEditProfile(openApp, await createPlayer());
    await page.getByRole('textbox', { name: 'Bio' }).fill('Unsaved bio');
    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('textbox', { name: 'Bio' })).toHaveValue('Unsaved bio');
});

test('Discard leaves without saving', async ({ createPlayer, openApp }) => {
    const page = await openEditProfile(openApp, await createPlayer());
    await page.getByRole('textbox', { name: 'Bio' }).fill('Unsaved bio');
    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('button', { name: 'Discard', exact: true }).click();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
    await expect(page.getByText('Unsaved bio')).toBeHidden();
});
