import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCurrentUser, buildPage, buildProfile } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen, setOnline } from 'Test/renderScreen';

import { FindDuoScreen } from '..';

function buildPlayer(handle, overrides) {
    return { ...buildProfile({ id: `id-${handle}`, handle }), is_boosted: false, ...overrides };
}

function renderFindDuo({ players = [buildPlayer('Tripwyre')], routes, user } = {}) {
    return renderScreen(FindDuoScreen, {
        user,
        routes: {
            'GET /players': buildPage(players),
            'GET /players/count': { count: players.length, has_more: false },
            ...routes
        }
    });
}

async function press(role, name) {
    await userEvent.press(await screen.findByRole(role, { name }));
}

it('labels boosted players and lists them in their own section', async () => {
    await renderFindDuo({ players: [buildPlayer('smokebreak', { is_boosted: true }), buildPlayer('Tripwyre')] });

    expect(await screen.findByRole('button', { name: /^smokebreak, Boosted, Gold 2/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Tripwyre, Gold 2/ })).toBeOnTheScreen();
    expect(screen.getByText('Recently active')).toBeOnTheScreen();
});

it('opens the profile of a pressed player', async () => {
    const { onNavigate } = await renderFindDuo();

    await press('button', /^Tripwyre/);

    expect(onNavigate).toHaveBeenCalledWith('PlayerProfile', { userId: 'id-Tripwyre' });
});

it('shows a capped count as a lower bound', async () => {
    await renderFindDuo({ routes: { 'GET /players/count': { count: 200, has_more: true } } });

    expect(await screen.findByText('200+ players to meet')).toBeOnTheScreen();
});

it('counts the draft in the sheet and filters the list on applying it', async () => {
    const countPlayers = ({ query }) => ({ count: query.playstyle ? 4 : 9, has_more: false });
    const { server } = await renderFindDuo({ routes: { 'GET /players/count': countPlayers } });

    await press('button', 'Filters');
    await press('radio', 'IGL');
    await press('switch', 'Can queue with me');
    await press('button', 'Show 4 players');

    await waitFor(() => expect(server.getRequests('GET /players')).toHaveLength(2));
    expect(server.getRequests('GET /players')[1].query).toEqual({
        min_tier: '0',
        max_tier: '27',
        can_queue_with_me: 'true',
        playstyle: 'igl'
    });
    expect(screen.getByRole('button', { name: 'Filters, 2 active' })).toBeOnTheScreen();
});

it('resets only the section that its chip opened', async () => {
    await renderFindDuo();
    await press('checkbox', 'Can queue with me');

    await press('button', 'Region');
    await press('radio', 'KR');
    await press('button', 'Reset');
    await press('button', 'Show 1 player');

    expect(await screen.findByRole('button', { name: 'Filters, 1 active' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Region' })).toBeOnTheScreen();
});

it('offers to clear filters that match nobody', async () => {
    const listPlayers = ({ query }) => buildPage(query.can_queue_with_me === 'true' ? [] : [buildPlayer('Tripwyre')]);
    await renderFindDuo({ routes: { 'GET /players': listPlayers } });
    await press('checkbox', 'Can queue with me');

    await press('button', 'Clear filters');

    expect(await screen.findByRole('button', { name: /^Tripwyre/ })).toBeOnTheScreen();
});

it('searches by handle without the filters', async () => {
    const listPlayers = ({ query }) => buildPage(query.handle === 'moss' ? [buildPlayer('mossheal')] : []);
    const { server } = await renderFindDuo({ routes: { 'GET /players': listPlayers } });
    await press('checkbox', 'Can queue with me');

    await press('button', 'Search by handle');
    await userEvent.paste(screen.getByRole('searchbox'), ' moss ');

    expect(await screen.findByRole('button', { name: /^mossheal/ })).toBeOnTheScreen();
    expect(server.getRequests('GET /players').at(-1).query).toEqual({ handle: 'moss' });
});

it('lets a hidden player list themselves again', async () => {
    const { server } = await renderFindDuo({
        user: buildCurrentUser({ is_listed_in_duo_search: false }),
        routes: { 'PUT /me/duo-listing': buildCurrentUser() }
    });

    await press('button', 'Show me');

    await waitFor(() => expect(screen.queryByText('You’re hidden')).toBeNull());
    expect(server.getRequests('PUT /me/duo-listing')[0].body).toEqual({ is_listed: true });
});

it('loads the list on trying again after a failure', async () => {
    const { server } = await renderFindDuo({ routes: { 'GET /players': buildErrorResponse(422, 'invalid_request') } });
    await screen.findByRole('button', { name: 'Try again' });

    server.routes['GET /players'] = buildPage([buildPlayer('Tripwyre')]);
    await press('button', 'Try again');

    expect(await screen.findByRole('button', { name: /^Tripwyre/ })).toBeOnTheScreen();
});

it('keeps the loaded players while offline', async () => {
    await renderFindDuo();
    await screen.findByRole('button', { name: /^Tripwyre/ });

    await setOnline(false);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Tripwyre/ })).toBeOnTheScreen();
});
