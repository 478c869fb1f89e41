import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCurrentUser, buildProfile } from 'Test/builders';
import { buildChat, buildMessage, buildMessageEvent, buildMessagePage } from 'Test/chatBuilders';
import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen, setOnline } from 'Test/renderScreen';

import { ChatScreen } from '..';

const MESSAGES_ROUTE = 'GET /conversations/{conversation_id}/messages';
const READ_MARK_ROUTE = 'PUT /conversations/{conversation_id}/read-mark';

function buildOwnMessage({ client_id, body }) {
    return buildMessage(2, { client_id, body, sender: buildProfile() });
}

function acceptMessage(frame) {
    return buildMessageEvent(buildOwnMessage(frame));
}

async function renderChat({ messages = [buildMessage(1)], routes, ...options } = {}) {
    const result = await renderScreen(ChatScreen, {
        params: { conversationId: 'chat-1' },
        routes: {
            'GET /chats/{conversation_id}': buildChat(),
            [MESSAGES_ROUTE]: ({ query }) =>
                buildMessagePage(
                    messages.filter((message) => message.sequence > (query.after_sequence ?? 0)),
                    { last_sequence: messages[0].sequence }
                ),
            [READ_MARK_ROUTE]: null,
            ...routes
        },
        frameHandlers: { message: acceptMessage },
        ...options
    });
    await screen.findByText(messages[0].body);
    return { ...result, messages };
}

function typeMessage(text) {
    return act(async () => fireEvent.changeText(screen.getByLabelText('Message'), text));
}

