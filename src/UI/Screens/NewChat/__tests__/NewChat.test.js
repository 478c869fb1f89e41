import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPage, buildProfile } from 'Test/builders';
import { buildChat, buildGroup } from 'Test/chatBuilders';
import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen } from 'Test/renderScreen';

import { NewChatScreen } from '..';

function renderNewChat(params, routes) {
    return renderScreen(NewChatScreen, { params, routes: { 'GET /chats': buildPage([buildChat()]), ...routes } });
}

it('opens the chat with a player found by handle', async () => {
    const { onNavigate } = await renderNewChat(undefined, {
        'GET /players': buildPage([buildProfile({ id: 'user-3', handle: 'mossheal' })]),
        'POST /direct-chats': ({ body }) => buildChat({ id: `chat-with-${body.user_id}` })
    });

    await userEvent.type(screen.getByRole('searchbox'), 'moss');
    await userEvent.press(await screen.findByText('mossheal'));

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Chat', { conversationId: 'chat-with-user-3' }));
});

it('explains a refused invitation', async () => {
    await renderNewChat(undefined, { 'POST /direct-chats': buildErrorResponse(403, 'contact_blocked') });

    await userEvent.press(await screen.findByText('smokebreak'));

    expect(await screen.findByText('You can’t message or invite this player.')).toBeOnTheScreen();
});

it('asks for a name before it creates a group', async () => {
    const { server } = await renderNewChat({ isGroup: true });

    await userEvent.press(await screen.findByRole('checkbox', { name: /smokebreak/ }));
    await userEvent.press(screen.getByRole('button', { name: 'Create group' }));

    expect(await screen.findByText('Give the group a name.')).toBeOnTheScreen();
    expect(server.getRequests('POST /groups')).toEqual([]);
});

it('refuses to select an eleventh member', async () => {
    const members = Array.from({ length: 9 }, (_, index) => buildProfile({ id: `member-${index}` }));
    await renderNewChat(
        { conversationId: 'group-1' },
        { 'GET /chats/{conversation_id}': buildGroup({ other_members: members }) }
    );

    await userEvent.press(await screen.findByRole('checkbox', { name: /smokebreak/ }));

    expect(screen.getByText('A group can have up to 10 players.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to group' })).toBeDisabled();
});
