import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

test('find duo and notifications', async ({ api, createPlayer, openApp }) => {
    test.slow();
    await api.post('/dev/seed', { timeout: 0 });
    const page = await openApp(await createPlayer({ handle: 'offpeak' }), '/find-duo');
    const sheet = page.getByRole('dialog');

    await page.getByRole('button', { name: 'Filters' }).click();
    await saveScreenshot(page, 'filter_sheet_default');
    // A press moves the nearer end of the range.
    for (const name of ['Gold', 'Platinum', 'Immortal', 'Ascendant']) {
        await sheet.getByRole('button', { name }).click();
    }
    for (const name of ['EU', 'English']) {
        await sheet.getByRole('radio', { name, exact: true }).click();
    }
    await expect(sheet.getByRole('button', { name: /^Show \d/ })).toBeVisible();
    await saveScreenshot(page, 'filter_sheet');
    await sheet.getByRole('button', { name: /^Show \d/ }).click();
    await expect(sheet).toBeHidden();
    await expect(page.getByText('Recently active')).toBeVisible();
    await saveScreenshot(page, 'find_duo');

    await page.getByRole('button', { name: 'Region: EU' }).click();
    await saveScreenshot(page, 'filter_sheet_region');
    await sheet.getByRole('radio', { name: 'KR' }).click();
    await sheet.getByRole('button', { name: /^Apply/ }).click();
    await expect(sheet).toBeHidden();
    await saveScreenshot(page, 'find_duo_no_matches');

    await page.getByRole('button', { name: 'Search by handle' }).click();
    await page.getByRole('searchbox').fill('d');
    await expect(page.getByRole('button', { name: /^dartwise/ })).toBeVisible();
    await saveScreenshot(page, 'find_duo_search');

    await page.getByRole('button', { name: /^Notifications/ }).click();
    await expect(page.getByText('followed you').first()).toBeVisible();
    await saveScreenshot(page, 'notifications');

    await page.getByRole('button', { name: 'Notification settings' }).click();
    await page.getByRole('switch', { name: 'Likes' }).click();
    await saveScreenshot(page, 'notification_settings');

    await createPlayer({ handle: 'WWWWWWWWWWWWWWWWWWWW', rank_tier: 22, main_agents: ['Brimstone'] });
    const narrowPage = await openApp(await createPlayer({ is_listed_in_duo_search: false }), '/find-duo');
    await narrowPage.setViewportSize({ width: 320, height: 844 });
    await expect(narrowPage.getByText('Recently active')).toBeVisible();
    await saveScreenshot(narrowPage, 'find_duo_narrow_hidden');

    await narrowPage.getByRole('button', { name: 'Notifications' }).click();
    await expect(narrowPage.getByText('Nothing new yet')).toBeVisible();
    await saveScreenshot(narrowPage, 'notifications_empty');
});
