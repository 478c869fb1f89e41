import { act, screen, userEvent } from '@testing-library/react-native';

import { useChatEvents } from 'Queries/chats';
import { buildPage, buildProfile } from 'Test/builders';
import { buildChat, buildGroup, buildMessage, buildMessageEvent } from 'Test/chatBuilders';
import { renderScreen } from 'Test/renderScreen';

import { ChatsScreen } from '..';

function LiveChatsScreen() {
    useChatEvents();
    return <ChatsScreen />;
}

it('names the sender in the preview of a group and of an own message', async () => {
    const chats = [
        buildGroup({ last_message: buildMessage(1, { body: 'I can\nfill' }) }),
        buildChat({ last_message: buildMessage(1, { body: 'gg', sender: buildProfile() }) })
    ];
    await renderScreen(ChatsScreen, { routes: { 'GET /chats': buildPage(chats) } });

    expect(await screen.findByText('smokebreak: I can fill')).toBeOnTheScreen();
    expect(screen.getByText('You: gg')).toBeOnTheScreen();
});

it('shows a new chat and its unread count when a message arrives', async () => {
    const { server, socket } = await renderScreen(LiveChatsScreen, { routes: { 'GET /chats': buildPage([]) } });
    await screen.findByText('No chats yet');
    server.routes['GET /chats'] = buildPage([buildChat({ last_message: buildMessage(1), unread_count: 1 })]);

    await socket.emit(buildMessageEvent(buildMessage(1)));

    expect(await screen.findByRole('button', { name: /^smokebreak, 1 unread, Message 1/ })).toBeOnTheScreen();
});

it('shows a message that arrives while the list is first loading', async () => {
    let resolvePage;
    const firstPage = new Promise((resolve) => {
        resolvePage = resolve;
    });
    const { server, socket } = await renderScreen(LiveChatsScreen, { routes: { 'GET /chats': () => firstPage } });
    server.routes['GET /chats'] = buildPage([buildChat({ last_message: buildMessage(1) })]);
    jest.useFakeTimers();
    await socket.emit(buildMessageEvent(buildMessage(1)));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    jest.useRealTimers();

    await act(async () => resolvePage(buildPage([])));

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

it('offers to create a group when the Groups filter is empty', async () => {
    const { onNavigate } = await renderScreen(ChatsScreen, {
        routes: { 'GET /chats': ({ query }) => buildPage(query.kind === 'group' ? [] : [buildChat()]) }
    });

    await userEvent.press(screen.getByRole('tab', { name: 'Groups' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Create a group' }));

    expect(onNavigate).toHaveBeenCalledWith('NewChat', { isGroup: true });
});
