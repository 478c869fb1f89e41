import { API_URL } from '../support/environment';
import { expect, openTab, test } from '../support/fixtures';
import { createPost, getPostCard } from '../support/posts';
import { saveScreenshot } from '../support/screenshots';

async function scrollBy(page, distance) {
    await page.mouse.move(160, 500);
    await page.mouse.wheel(0, distance);
}

test('the sample community', async ({ api, createPlayer, openApp }) => {
    test.slow();
    await api.post('/dev/seed', { timeout: 120000 });
    const page = await openApp(await createPlayer({ handle: 'offpeak' }), '/feed');
    const skinPost = getPostCard(page, 'Waited 94 days');
    await expect(skinPost).toBeVisible();
    await saveScreenshot(page, 'feed');

    await skinPost.getByRole('button', { name: '5 comments' }).click();
    await expect(page.getByText('Separately. I checked.')).toBeVisible();
    await saveScreenshot(page, 'feed_comments');
    await page.getByRole('button', { name: 'Close' }).click();

    await skinPost.getByRole('button', { name: 'Post options' }).click();
    await expect(page.getByText('Report post')).toBeInViewport();
    await saveScreenshot(page, 'feed_post_menu');
    await page.getByRole('button', { name: 'Cancel' }).click();

    await page.getByText('Pushing for Plat').click();
    await expect(page.getByText('Deal. Sending you an invite.')).toBeVisible();
    await saveScreenshot(page, 'post_detail');
    await page.getByRole('button', { name: 'Back' }).click();

    await skinPost.getByText('Vantablink').click();
    await expect(page.getByText('2 posts')).toBeVisible();
    await saveScreenshot(page, 'player_profile');
    await page.getByRole('button', { name: /followers$/ }).click();
    await expect(page.getByRole('heading', { name: 'Followers' })).toBeVisible();
    await saveScreenshot(page, 'follow_list');

    await page.goto('/profile');
    await expect(page.getByText('2 posts')).toBeVisible();
    await saveScreenshot(page, 'profile');
    await scrollBy(page, 500);
    await saveScreenshot(page, 'profile_scrolled');

    await openTab(page, 'Feed');
    await expect(skinPost).toBeVisible();
    await page.context().setOffline(true);
    await expect(page.getByText(/Likes and posts are paused/)).toBeVisible();
    await saveScreenshot(page, 'feed_offline');
    await page.context().setOffline(false);
    await expect(page.getByText(/Likes and posts are paused/)).toBeHidden();
    await scrollBy(page, 1400);
    await saveScreenshot(page, 'feed_scrolled');
});

test('a new player', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer({ handle: 'aim_lab7' }), '/feed');
    await expect(page.getByText('No posts yet')).toBeVisible();
    await saveScreenshot(page, 'feed_empty');

    await page.getByRole('tab', { name: 'Following' }).click();
    await expect(page.getByText('Nothing here yet')).toBeVisible();
    await saveScreenshot(page, 'feed_following_empty');

    await openTab(page, 'Profile');
    await expect(page.getByText(/Your plays, tips/)).toBeVisible();
    await saveScreenshot(page, 'profile_new');

    await page.goto('/posts/00000000-0000-4000-8000-000000000000');
    await expect(page.getByText('Post unavailable')).toBeVisible();
    await saveScreenshot(page, 'post_unavailable');
});

test('loading and failure', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer(), '/profile');
    let respond;
    const canRespond = new Promise((resolve) => (respond = resolve));
    await page.route(`${API_URL}/posts?*`, async (route) => {
        await canRespond;
        await route.fulfill({ status: 503, json: { code: 'service_unavailable', detail: 'unavailable' } });
    });

    await openTab(page, 'Feed');
    await saveScreenshot(page, 'feed_loading');

    respond();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await saveScreenshot(page, 'feed_error');
});

test('long names on a small phone', async ({ createPlayer, openApp }) => {
    const author = await createPlayer({
        handle: 'WWWWide_handle_20chr',
        pro_until: '2099-01-01T00:00:00Z',
        rank_tier: 23,
        languages: ['ja', 'ko', 'pt', 'ar', 'en'],
        main_agents: ['Brimstone', 'Deadlock', 'Killjoy'],
        bio: '夜にプレイしています。 Раш Б без остановки. '.repeat(3)
    });
    await createPost(author, {
        text: `https://example.com/${'a'.repeat(60)} 一緒にランクへ行きましょう`,
        lfg: { looking_for: 'five', mode: 'hurm', agents: ['Brimstone', 'Deadlock', 'Killjoy'] }
    });
    const page = await openApp(await createPlayer(), '/feed');
    await page.setViewportSize({ width: 320, height: 693 });
    await expect(page.getByRole('article')).toBeVisible();
    await saveScreenshot(page, 'feed_small');

    await page.getByText(author.handle).click();
    await expect(page.getByRole('button', { name: 'Follow', exact: true })).toBeVisible();
    await saveScreenshot(page, 'player_profile_small');
});
