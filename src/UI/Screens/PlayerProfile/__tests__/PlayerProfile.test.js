import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { buildPlayerProfile } from 'Test/postBuilders';
import { renderScreen } from 'Test/renderScreen';
import { PlayerProfileScreen } from '..';

const PROFILE_ROUTE = 'GET /users/{user_id}/profile';
const FOLLOW_ROUTE = 'PUT /users/{user_id}/follow';

function renderPlayerProfile(routes) {
    return renderScreen(PlayerProfileScreen, {
        params: { userId: 'user-2' },
        routes: { [PROFILE_ROUTE]: buildPlayerProfile(), 'GET /users/{user_id}/posts': buildPage([]), ...routes }
    });
}

it('shows the follow and the new follower count', async () => {
    const { server } = await renderPlayerProfile({ [FOLLOW_ROUTE]: null });
    const followButton = await screen.findByRole('button', { name: 'Follow' });
    server.routes[PROFILE_ROUTE] = buildPlayerProfile({ is_followed: true, follower_count: 5 });

    fireEvent.press(followButton);

    expect(await screen.findByRole('button', { name: 'Following' })).toBeOnTheScreen();
    expect(screen.getByText('5')).toBeOnTheScreen();
});

it('says why a follow was refused', async () => {
    await renderPlayerProfile({ [FOLLOW_ROUTE]: buildErrorResponse(403, 'follow_blocked') });

    fireEvent.press(await screen.findByRole('button', { name: 'Follow' }));

    expect(await screen.findByText('You can’t follow this player.')).toBeOnTheScreen();
});

it('offers no Follow for a blocked player', async () => {
    await renderPlayerProfile({ [PROFILE_ROUTE]: buildPlayerProfile({ is_blocked: true }) });

    expect(await screen.findByText('You blocked this player')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
});

it('says that a deleted player is gone', async () => {
    await renderPlayerProfile({ [PROFILE_ROUTE]: buildErrorResponse(404, 'user_not_found') });

    expect(await screen.findByText('This player is no longer on Offangle.')).toBeOnTheScreen();
});
