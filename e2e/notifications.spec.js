import { randomUUID } from 'node:crypto';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function getJson(api, path) {
    return (await api.get(path)).json();
}

test('a like updates the badge live, once, and opens its post', async ({ createPlayer, openApp }) => {
    const author = await createPlayer();
    const fan = await createPlayer({ handle: 'mossheal' });
    const post = await (
        await author.api.post('/posts', { data: { client_id: randomUUID(), text: 'Ace on Ascent' } })
    ).json();
    const page = await openApp(author, '/find-duo');
    await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

    for (const method of ['put', 'delete', 'put']) {
        await fan.api[method](`/posts/${post.id}/like`);
    }
    await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
    await page.getByRole('button', { name: /^mossheal liked your post, Ace on Ascent/ }).click();

    await expect(page).toHaveURL(`/posts/${post.id}`);
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page).toHaveURL('/notifications');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a type that is turned off no longer notifies', async ({ createPlayer, openApp }) => {
    const player = await createPlayer();
    const follower = await createPlayer();
    const page = await openApp(player, '/notifications');

    await page.getByRole('button', { name: 'Notification settings' }).click();
    await Promise.all([
        page.waitForResponse((response) => response.url().endsWith('/follow') && response.status() === 204),
        page.getByRole('switch', { name: 'New followers' }).click()
    ]);
    await follower.api.put(`/users/${player.id}/follow`);

    expect(await getJson(player.api, '/notifications/unread-count')).toEqual({ unread_count: 0 });
});

test('the worker pushes a follow, and tapping it opens the follower', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer({ handle: 'offpeak' });
    const follower = await createPlayer({ handle: 'mossheal' });
    const page = await openApp(player, '/find-duo');
    await expect.poll(async () => Object.values(await getJson(api, '/dev/push/devices'))).toEqual(['offpeak']);

    await follower.api.put(`/users/${player.id}/follow`);
    await expect.poll(() => getJson(api, '/dev/push/messages')).toMatchObject([{ title: 'mossheal followed you' }]);
    const panelPage = await openApp(undefined, `${API_URL}/dev`);
    await panelPage
        .getByRole('listitem')
        .filter({ hasText: 'followed you' })
        .getByRole('button', { name: 'Tap' })
        .click();

    await expect(page).toHaveURL(`/players/${follower.id}`);
});

test('a tapped link to a tab closes the screens above it', async ({ api, createPlayer, openApp }) => {
    const page = await openApp(await createPlayer(), '/notifications');
    await expect.poll(() => getJson(api, '/dev/push/devices')).not.toEqual({});
    const [token] = Object.keys(await getJson(api, '/dev/push/devices'));

    const data = { title: 'A wishlist item is in your store', body: '', url: 'offangle://store', is_opened: true };
    await api.post(`/dev/push/devices/${token}/messages`, { data });

    await expect(page.getByRole('heading', { name: 'Store', exact: true })).toBeVisible();
    await expect(page.getByText('Nothing new yet')).toHaveCount(0);
});

test('opening the inbox clears the badge of a notification that was deleted', async ({ createPlayer, openApp }) => {
    const author = await createPlayer();
    const fan = await createPlayer();
    const post = await (await author.api.post('/posts', { data: { client_id: randomUUID(), text: 'Ace' } })).json();
    const page = await openApp(author, '/find-duo');
    await fan.api.put(`/posts/${post.id}/like`);
    await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
    await author.api.delete(`/posts/${post.id}`);

    await page.getByRole('button', { name: /^Notifications/ }).click();
    await expect(page.getByText('Nothing new yet')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
