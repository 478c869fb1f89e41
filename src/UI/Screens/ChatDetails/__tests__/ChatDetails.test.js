import { screen, userEvent } from '@testing-library/react-native';

import { buildGroup } from 'Test/chatBuilders';
import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen } from 'Test/renderScreen';

import { ChatDetailsScreen } from '..';

function renderGroupDetails({ group = buildGroup(), routes } = {}) {
    return renderScreen(ChatDetailsScreen, {
        params: { conversationId: 'group-1' },
        routes: { 'GET /chats/{conversation_id}': group, ...routes }
    });
}

it('keeps the typed name when renaming fails', async () => {
    await renderGroupDetails({
        routes: { 'PATCH /groups/{conversation_id}': buildErrorResponse(429, 'rate_limited') }
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Rename group' }));
    await userEvent.type(screen.getByLabelText('Group name'), ' 2');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText(/You’re doing that too often/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Five-stack 2');
});

it('warns the last member that leaving deletes the group', async () => {
    await renderGroupDetails({ group: buildGroup({ other_members: [] }) });

    await userEvent.press(await screen.findByRole('button', { name: 'Leave group' }));

    expect(screen.getByText(/the group and its messages will be deleted/)).toBeOnTheScreen();
});
