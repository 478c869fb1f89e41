import { BUY_YEARLY, getAds, setBoost, setCheckoutOutcome, setLatestPurchaseStatus } from '../support/billing';
import { expect, openTab, test } from '../support/fixtures';
import { createPost } from '../support/posts';
import { saveScreenshot } from '../support/screenshots';
import { clickButton } from '../support/store';

test('pro purchase', async ({ api, createPlayer, openApp }) => {
    test.slow();
    const page = await openApp(await createPlayer(), '/pro');
    await expect(page.getByRole('button', { name: BUY_YEARLY })).toBeVisible();
    await saveScreenshot(page, 'pro_purchase');
    await page.setViewportSize({ width: 320, height: 640 });
    await saveScreenshot(page, 'pro_purchase_narrow');
    await page.setViewportSize({ width: 390, height: 844 });

    const titles = {
        cancelled: 'Purchase cancelled',
        failed: 'didn’t go through',
        pending: 'Waiting for your payment'
    };
    for (const [outcome, title] of Object.entries(titles)) {
        await setCheckoutOutcome(api, outcome);
        await clickButton(page, BUY_YEARLY);
        await expect(page.getByText(title)).toBeVisible();
        await saveScreenshot(page, `pro_${outcome}`);
    }
    await setLatestPurchaseStatus(api, 'paid');
    await expect(page.getByRole('heading', { name: 'You’re Pro' })).toBeVisible();
    await saveScreenshot(page, 'pro_paid');

    await setCheckoutOutcome(api, 'unavailable');
    const unavailablePage = await openApp(await createPlayer(), '/pro');
    await expect(unavailablePage.getByText('Purchases aren’t available')).toBeVisible();
    await saveScreenshot(unavailablePage, 'pro_unavailable');
});

test('boost and ads', async ({ api, createPlayer, openApp }) => {
    test.slow();
    const player = await createPlayer({ handle: 'aim_lab7' });
    for (const text of ['Who plays tonight?', 'Holding off-angles works.', 'Pushing for Plat. Calm comms, no tilt.']) {
        await createPost(player, { text });
    }
    const page = await openApp(player, '/feed');
    await expect(getAds(page)).toBeVisible();
    await saveScreenshot(page, 'feed_ad');

    await openTab(page, 'Profile');
    await expect(page.getByText('Get seen first')).toBeVisible();
    await saveScreenshot(page, 'profile_boost_available');
    await setBoost(api, player, -7);
    await expect(page.getByText('Boost is cooling down')).toBeVisible();
    await saveScreenshot(page, 'profile_boost_cooldown');
    await setBoost(api, player, 5);
    await expect(page.getByText('You’re boosted')).toBeVisible();
    await saveScreenshot(page, 'profile_boost_active');
    await clickButton(page, 'Extend');
    await expect(page.getByRole('button', { name: 'Extend for €1.49' })).toBeVisible();
    await saveScreenshot(page, 'boost_purchase');
});
