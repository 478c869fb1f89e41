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
