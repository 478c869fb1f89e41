import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { expect, openTab, test } from './fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

export function buildProColumns() {
    return { pro_until: new Date(Date.now() + DAY_MS).toISOString() };
}

/** Writes an H.264 mp4 into the test's output directory and returns its path. */
export function createVideoFile(durationSeconds) {
    const videoPath = test.info().outputPath('clip.mp4');
    const options = { cwd: 'server' };
    execFileSync(
        path.resolve('server/.venv/bin/python'),
        ['-m', 'dev.sample_video', videoPath, String(durationSeconds)],
        options
    );
    return videoPath;
}

/** Draws a PNG of rings on a gradient in the browser, and returns it as a file for `chooseFiles`. */
export async function createImageFile(page, { hue, width = 1600, height = 1000 }) {
    const dataUrl = await page.evaluate(
        (image) => {
            const canvas = Object.assign(document.createElement('canvas'), {
                width: image.width,
                height: image.height
            });
            const context = canvas.getContext('2d');
            context.fillStyle = context.createLinearGradient(0, 0, image.width, image.height);
            context.fillStyle.addColorStop(0, `hsl(${image.hue} 80% 62%)`);
            context.fillStyle.addColorStop(1, `hsl(${image.hue + 60} 70% 22%)`);
            context.fillRect(0, 0, image.width, image.height);
            Object.assign(context, { strokeStyle: '#ffffff88', lineWidth: 10 });
            for (const radius of [80, 220, 360]) {
                context.beginPath();
                context.arc(image.width / 2, image.height / 2, radius, 0, 2 * Math.PI);
                context.stroke();
            }
            return canvas.toDataURL();
        },
        { hue, width, height }
    );
    return { name: `photo_${hue}.png`, mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

export async function openComposer(page) {
    await openTab(page, 'Feed');
    await page.getByRole('button', { name: 'Post', exact: true }).click();
    await expect(page.getByRole('textbox', { name: 'Post text' })).toBeVisible();
}

export async function chooseFiles(page, buttonName, files) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: buttonName }).click();
    await (await fileChooser).setFiles(files);
}

export async function publishPost(page) {
    await page.getByRole('button', { name: 'Publish' }).click();
    await expect(page.getByRole('textbox', { name: 'Post text' })).toBeHidden();
}
