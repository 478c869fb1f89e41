import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export async function createPost(player, fields) {
    return (await player.api.post('/posts', { data: { client_id: randomUUID(), ...fields } })).json();
}

export function getPostCard(page, text) {
    return page.getByRole('article').filter({ hasText: text, visible: true });
}

/** Resolves once the app has written `text` to its offline cache, which the preview keeps in IndexedDB. */
export async function waitUntilPersisted(page, text) {
    await expect
        .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
        .toContain(text);
}
