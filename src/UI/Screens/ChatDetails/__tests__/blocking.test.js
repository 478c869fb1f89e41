import { screen } from '@testing-library/react-native';

import { buildChat, FRIEND } from 'Test/chatBuilders';
import { buildPlayerProfile } from 'Test/postBuilders';
import { pressButton } from 'Test/pressButton';
import { renderScreen } from 'Test/renderScreen';
import { ChatDetailsScreen } from '..';

const PROFILE_ROUTE = 'GET /users/{user_id}/profile';

it('offers Unblock after blocking the other member of a direct chat', async () => {
    const { server } = await renderScreen(ChatDetailsScreen, {
        params: { conversationId: 'chat-1' },
        routes: {
            'GET /chats/{conversation_id}': buildChat(),
            'PUT /users/{user_id}/block': null,
            [PROFILE_ROUTE]: buildPlayerProfile({ user: FRIEND })
        }
    });
    await pressButton(`Block ${FRIEND.handle}`);
    server.routes[PROFILE_ROUTE] = buildPlayerProfile({ user: FRIEND, is_blocked: true });

    await pressButton('Block');

    expect(await screen.findByRole('button', { name: `Unblock ${FRIEND.handle}` })).toBeOnTheScreen();
});
