import { API_URL } from '../support/environment';
import { expect, setServerReachable, test } from '../support/fixtures';
import {
    buildProColumns,
    chooseFiles,
    createImageFile,
    createVideoFile,
    openComposer,
    publishPost
} from '../support/media';
import { saveScreenshot } from '../support/screenshots';

const PLAYER = { handle: 'aim_lab7', country: 'DE', rank_tier: 19, main_agents: ['Jett', 'Omen', 'Sova'] };
const TEXT = 'Two wins off Diamond 3. Need a smokes player who likes fast hits. On from 20:00.';

const isUpload = (url) => url.origin === API_URL && url.pathname === '/media';

test('composer', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer(PLAYER));
    await openComposer(page);
    await saveScreenshot(page, 'composer_empty');

    await page.getByRole('switch', { name: 'Looking for group' }).click();
    await page.getByRole('checkbox', { name: 'Omen' }).click();
    await page.getByRole('textbox', { name: 'Post text' }).fill(TEXT);
    await saveScreenshot(page, 'composer');

    await page.getByRole('button', { name: 'Add video' }).click();
    await saveScreenshot(page, 'composer_video_upsell');
    await page.getByRole('button', { name: 'Not now' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await setServerReachable(page, false);
    await page.getByRole('button', { name: 'Publish' }).click();
    await expect(page.getByText('Keep writing.')).toBeVisible();
    await saveScreenshot(page, 'composer_offline');

    await page.getByRole('button', { name: 'Close' }).click();
    await saveScreenshot(page, 'composer_close');
});

test('composer uploads', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer(PLAYER));
    await openComposer(page);
    await page.getByRole('textbox', { name: 'Post text' }).fill('Four lineups for B site.');
    const file = await createImageFile(page, { hue: 250 });
    await chooseFiles(page, 'Add photos', [file, { ...file, buffer: file.buffer.subarray(0, 5000) }]);
    await expect(page.getByRole('button', { name: 'Remove Photo' })).toHaveCount(2);

    await page.route(isUpload, (route) => route.abort(), { times: 1 });
    await chooseFiles(page, 'Add photos', await createImageFile(page, { hue: 160 }));
    await expect(page.getByRole('button', { name: 'Retry upload' })).toBeVisible();
    await page.route(isUpload, () => {});
    await chooseFiles(page, 'Add photos', await createImageFile(page, { hue: 320 }));
    await expect(page.getByRole('progressbar', { name: 'Uploading Photo 4' })).toBeVisible();
    await saveScreenshot(page, 'composer_uploads');
});

test('composer restrictions', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer({ handle: 'WWWWWWWWWWWWWWWWWWWW' }));
    await page.evaluate(() => localStorage.setItem('photoPermission', 'denied'));
    await openComposer(page);
    await page.getByRole('textbox', { name: 'Post text' }).fill('오늘 밤 듀오 구해요. '.repeat(170));
    await expect(page.getByText('Keep it to 2,000 characters.')).toBeVisible();
    await saveScreenshot(page, 'composer_photos_denied');

    const bannedPage = await openApp(await createPlayer({ ...PLAYER, is_banned: true }));
    await openComposer(bannedPage);
    await saveScreenshot(bannedPage, 'composer_banned');
});

test('media viewer', async ({ createPlayer, openApp }) => {
    const page = await openApp(await createPlayer({ ...PLAYER, ...buildProColumns() }));
    await openComposer(page);
    await chooseFiles(page, 'Add video', createVideoFile(45));
    await expect(page.getByRole('button', { name: 'Play video' })).toBeVisible();
    await saveScreenshot(page, 'composer_video');
    await publishPost(page);

    await openComposer(page);
    await chooseFiles(
        page,
        'Add photos',
        await Promise.all([250, 160, 320].map((hue) => createImageFile(page, { hue })))
    );
    await publishPost(page);
    await expect(page.getByText('Posted to the feed')).toBeHidden();
    await saveScreenshot(page, 'feed_media');

    await page.getByRole('button', { name: 'Photo 2 of 3' }).click();
    await saveScreenshot(page, 'media_viewer');
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Play video' }).click();
    await page.locator('video').evaluate((video) => video.pause());
    await saveScreenshot(page, 'media_viewer_video');
});
