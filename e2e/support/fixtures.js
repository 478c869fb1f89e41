import { test as base, expect } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

// Chromium itself logs these for refused requests and lost connections, which tests cause on purpose.
const BROWSER_NETWORK_LOG = /^Failed to load resource: (?!.*status of 500)|^WebSocket connection to .* failed/;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export { expect };

export const test = base.extend({
    /** A client of the API without a session. Each test starts with an empty database. */
    api: [
        async ({ playwright }, provide) => {
            const api = await playwright.request.newContext({ baseURL: API_URL, failOnStatusCode: true });
            await api.delete('/dev/data');
            await provide(api);
            await api.dispose();
        },
        { auto: true }
    ],

    /**
     * `createPlayer(columns)` returns `{ id, handle, email, token, api }` of a user with a profile, where `api` sends the
     * user's token. The handle of an existing user, such as a seeded one, returns that user.
     */
    createPlayer: async ({ api, playwright }, provide) => {
        await provide(async (columns = {}) => {
            const player = await (await api.post('/dev/players', { data: columns })).json();
            const extraHTTPHeaders = { Authorization: `Bearer ${player.token}` };
            const options = { baseURL: API_URL, failOnStatusCode: true, extraHTTPHeaders };
            return { ...player, api: await playwright.request.newContext(options) };
        });
    },

    /**
     * `openApp(player, path)` returns the page of a separate phone, signed in as `player`, or signed out without one.
     * A console error on any of these pages fails the test.
     */
    openApp: async ({ browser }, provide) => {
        const contexts = [];
        const errors = [];
        await provide(async (player, path = '/') => {
            const localStorage = player ? [{ name: 'sessionToken', value: player.token }] : [];
            const context = await browser.newContext({
                storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] }
            });
            contexts.push(context);
            context.on('weberror', (webError) => errors.push(webError.error().stack));
            context.on('console', (message) => {
                if (message.type() === 'error' && !BROWSER_NETWORK_LOG.test(message.text())) {
                    errors.push(message.text());
                }
            });
            const page = await context.newPage();
            const devToolsSession = await context.newCDPSession(page);
            await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
            await page.goto(path);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect(errors).toEqual([]);
    }
});

export async function openTab(page, name) {
    await page.getByRole('tablist').last().getByRole('tab', { name, exact: true }).click();
}

/** Makes the API unreachable or reachable while the preview itself still loads, as an installed app does. */
export async function setServerReachable(page, isReachable) {
    await (isReachable
        ? page.context().unroute(`${API_URL}/**`)
        : page.context().route(`${API_URL}/**`, (route) => route.abort()));
}

export async function readSignInCode(api, email) {
    const messages = await (await api.get('/dev/mail')).json();
    return messages.find((message) => message.recipient === email).body.match(/\d{6}/)[0];
}
