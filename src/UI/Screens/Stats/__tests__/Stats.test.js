import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from 'Test/builders';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { buildFigures, buildMatchCard, buildStats, buildSync } from 'Test/statsBuilders';
import { buildGameAccount, buildGameAccountList } from 'Test/storeBuilders';
import { StatsScreen } from '..';

const STATS_ROUTE = 'GET /game-accounts/{account_id}/stats';
const MATCHES_ROUTE = 'GET /game-accounts/{account_id}/matches';
const SYNC_ROUTE = 'GET /game-accounts/{account_id}/sync';
const START_SYNC_ROUTE = 'POST /game-accounts/{account_id}/sync';
const MATCH_PAGE = buildPage([{ ...buildMatchCard(), match_id: 'match-1' }]);
const NO_HISTORY_ROUTES = {
    [STATS_ROUTE]: buildStats({ acts: [], queues: [], match_count: 0 }),
    [MATCHES_ROUTE]: buildPage([])
};
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

function renderStats({ account, sync, routes } = {}) {
    const syncedAt = new Date(Date.now() - TWO_HOURS_MS).toISOString();
    return renderScreen(StatsScreen, {
        routes: {
            'GET /game-accounts': buildGameAccountList([
                buildGameAccount({ id: 'account-1', last_synced_at: syncedAt, ...account })
            ]),
            [STATS_ROUTE]: buildStats(),
            [MATCHES_ROUTE]: MATCH_PAGE,
            [SYNC_ROUTE]: buildSync(sync),
            [START_SYNC_ROUTE]: buildSync(sync),
            ...routes
        }
    });
}

it('prompts to link an account when none is linked', async () => {
    await renderStats({ routes: { 'GET /game-accounts': buildGameAccountList([]) } });

    expect(await screen.findByRole('button', { name: 'Link game account' })).toBeOnTheScreen();
});

it('opens a match', async () => {
    const { onNavigate } = await renderStats();

    fireEvent.press(await screen.findByRole('button', { name: /^Ascent, Competitive, Win 13–9, Jett, 20 kills/ }));

    expect(onNavigate).toHaveBeenCalledWith('MatchDetail', { accountId: 'account-1', matchId: 'match-1' });
});

it('shows the final rank and figures of a past act', async () => {
    const pastStats = buildStats({
        rank: { tier: 16, peak_tier: 17, is_current: false },
        figures: buildFigures({ kda: 1.62 })
    });
    await renderStats({
        routes: { [STATS_ROUTE]: ({ query }) => (query.act_id === 'act-2' ? pastStats : buildStats()) }
    });

    fireEvent.press(await screen.findByRole('tab', { name: 'Act 2' }));

    expect(await screen.findByText('1.62')).toBeOnTheScreen();
    expect(screen.getByText('Final rank')).toBeOnTheScreen();
});

it('does not show the previous figures under an act that cannot load offline', async () => {
    await renderStats();
    await screen.findByText('25.0');
    await setOnline(false);

    fireEvent.press(screen.getByRole('tab', { name: 'Act 2' }));

    expect(screen.queryByText('25.0')).toBeNull();
    expect(screen.queryByText('Ascent')).toBeNull();
});

it('shows the saved stats with their age while offline', async () => {
    await renderStats();
    await screen.findByText('25.0');

    await setOnline(false);

    expect(screen.getByRole('alert')).toHaveTextContent(/2 hours ago/);
    expect(screen.getByText('25.0')).toBeOnTheScreen();
});

it('shows the progress of the first sync, and then its matches', async () => {
    const { server } = await renderStats({
        account: { last_synced_at: null },
        sync: { status: 'syncing', stored_count: 0, total_count: 60 },
        routes: NO_HISTORY_ROUTES
    });
    await screen.findByText('0 of 60');

    Object.assign(server.routes, {
        [STATS_ROUTE]: buildStats(),
        [MATCHES_ROUTE]: MATCH_PAGE,
        [SYNC_ROUTE]: buildSync()
    });

    expect(await screen.findByText('Ascent', {}, { timeout: 10000 })).toBeOnTheScreen();
    expect(screen.queryByText('0 of 60')).toBeNull();
});

it('says that there are no matches after an empty sync', async () => {
    await renderStats({ sync: { stored_count: 0 }, routes: NO_HISTORY_ROUTES });

    expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

it('keeps the stats after a failed sync, and retries it', async () => {
    const { server } = await renderStats({ sync: { status: 'failed' } });
    await screen.findByText('25.0');

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(server.getRequests(START_SYNC_ROUTE)).toHaveLength(2));
});

it('says when a rate-limited sync continues', async () => {
    await renderStats({ sync: { status: 'waiting', resume_at: new Date(2030, 0, 1, 20, 6).toISOString() } });

    expect(await screen.findByText('The game’s servers are busy. Continuing at 20:06.')).toBeOnTheScreen();
});

it.each([
    ['expired', { token_status: 'expired' }],
    ['read-only', { is_read_only: true }]
])('shows the saved stats of an account that is %s, without syncing', async (_description, account) => {
    const { server } = await renderStats({ account });

    expect(await screen.findByText('Updated 2 hours ago')).toBeOnTheScreen();
    expect(screen.getByText('25.0')).toBeOnTheScreen();
    expect(server.getRequests(START_SYNC_ROUTE)).toEqual([]);
});
