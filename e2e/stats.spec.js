import { expect, openTab, test } from './support/fixtures';
import {
    chooseQueue,
    getMatchRows,
    linkFakeAccount,
    openFirstMatch,
    openStats,
    setProviderSwitch
} from './support/stats';

// Profile shows the same tile, and an inactive tab stays mounted but hidden from screen readers.
const getSampleKda = (page) => page.locator('[aria-label="KDA: 25.0"]:not([aria-hidden="true"] *)');

test('acceptance 4: a 20/0/5 match shows a KDA of 25.0', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkFakeAccount(api, player, { isSynced: false });

    const page = await openStats(openApp, player);

    await expect(getSampleKda(page)).toBeVisible();
    await expect(getMatchRows(page)).toContainText('20 / 0 / 5');
});

test('acceptance 5: a match shows its scoreboard, rounds and duels', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkFakeAccount(api, player);
    const page = await openStats(openApp, player);

    await openFirstMatch(page);
    await expect(page.getByLabel(/^You, Halcyon, Jett, ACS \d+, 20 kills, 0 deaths, 5 assists/)).toBeVisible();
    await expect(page.getByLabel(/, ACS \d+, \d+ kills?,/)).toHaveCount(10);

    await page.getByRole('tab', { name: 'Rounds' }).click();
    await expect(page.getByLabel(/^Round \d+, Your team won/)).toHaveCount(13);

    await page.getByRole('tab', { name: 'Duels' }).click();
    await expect(page.getByText('You won 20 of 20 duels')).toBeVisible();
    await expect(page.getByLabel(/^Against /)).toHaveCount(5);
});

test('acceptance 12: a provider 401 shows Reconnect above the saved stats', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkFakeAccount(api, player);
    const page = await openApp(player);
    await openTab(page, 'Profile');
    await setProviderSwitch(api, 'token_rejected', true);

    await openTab(page, 'Stats');

    await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
    await expect(page.getByText('Saved stats')).toBeVisible();
    await expect(getSampleKda(page)).toBeVisible();
});

test('a new match appears when Stats is opened again', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    const account = await linkFakeAccount(api, player);
    const page = await openStats(openApp, player);
    await expect(getMatchRows(page)).toHaveCount(1);
    await openTab(page, 'Profile');

    await api.post('/dev/provider/played-matches', { data: { player_id: account.player_id } });
    await openTab(page, 'Stats');

    await expect(getMatchRows(page)).toHaveCount(2);
});

test('the mode filter applies to the figures and the list', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkFakeAccount(api, player, { kind: 'season', match_count: 20 });
    const page = await openStats(openApp, player);

    await chooseQueue(page, 'Deathmatch');

    await expect(page.getByText('Deathmatch · 1 match')).toBeVisible();
    await expect(getMatchRows(page)).toHaveCount(1);
});
