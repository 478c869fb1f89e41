const SETTLE_TIMEOUT_MS = 4000;

/** Writes build/screenshots/NAME.png once images, fonts and entrance animations have finished. */
export async function saveScreenshot(page, name) {
    await page.waitForFunction(
        () => document.fonts.status === 'loaded' && [...document.images].every((image) => image.complete)
    );
    // A looping animation never gives two equal frames, so the wait is bounded.
    const deadline = Date.now() + SETTLE_TIMEOUT_MS;
    let previousFrame = Buffer.alloc(0);
    let frame;
    do {
        previousFrame = frame ?? previousFrame;
        frame = await page.screenshot({ path: `build/screenshots/${name}.png` });
    } while (!frame.equals(previousFrame) && Date.now() < deadline);
}
