import { expect, test } from '../support/fixtures';
import { createRoom, joinRoom } from '../support/rooms';
import { saveScreenshot } from '../support/screenshots';

async function pressButton(page, name) {
    await page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

async function saveScreenshotWithText(page, text, name) {
    await expect(page.getByText(text).last()).toBeVisible();
    await saveScreenshot(page, name);
}

test('seeded rooms', async ({ api, createPlayer, openApp }) => {
    test.slow();
    await api.post('/dev/seed', { timeout: 0 });
    const page = await openApp(await createPlayer({ handle: 'offpeak' }), '/rooms');
    await saveScreenshotWithText(page, 'Ascent retake lab', 'rooms');

    await pressButton(page, 'Rank: Any rank');
    await saveScreenshotWithText(page, 'Your rank', 'rooms_rank_filter');
    await pressButton(page, 'Close');

    await pressButton(page, /^Ascent retake lab/);
    await saveScreenshotWithText(page, 'In the room', 'room_preview');
    await pressButton(page, 'Back');
    await pressButton(page, /^Top-ladder scrims/);
    await saveScreenshotWithText(page, 'In the room', 'room_preview_rank');
    await pressButton(page, 'Back');

    await pressButton(page, 'Join Grand final watch party');
    await saveScreenshotWithText(page, 'Calling it now: overtime', 'text_room');
    await pressButton(page, 'Members');
    await saveScreenshotWithText(page, 'Host', 'text_room_members');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await saveScreenshotWithText(page, 'Your rooms', 'rooms_joined');

    await page.context().setOffline(true);
    await saveScreenshotWithText(page, 'Joining rooms is paused.', 'rooms_offline');
});

test('creating and hosting a room', async ({ createPlayer, openApp }) => {
    test.slow();
    const page = await openApp(await createPlayer({ handle: 'offpeak', rank_tier: 19 }), '/rooms');
    await saveScreenshotWithText(page, 'No rooms are open', 'rooms_empty');

    await pressButton(page, 'Create');
    await saveScreenshotWithText(page, 'Room name', 'create_room');
    await page.getByLabel('Capacity').fill('11');
    await pressButton(page, 'Create room');
    await saveScreenshotWithText(page, 'Give your room a name.', 'create_room_errors');

    await page.getByLabel('Room name').fill('Friday scrims');
    await page.getByRole('tablist', { name: 'Type', exact: true }).getByRole('tab', { name: 'Text' }).click();
    await pressButton(page, 'Create room');
    await saveScreenshotWithText(page, 'No messages yet', 'text_room_empty');

    await joinRoom(await createPlayer({ handle: 'mossheal', avatar: 'cat' }), page.url().split('/').at(-1));
    await pressButton(page, 'Members');
    await pressButton(page, /^mossheal/);
    await saveScreenshotWithText(page, 'Remove from room', 'room_member_actions');

    await page.reload();
    await pressButton(page, 'Room options');
    await pressButton(page, 'Close room');
    await saveScreenshotWithText(page, 'Leave and close this room?', 'room_close_confirmation');
});

test('long names, removal and closing', async ({ createPlayer, openApp }) => {
    test.slow();
    const owner = await createPlayer({ handle: 'WWWWWWWWWWWWWWWWWWWW', rank_tier: 22, avatar: 'fox' });
    const member = await createPlayer({ rank_tier: 19 });
    const name = '今夜ランク行かない？ Играем сегодня WWWWWWWWWWWWWW';
    const fields = { name, type: 'text', min_tier: 15, max_tier: 23, region: 'LATAM', language: 'pt', capacity: 200 };
    const roomId = await createRoom(owner, fields);
    const page = await openApp(member, '/rooms');
    await page.setViewportSize({ width: 320, height: 640 });
    await saveScreenshotWithText(page, name, 'rooms_long_name');
    await pressButton(page, /^今夜/);
    await saveScreenshotWithText(page, 'In the room', 'room_preview_long_name');

    await pressButton(page, 'Join room');
    await expect(page.getByText('2 of 200')).toBeVisible();
    await owner.api.put(`/rooms/${roomId}/members/${member.id}/mute`, { data: { is_muted: true } });
    await saveScreenshotWithText(page, 'The host muted you.', 'text_room_muted');
    await owner.api.delete(`/rooms/${roomId}/members/${member.id}`);
    await saveScreenshotWithText(page, 'but others are open', 'room_removed');
    await owner.api.delete(`/rooms/${roomId}/members/me`);
    await page.reload();
    await saveScreenshotWithText(page, 'This room has closed', 'room_closed');
});
