import { sendMessage } from './support/chats';
import { expect, openTab, test } from './support/fixtures';

function getPlayer(page, handle) {
    return page.getByRole('button', { name: new RegExp(`^${handle}, `) });
}

test('two players find each other, invite and chat live', async ({ createPlayer, openApp }) => {
    const inviterPage = await openApp(await createPlayer({ handle: 'offpeak' }), '/stats');
    const inviteePage = await openApp(await createPlayer({ handle: 'smokebreak' }), '/find-duo');
    await expect(getPlayer(inviteePage, 'offpeak')).toBeVisible();

    await openTab(inviterPage, 'Find Duo');
    await getPlayer(inviterPage, 'smokebreak').click();
    await inviterPage.getByRole('button', { name: 'Invite' }).click();
    await sendMessage(inviterPage, 'Up for ranked?');

    await expect(inviteePage.getByRole('button', { name: 'Chats, 1 unread' })).toBeVisible();
    await inviteePage.getByRole('button', { name: 'Notifications, 1 unread' }).click();
    await inviteePage.getByRole('button', { name: /^offpeak invited you to chat/ }).click();
    await expect(inviteePage.getByRole('button', { name: /^offpeak: Up for ranked\?/ })).toBeVisible();
    await sendMessage(inviteePage, 'Give me five');

    await expect(inviterPage.getByRole('button', { name: /^smokebreak: Give me five/ })).toBeVisible();
});

test('filters narrow the list and survive a restart', async ({ createPlayer, openApp }) => {
    const matchingColumns = { rank_tier: 19, region: 'NA', playstyle: 'igl', main_agents: ['Omen'], languages: ['de'] };
    await createPlayer({ ...matchingColumns, handle: 'smokebreak' });
    await createPlayer({ ...matchingColumns, handle: 'camshy', rank_tier: 4 });
    await createPlayer({ ...matchingColumns, handle: 'mossheal', region: 'EU' });
    const page = await openApp(await createPlayer({ rank_tier: 18 }), '/find-duo');

    await page.getByRole('button', { name: 'Filters' }).click();
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('switch', { name: 'Can queue with me' }).click();
    for (const name of ['Omen', 'IGL', 'NA', 'Deutsch']) {
        await sheet.getByRole('radio', { name, exact: true }).click();
    }
    await sheet.getByRole('button', { name: 'Show 1 player' }).click();
    await expect(page.getByText('1 player matches your filters')).toBeVisible();
    await page.reload();

    await expect(page.getByRole('button', { name: 'Filters, 5 active' })).toBeVisible();
    await expect(getPlayer(page, '(smokebreak|camshy|mossheal)')).toHaveText([/smokebreak/]);
});

test('a player who opts out is found only by the whole handle', async ({ createPlayer, openApp }) => {
    const hiddenPage = await openApp(await createPlayer({ handle: 'camshy' }), '/find-duo');
    await hiddenPage.getByRole('button', { name: 'Filters' }).click();
    await hiddenPage.getByRole('switch', { name: 'Show me in Find Duo' }).click();
    await expect(hiddenPage.getByText('You’re hidden')).toBeVisible();

    const page = await openApp(await createPlayer(), '/find-duo');
    await expect(page.getByText('You’re the first one here')).toBeVisible();
    await page.getByRole('button', { name: 'Search by handle' }).click();
    await page.getByRole('searchbox').fill('cam');
    await expect(page.getByText('No player found')).toBeVisible();
    await page.getByRole('searchbox').fill('@CamShy');

    await expect(getPlayer(page, 'camshy')).toBeVisible();
});
