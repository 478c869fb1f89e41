import { randomUUID } from 'node:crypto';

import { expect, openTab, setServerReachable, test } from './support/fixtures';
import { createPost, getPostCard, waitUntilPersisted } from './support/posts';

const POST_TEXT = 'Pushing for Plat tonight.';

async function expectOfflineFeed(page) {
    await expect(page.getByRole('alert').filter({ hasText: 'You’re offline' })).toBeVisible();
    await expect(getPostCard(page, POST_TEXT).getByRole('button', { name: /^Like/ })).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Post', exact: true })).toBeDisabled();
}

test('acceptance 6: the published LFG card matches its preview', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer({ country: 'DE' });
    await api.post(`/dev/players/${player.id}/game-accounts`, { data: { tier: 13 } });
    const page = await openApp(player, '/feed');
    await page.getByRole('button', { name: 'Post', exact: true }).click();
    await page.getByLabel('Post text').fill(POST_TEXT);

    await page.getByRole('switch', { name: 'Looking for group' }).click();

    const preview = page.getByTestId('lfg-card');
    await expect(preview.getByText('Gold 2', { exact: true })).toBeVisible();
    await expect(preview.getByText('DE', { exact: true })).toBeVisible();
    const previewText = await preview.textContent();

    await page.getByRole('button', { name: 'Publish' }).click();

    await expect(getPostCard(page, POST_TEXT).getByTestId('lfg-card')).toHaveText(previewText);
    const readerPage = await openApp(await createPlayer({ country: 'FR' }), '/feed');
    await expect(getPostCard(readerPage, POST_TEXT).getByTestId('lfg-card')).toHaveText(previewText);
});

test('acceptance 10: offline, the Feed shows cached posts and disables Like and Post, also after a restart', async ({
    createPlayer,
    openApp
}) => {
    await createPost(await createPlayer(), { text: POST_TEXT });
    const page = await openApp(await createPlayer(), '/feed');
    await waitUntilPersisted(page, POST_TEXT);
    await openTab(page, 'Profile');

    await page.context().setOffline(true);
    await openTab(page, 'Feed');

    await expectOfflineFeed(page);

    // The preview's own files must load for the restart, so only the API stays unreachable.
    await setServerReachable(page, false);
    await page.context().setOffline(false);
    await page.goto('/feed');

    await expectOfflineFeed(page);

    await setServerReachable(page, true);

    await expect(page.getByRole('button', { name: /^Like/ })).toBeEnabled();
});

test('a like and a comment show in the Feed, in the post and after a restart', async ({ createPlayer, openApp }) => {
    await createPost(await createPlayer(), { text: POST_TEXT });
    const page = await openApp(await createPlayer(), '/feed');
    const card = getPostCard(page, POST_TEXT);

    await card.getByText(POST_TEXT).click();
    await page.getByLabel('Your comment').fill('Count me in');
    await page.getByRole('button', { name: 'Send comment' }).click();
    await expect(page.getByTestId('comment')).toContainText('Count me in');
    await card.getByRole('button', { name: 'Like, 0 likes' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(card.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
    await waitUntilPersisted(page, 'is_liked\\":true');
    await page.reload();
    await card.getByRole('button', { name: '1 comment' }).click();
    await expect(page.getByRole('dialog', { name: 'Comments' })).toContainText('Count me in');
});

test('a long thread reads from the top and scrolls to a sent comment', async ({ createPlayer, openApp }) => {
    const post = await createPost(await createPlayer(), { text: POST_TEXT });
    const commenters = [await createPlayer(), await createPlayer()];
    for (let index = 0; index < 22; index += 1) {
        const data = { client_id: randomUUID(), text: `Reply ${index}.` };
        await commenters[index % 2].api.post(`/posts/${post.id}/comments`, { data });
    }
    const page = await openApp(await createPlayer(), '/feed');
    await page.getByRole('button', { name: '22 comments' }).click();
    await page.getByRole('button', { name: 'Show earlier comments' }).click();
    await expect(page.getByText('Reply 0.')).toBeInViewport();

    await page.getByLabel('Your comment').fill('Count me in');
    await page.getByRole('button', { name: 'Send comment' }).click();

    await expect(page.getByTestId('comment').filter({ hasText: 'Count me in' })).toBeInViewport();
});

test('a comment draft survives closing the sheet', async ({ createPlayer, openApp }) => {
    await createPost(await createPlayer(), { text: POST_TEXT });
    const page = await openApp(await createPlayer(), '/feed');
    await page.getByRole('button', { name: '0 comments' }).click();
    await page.getByLabel('Your comment').pressSequentially('Half a thought');

    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.getByRole('button', { name: '0 comments' }).click();

    await expect(page.getByLabel('Your comment')).toHaveValue('Half a thought');
});

test('following a player adds their posts to Following', async ({ createPlayer, openApp }) => {
    await createPost(await createPlayer({ handle: 'kitsu_peek' }), { text: POST_TEXT });
    await createPost(await createPlayer(), { text: 'An unfollowed player’s post' });
    const page = await openApp(await createPlayer(), '/feed');

    await page.getByText('kitsu_peek').click();
    await page.getByRole('button', { name: 'Follow', exact: true }).click();
    await expect(page.getByRole('button', { name: '1 follower' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Following' }).click();

    await expect(page.getByRole('article')).toHaveText([new RegExp(POST_TEXT)]);
});

test('Back from a commenter’s profile returns to the profile with the post', async ({ createPlayer, openApp }) => {
    const author = await createPlayer({ handle: 'kitsu_peek' });
    const commenter = await createPlayer({ handle: 'nightjar9' });
    const post = await createPost(author, { text: POST_TEXT });
    await commenter.api.post(`/posts/${post.id}/comments`, {
        data: { client_id: randomUUID(), text: 'On in twenty.' }
    });
    const page = await openApp(await createPlayer(), `/players/${author.id}`);
    await page.getByRole('button', { name: '1 comment' }).click();
    await page.getByText('nightjar9').click();
    await expect(page.getByRole('heading', { name: 'nightjar9' })).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('dialog', { name: 'Comments' })).toContainText('On in twenty.');
});

test('scrolling loads the next page', async ({ createPlayer, openApp }) => {
    for (const authorIndex of [0, 1, 2]) {
        const author = await createPlayer();
        for (let postIndex = 0; postIndex < 9; postIndex += 1) {
            await createPost(author, { text: `Post ${authorIndex}.${postIndex}` });
        }
    }
    const page = await openApp(await createPlayer(), '/feed');

    await getPostCard(page, 'Post 2.8').hover();

    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(getPostCard(page, 'Post 0.0')).toBeInViewport({ timeout: 500 });
    }).toPass();
});
