import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';
import { expect } from './fixtures';

export async function createDirectChat(player, otherPlayer) {
    return (await (await player.api.post('/direct-chats', { data: { user_id: otherPlayer.id } })).json()).id;
}

export function getMessageInput(page) {
    return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page, text) {
    await getMessageInput(page).fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
    await expect(getMessageInput(page)).toHaveValue('');
}

/** Stores messages as `player` without their app. It borrows the WebSocket of `page`, because Node 20 has none. */
export async function sendMessagesAs(page, player, conversationId, bodies) {
    const frames = [
        { type: 'authenticate', token: player.token },
        ...bodies.map((body) => ({ type: 'message', conversation_id: conversationId, client_id: randomUUID(), body })),
        // Frames are handled in order, so this one's reply follows the last message.
        { type: 'heartbeat', request_id: 0 }
    ];
    await page.evaluate(
        ([url, texts]) =>
            new Promise((resolve) => {
                const socket = new WebSocket(url);
                socket.onopen = () => texts.forEach((text) => socket.send(text));
                socket.onmessage = ({ data }) => JSON.parse(data).type === 'reply' && resolve(socket.close());
            }),
        [`${API_URL.replace('http', 'ws')}/socket`, frames.map((frame) => JSON.stringify(frame))]
    );
}

/**
 * Routes the page's socket through the test, from the next page load on.
 *
 * @returns `disconnect` closes the socket and refuses new ones until `restore`. `dropFrames` discards what the app sends.
 */
export async function interceptSocket(page) {
    let state = 'connected';
    let currentSocket;
    await page.routeWebSocket('**/socket', (socket) => {
        currentSocket = socket;
        if (state === 'disconnected') {
            socket.close();
            return;
        }
        const server = socket.connectToServer();
        socket.onMessage((frame) => state === 'connected' && server.send(frame));
    });
    return {
        async disconnect() {
            state = 'disconnected';
            await currentSocket.close();
        },
        dropFrames() {
            state = 'dropping';
        },
        restore() {
            state = 'connected';
        }
    };
}
