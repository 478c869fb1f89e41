import { expect, openTab, setServerReachable, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';
import {
    chooseQueue,
    getMatchRows,
    linkFakeAccount,
    openFirstMatch,
    openStats,
    setProviderSwitch
} from '../support/stats';

const SEASON = { kind: 'season', match_count: 30 };
const PRO_DURATION_MS = 10000;

async function saveTabScreenshots(page, screenshotNamesByTab) {
    for (const [name, screenshotName] of Object.entries(screenshotNamesByTab)) {
        await page.getByRole('tab', { name, exact: true }).click();
        await saveScreenshot(page, screenshotName);
    }
}

test('stats, breakdown and matches', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkFakeAccount(api, player, { kind: 'season' });
    const page = await openStats(openApp, player);
    await expect(getMatchRows(page).first()).toBeVisible();
    await saveScreenshot(page, 'stats');

    await page.getByRole('button', { name: /^More stats/ }).click();
    await saveTabScreenshots(page, { Agents: 'stats_agents', Maps: 'stats_maps', Overview: 'stats_overview' });
    await page.getByRole('button', { name: 'Back' }).click();

    await openFirstMatch(page);
    await saveTabScreenshots(page, { Rounds: 'match_rounds', Duels: 'match_duels', Scoreboard: 'match_scoreboard' });
    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('button', { name: /^Filter by mode/ }).click();
    await saveScreenshot(page, 'stats_mode_sheet');
    await page.getByRole('radio', { name: /^Overview/ }).click();
    await page.getByRole('button', { name: /^More stats/ }).hover();
    await page.mouse.wheel(0, 700);
    await saveScreenshot(page, 'stats_matches');
});

test('deathmatch', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkFakeAccount(api, player, SEASON);
    const page = await openStats(openApp, player);
    await chooseQueue(page, 'Deathmatch');
    await saveScreenshot(page, 'stats_deathmatch');

    await openFirstMatch(page);
    await saveTabScreenshots(page, { Rounds: 'match_deathmatch_rounds', Scoreboard: 'match_deathmatch' });
});

test('stats without an account, then without matches', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    const page = await openStats(openApp, player);
    await expect(page.getByText('See how you’re playing')).toBeVisible();
    await saveScreenshot(page, 'stats_no_account');

    await linkFakeAccount(api, player, { kind: 'season', match_count: 0 });
    const linkedPage = await openStats(openApp, player);
    await expect(linkedPage.getByText('No matches yet')).toBeVisible();
    await saveScreenshot(linkedPage, 'stats_no_matches');
});

test('first sync', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkFakeAccount(api, player, { ...SEASON, isSynced: false });
    const page = await openApp(player);
    // The fake provider finishes too quickly to be seen, so the sync is held at its start.
    const sync = { status: 'syncing', stored_count: 0, processed_count: 0, total_count: 60, resume_at: null };
    await page.route('**/sync', (route) => route.fulfill({ json: sync }));
    await openTab(page, 'Stats');
    await expect(page.getByText('0 of 60')).toBeVisible();
    await saveScreenshot(page, 'state_loading');
});

test('provider down, expired link and offline', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkFakeAccount(api, player, SEASON);
    await setProviderSwitch(api, 'timeout', true);
    const page = await openStats(openApp, player);
    await expect(page.getByText('Couldn’t fetch new matches')).toBeVisible();
    await saveScreenshot(page, 'stats_provider_down');

    await setServerReachable(page, false);
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('New matches sync when you’re back.')).toBeVisible();
    await saveScreenshot(page, 'stats_offline');

    await setProviderSwitch(api, 'timeout', false);
    await setProviderSwitch(api, 'token_rejected', true);
    await setServerReachable(page, true);
    await expect(page.getByText('The link has expired, so new matches can’t sync.')).toBeVisible();
    await saveScreenshot(page, 'state_reconnect');
});

test('read-only account', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer({ pro_until: new Date(Date.now() + PRO_DURATION_MS).toISOString() });
    const primary = await linkFakeAccount(api, player);
    await linkFakeAccount(api, player, { game_name: '새벽별의 긴 이름입니다' });
    await expect.poll(async () => (await (await player.api.get('/me')).json()).is_pro).toBe(false);
    await player.api.put('/game-accounts/primary', { data: { account_id: primary.id } });
    const page = await openStats(openApp, player);

    await page.getByRole('button', { name: /^Switch account/ }).click();
    await page.getByRole('radio', { name: /^새벽별/ }).click();
    await expect(page.getByText('Saved stats')).toBeVisible();
    await saveScreenshot(page, 'stats_read_only');
});
