import { expect, test } from '../support/fixtures';
import { getButton } from '../support/moderation';
import { createPost } from '../support/posts';
import { saveScreenshot } from '../support/screenshots';

const NARROW_VIEWPORT = { width: 320, height: 640 };

test('reporting and blocking', async ({ createPlayer, openApp }) => {
    const author = await createPlayer({ handle: 'the_longest_handle20', avatar: 'horns' });
    await createPost(author, { text: 'Immortal accounts for sale.' });
    const page = await openApp(await createPlayer(), '/feed');
    await getButton(page, 'Post options').click();
    await getButton(page, 'Report post').click();
    await page.getByRole('radio', { name: /Spam or scam/ }).click();
    await saveScreenshot(page, 'report');

    await getButton(page, 'Send report').click();
    await expect(page.getByText('Thanks for telling us')).toBeVisible();
    await saveScreenshot(page, 'report_sent');

    await getButton(page, `Block ${author.handle}`).click();
    await expect(getButton(page, 'Block')).toBeInViewport();
    await saveScreenshot(page, 'block_confirmation');
    await getButton(page, 'Block').click();
    await expect(page.getByText('You blocked this player.')).toBeVisible();

    await page.goto('/blocked-players');
    await expect(getButton(page, `Unblock ${author.handle}`)).toBeVisible();
    await saveScreenshot(page, 'blocked_players');
    await page.setViewportSize(NARROW_VIEWPORT);
    await saveScreenshot(page, 'blocked_players_narrow');
    await getButton(page, `Unblock ${author.handle}`).click();
    await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
    await saveScreenshot(page, 'blocked_players_empty');
});

test('the moderation queue', async ({ api, createPlayer, openApp }) => {
    test.slow();
    await api.post('/dev/seed', { timeout: 120000 });
    const page = await openApp(await createPlayer({ handle: 'site_anchor' }), '/moderation');
    await expect(page.getByText('3 reports')).toBeVisible();
    await saveScreenshot(page, 'moderation_queue');

    await getButton(page, 'Ban').first().click();
    await expect(getButton(page, 'Ban player')).toBeInViewport();
    await saveScreenshot(page, 'moderation_ban_confirmation');
    await getButton(page, 'Ban player').click();
    await expect(page.getByText('3 reports')).toBeHidden();
    await page.setViewportSize(NARROW_VIEWPORT);
    await saveScreenshot(page, 'moderation_queue_narrow');

    await page.getByRole('tab', { name: 'Resolved' }).click();
    await expect(page.getByText(/Banned by site_anchor/)).toBeVisible();
    await saveScreenshot(page, 'moderation_resolved_narrow');
});
