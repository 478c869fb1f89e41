import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import { test as base, expect } from '../../support/fixtures';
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
            await installAudioProbe(page, options);
            await page.getByRole('button', { name: /^Return to / }).click();
            await expect(getVisibleText(page, /^Connected · /)).toBeVisible();
            return page;
        });
    }
});

/** The call bar stays mounted under the Room screen, with the same texts. */
export function getVisibleText(page, text) {
    return page.getByText(text).filter({ visible: true }).last();
}

export async function pressButton(page, name) {
    await page.getByRole('button', { name, exact: true }).click();
}

/** Returns the id of a new voice room that `members` have joined. */
export async function createVoiceRoom(owner, members, fields) {
    const id = randomUUID();
    const defaults = { name: 'Ascent retake lab', topic: 'strats', region: 'EU', language: 'en', capacity: 8 };
    await owner.api.post('/rooms', { data: { id, type: 'voice', min_tier: 0, max_tier: 27, ...defaults, ...fields } });
    for (const member of members) {
        await member.api.put(`/rooms/${id}/members/me`, { data: {} });
    }
    return id;
}
