import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, buildProfile } from 'Test/builders';
import { buildPlayerProfile, buildPost } from 'Test/postBuilders';
import { renderScreen } from 'Test/renderScreen';
import { ProfileScreen } from '..';

function renderProfile() {
    return renderScreen(ProfileScreen, {
        routes: {
            'GET /users/{user_id}/profile': buildPlayerProfile({ user: buildProfile(), post_count: 1 }),
            'GET /users/{user_id}/posts': buildPage([buildPost({ author: buildProfile(), text: 'My own post' })]),
            'GET /game-accounts': { items: [{ id: 'account-1', game_name: 'Halcyon', tag: '0707' }] }
        }
    });
}

it('shows the user’s details, linked account and posts', async () => {
    await renderProfile();

    for (const text of ['DE · EU · English, Deutsch', 'Halcyon#0707', '1 post', 'My own post']) {
        expect(await screen.findByText(text)).toBeOnTheScreen();
    }
});

it.each([
    ['Edit profile', 'EditProfile'],
    ['Settings', 'Settings'],
    ['Linked accounts', 'GameAccounts']
])('opens %s', async (name, routeName) => {
    const { onNavigate } = await renderProfile();

    fireEvent.press(await screen.findByRole('button', { name }));

    expect(onNavigate).toHaveBeenCalledWith(routeName, undefined);
});
