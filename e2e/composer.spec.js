import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
    buildProColumns,
    chooseFiles,
    createImageFile,
    createVideoFile,
    openComposer,
    publishPost
} from './support/media';
import { waitUntilPersisted } from './support/posts';
import { linkFakeAccount, openFirstMatch, openStats } from './support/stats';

async function listPosts(player) {
    return (await (await player.api.get('/posts')).json()).items;
}

async function openComposerAs(openApp, player) {
    const page = await openApp(player);
    await openComposer(page);
    return page;
}

test('acceptance 7: a video is refused with an upsell for a free user and posted by a Pro user', async ({
    createPlayer,
    openApp
}) => {
    const freePage = await openComposerAs(openApp, await createPlayer());
    await freePage.getByRole('button', { name: 'Add video' }).click();
    await expect(freePage.getByRole('dialog', { name: 'Video posts are part of Pro' })).toBeVisible();
    await expect(freePage.getByRole('button', { name: 'See Pro plans' })).toBeVisible();

    const proPage = await openComposerAs(openApp, await createPlayer(buildProColumns()));
    await chooseFiles(proPage, 'Add video', createVideoFile(45));
    await publishPost(proPage);
    await proPage.getByRole('button', { name: 'Play video, 0:45' }).click();

    const video = proPage.locator('video');
    await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
    expect(await video.evaluate((element) => element.duration)).toBeCloseTo(45, 0);
});

test('posted photos open in a viewer that swipes, zooms and dismisses', async ({ createPlayer, openApp }) => {
    const page = await openComposerAs(openApp, await createPlayer());
    await chooseFiles(page, 'Add photos', [
        await createImageFile(page, { hue: 250 }),
        await createImageFile(page, { hue: 20 })
    ]);
    await publishPost(page);
    await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
    await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();

    async function dragMouse(from, to) {
        await page.mouse.move(...from);
        await page.mouse.down();
        await page.mouse.move(...to, { steps: 8 });
        await page.mouse.up();
    }

    await dragMouse([320, 420], [60, 420]);
    const photo = page.getByRole('img', { name: 'Photo 2 of 2' });
    await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 0, width: 390 });

    await page.mouse.dblclick(195, 420);
    await expect.poll(() => photo.boundingBox()).toMatchObject({ width: 975 });
    await page.mouse.dblclick(195, 420);
    await expect.poll(() => photo.boundingBox()).toMatchObject({ width: 390 });

    await dragMouse([195, 300], [195, 620]);
    await expect(photo).toBeHidden();
});

test('a pinch zooms a photo', async ({ createPlayer, openApp }) => {
    const page = await openComposerAs(openApp, await createPlayer());
    await chooseFiles(page, 'Add photos', await createImageFile(page, { hue: 250 }));
    await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
    const photo = page.getByRole('img', { name: 'Photo 1 of 1' });
    await expect(photo).toBeVisible();
    const devToolsSession = await page.context().newCDPSession(page);

    for (let distance = 30; distance <= 150; distance += 15) {
        await devToolsSession.send('Input.dispatchTouchEvent', {
            type: distance === 30 ? 'touchStart' : 'touchMove',
            touchPoints: [-distance, distance].map((offset, id) => ({ id, x: 195 + offset, y: 420 }))
        });
    }
    await devToolsSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(780);
});

test('a match shared from its details is published with its score', async ({ api, createPlayer, openApp }) => {
    const player = await createPlayer();
    await linkFakeAccount(api, player);
    const page = await openStats(openApp, player);
    await openFirstMatch(page);
    await page.getByRole('button', { name: /^Share/ }).click();

    await publishPost(page);

    await expect(page.getByRole('article')).toBeVisible();
    expect(await listPosts(player)).toMatchObject([{ match: { kills: 20, deaths: 0, assists: 5 } }]);
});

test('a draft with text, a photo and a card survives a restart', async ({ createPlayer, openApp }) => {
    const player = await createPlayer();
    const page = await openComposerAs(openApp, player);
    await page.getByRole('textbox', { name: 'Post text' }).fill('Anyone up for two games?');
    await page.getByRole('switch', { name: 'Looking for group' }).click();
    await chooseFiles(page, 'Add photos', await createImageFile(page, { hue: 250 }));
    await waitUntilPersisted(page, 'thumbnail.webp');

    await page.goto('/');
    await openComposer(page);
    await publishPost(page);

    expect(await listPosts(player)).toMatchObject([
        { text: 'Anyone up for two games?', media: [{ width: 1600, height: 1000 }], lfg: { looking_for: 'duo' } }
    ]);
});

test('a post whose response is lost appears once', async ({ createPlayer, openApp }) => {
    const player = await createPlayer();
    const page = await openComposerAs(openApp, player);
    await chooseFiles(page, 'Add photos', await createImageFile(page, { hue: 250 }));
    const loseResponse = (route) => route.fetch().then(() => route.abort());
    await page.route(`${API_URL}/posts`, loseResponse, { times: 1 });

    await publishPost(page);

    expect(await listPosts(player)).toHaveLength(1);
});

test('a truncated photo is refused with its cause', async ({ createPlayer, openApp }) => {
    const page = await openComposerAs(openApp, await createPlayer());
    const file = await createImageFile(page, { hue: 250 });

    await chooseFiles(page, 'Add photos', { ...file, buffer: file.buffer.subarray(0, 5000) });

    await expect(page.getByRole('alert')).toContainText('This image is damaged or incomplete');
});
