import { screen } from '@testing-library/react-native';

import { buildPage, buildProfile } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { pressButton } from 'Test/pressButton';
import { renderScreen } from 'Test/renderScreen';
import { BlockedUsersScreen } from '..';

const BLOCK = { user: buildProfile({ id: 'user-2', handle: 'kitsu_peek' }), created_at: '2026-01-04T12:00:00Z' };

function renderBlockedUsers(unblockResponse) {
    return renderScreen(BlockedUsersScreen, {
        routes: { 'GET /me/blocks': buildPage([BLOCK]), 'DELETE /users/{user_id}/block': unblockResponse }
    });
}

it('shows the empty state after the last player is unblocked', async () => {
    const { server } = await renderBlockedUsers(null);
    await screen.findByText('kitsu_peek');
    server.routes['GET /me/blocks'] = buildPage([]);

    await pressButton('Unblock kitsu_peek');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

it('keeps the player when unblocking is refused', async () => {
    await renderBlockedUsers(buildErrorResponse(429, 'rate_limited'));

    await pressButton('Unblock kitsu_peek');

    expect(await screen.findByText(/too often/)).toBeOnTheScreen();
    expect(screen.getByText('kitsu_peek')).toBeOnTheScreen();
});
