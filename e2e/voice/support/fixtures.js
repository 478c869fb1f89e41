import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { API_URL } from '../../support/environment';
import { test as base, expect } from '../../support/fixtures';
import { createRoom, joinRoom } from '../../support/rooms';
import { installAudioProbe } from './audio';

const START_SCRIPT = path.resolve(__dirname, '../../../dev/startJanus.sh');

export { expect };

export const test = base.extend({
    /** Each test has its own Janus process. The app retries until it listens. */
    janus: [
        async ({}, provide) => {
            let janusProcess;
            let exitPromise;
            const janus = {
                start() {
                    janusProcess = spawn(START_SCRIPT, ['--ice-enforce-list', '127.0.0.1'], { stdio: 'ignore' });
                    exitPromise = once(janusProcess, 'exit');
                },
                async kill() {
                    janusProcess.kill('SIGKILL');
                    await exitPromise;
                }
            };
            janus.start();
            await provide(janus);
            await janus.kill();
        },
        { auto: true }
    ],

    /** `openCall(player, options)` returns the page of a member whose audio is connected. See `installAudioProbe`. */
    openCall: async ({ openApp }, provide) => {
        await provide(async (player, options) => {
            const page = await openApp(player, '/rooms');
            await connectCall(page, options);
            return page;
        });
    }
});

/** Opens the joined room from the call bar, and waits until its audio is connected. */
export async function connectCall(page, options) {
    await installAudioProbe(page, options);
    await page.getByRole('button', { name: /^Return to / }).click();
    await expect(getVisibleText(page, /^Connected · /)).toBeVisible();
}

/** Makes `player` a silent participant of the relay without their app, for as long as `page` stays loaded. */
export async function connectSilentParticipant(page, player, roomId) {
    await page.evaluate(
        async ({ url, token, offerFields }) => {
            const peerConnection = new RTCPeerConnection();
            peerConnection.addTransceiver('audio', { direction: 'recvonly' });
            const { sdp } = await peerConnection.createOffer();
            const socket = new WebSocket(url);
            const sendFrame = (frame) => socket.send(JSON.stringify(frame));
            socket.onopen = () => sendFrame({ type: 'authenticate', token });
            await new Promise((resolve, reject) => {
                const handlers = {
                    ready: () => sendFrame({ type: 'audio_offer', ...offerFields, sdp }),
                    ping: () => sendFrame({ type: 'heartbeat' }),
                    reply: resolve,
                    error: () => reject(new Error('the server refused audio_offer'))
                };
                socket.onmessage = ({ data }) => handlers[JSON.parse(data).type]?.();
            });
        },
        {
            url: `${API_URL.replace('http', 'ws')}/socket`,
            token: player.token,
            offerFields: { room_id: roomId, request_id: 0 }
        }
    );
}

/** The call bar stays mounted under the Room screen, with the same texts. */
export function getVisibleText(page, text) {
    return page.getByText(text).filter({ visible: true }).last();
}

export async function pressButton(page, name) {
    await page.getByRole('button', { name, exact: true }).click();
}

/** Returns the id of a new voice room that `members` have joined. */
export async function createVoiceRoom(owner, members, fields) {
    const roomId = await createRoom(owner, { name: 'Ascent retake lab', capacity: 8, ...fields });
    for (const member of members) {
        await joinRoom(member, roomId);
    }
    return roomId;
}