async function sendMessage(text) {
    await typeMessage(text);
    await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

function scrollHistory(y) {
    const nativeEvent = { contentOffset: { y }, contentSize: { height: 2000 }, layoutMeasurement: { height: 700 } };
    return act(async () => fireEvent.scroll(screen.getByText('Message 1'), { nativeEvent }));
}

function listBodies() {
    return screen.getAllByText(/^Message \d+$/).map((element) => element.props.children);
}

function listReadMarks(server) {
    return server.getRequests(READ_MARK_ROUTE).map((request) => request.body.sequence);
}

afterEach(() => act(async () => focusManager.setFocused(undefined)));

it('shows a message as sending until the server confirms it', async () => {
    const { socket } = await renderChat();
    let confirmMessage;
    socket.frameHandlers.message = (frame) =>
        new Promise((resolve) => {
            confirmMessage = () => resolve(acceptMessage(frame));
        });

    await sendMessage('  On my way ');
    await screen.findByText('Sending…');
    await act(async () => confirmMessage());

    await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
    expect(screen.getAllByText('On my way')).toHaveLength(1);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('retries a refused message with the same id', async () => {
    const { socket } = await renderChat();
    socket.frameHandlers.message = () => Promise.reject({ code: 'messages_too_frequent' });
    await sendMessage('On my way');
    await screen.findByText('Not sent. You’re sending too fast.');
    socket.frameHandlers.message = acceptMessage;

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(screen.queryByText(/Not sent/)).toBeNull());
    const [firstFrame, secondFrame] = socket.getFrames('message');
    expect(secondFrame.client_id).toBe(firstFrame.client_id);
});

it('shows a message as sent when its reply was lost but the server stored it', async () => {
    const { socket, messages } = await renderChat();
    socket.frameHandlers.message = () => new Promise(() => {});
    await sendMessage('On my way');
    await socket.disconnect();
    await screen.findByText('Not sent');
    messages.unshift(buildOwnMessage(socket.getFrames('message')[0]));

    await socket.restore();

    await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());
    expect(screen.getAllByText('On my way')).toHaveLength(1);
});

it('deletes a failed message from its menu', async () => {
    await renderChat({ frameHandlers: { message: () => Promise.reject({ code: 'contact_blocked' }) } });
    await sendMessage('On my way');
    await screen.findByText(/Not sent/);

    await userEvent.press(screen.getByText('On my way'));
    await userEvent.press(screen.getByRole('button', { name: 'Delete message' }));

    await waitFor(() => expect(screen.queryByText('On my way')).toBeNull());
});

it('fetches the messages before a live one that skips a sequence number', async () => {
    const { socket, messages } = await renderChat();
    messages.unshift(buildMessage(3), buildMessage(2));

    await socket.emit(buildMessageEvent(buildMessage(3)));

    await waitFor(() => expect(listBodies()).toEqual(['Message 3', 'Message 2', 'Message 1']));
});

it('fetches what it missed after a resync event', async () => {
    const { socket, messages } = await renderChat();
    messages.unshift(buildMessage(2));

    await socket.emit({ type: 'resync' });

    await waitFor(() => expect(listBodies()).toEqual(['Message 2', 'Message 1']));
});

it('removes a message that was hidden during a disconnection', async () => {
    const { socket, messages } = await renderChat({ messages: [buildMessage(2), buildMessage(1)] });
    await socket.disconnect();
    messages.pop();

    await socket.restore();

    await waitFor(() => expect(listBodies()).toEqual(['Message 2']));
});

it('removes a message that a moderator hid', async () => {
    const { socket } = await renderChat({ messages: [buildMessage(2), buildMessage(1)] });

    await socket.emit({ type: 'message_hidden', conversation_id: 'chat-1', message_id: 'message-1' });

    await waitFor(() => expect(listBodies()).toEqual(['Message 2']));
});

it('marks a message as read only once the app is in the foreground', async () => {
    const { socket, server } = await renderChat();
    await waitFor(() => expect(listReadMarks(server)).toEqual([1]));
    await act(async () => focusManager.setFocused(false));
    await socket.emit(buildMessageEvent(buildMessage(2)));
    await screen.findByText('Message 2');
    expect(listReadMarks(server)).toEqual([1]);

    await act(async () => focusManager.setFocused(true));

    await waitFor(() => expect(listReadMarks(server)).toEqual([1, 2]));
});

it('leaves a message unread while the user reads older ones', async () => {
    const { socket, server } = await renderChat();
    await waitFor(() => expect(listReadMarks(server)).toEqual([1]));
    await scrollHistory(600);
    await socket.emit(buildMessageEvent(buildMessage(2)));
    const jumpButton = await screen.findByRole('button', { name: 'Jump to latest, 1 unread' });
    expect(listReadMarks(server)).toEqual([1]);

    await userEvent.press(jumpButton);

    await waitFor(() => expect(listReadMarks(server)).toEqual([1, 2]));
});

it('disables Send while offline and keeps the text', async () => {
    await renderChat();
    await typeMessage('On my way');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
});

it('disables Send past 1,000 code points', async () => {
    await renderChat();

    await typeMessage('🎯'.repeat(1002));

    expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('copies a game name with one tap', async () => {
    const { services } = await renderChat({ messages: [buildMessage(1, { kind: 'game_name', body: 'Smoke#EUW' })] });

    await userEvent.press(screen.getByText('Smoke#EUW'));

    expect(services.clipboard.setText).toHaveBeenCalledWith('Smoke#EUW');
});

it('offers to link an account when there is no game name to share', async () => {
    const { onNavigate } = await renderChat({ routes: { 'GET /game-accounts': { items: [] } } });

    await userEvent.press(screen.getByRole('button', { name: 'Share game name' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Link game account' }));

    expect(onNavigate).toHaveBeenCalledWith('LinkAccount', undefined);
});

it('reports a message from its long-press menu', async () => {
    const { onNavigate } = await renderChat();

    await userEvent.longPress(screen.getByText('Message 1'));
    await userEvent.press(screen.getByRole('button', { name: 'Report message' }));

    expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'message', targetId: 'message-1' });
});

it('replaces the input with an explanation in a blocked chat', async () => {
    await renderChat({ routes: { 'GET /chats/{conversation_id}': buildChat({ is_blocked: true }) } });

    expect(screen.getByText('You can’t message this player.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
});

it('replaces the input with an explanation for a banned user', async () => {
    await renderChat({ user: buildCurrentUser({ is_banned: true }) });

    expect(screen.getByText(/Your account is banned/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
});

it('keeps the message that reveals a ban', async () => {
    const { server } = await renderChat({ frameHandlers: { message: () => Promise.reject({ code: 'banned' }) } });
    server.routes['GET /me'] = buildCurrentUser({ is_banned: true });

    await sendMessage('On my way');

    await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
    expect(screen.getByText('On my way')).toBeOnTheScreen();
});

it('says so when the chat no longer exists', async () => {
    await renderScreen(ChatScreen, {
        params: { conversationId: 'chat-1' },
        routes: { 'GET /chats/{conversation_id}': buildErrorResponse(404, 'conversation_not_found') }
    });

    expect(await screen.findByText('This chat isn’t available')).toBeOnTheScreen();
});
