import { createDirectChat, getMessageInput, interceptSocket, sendMessage } from '../support/chats';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

const LONG_PRESS_MS = 700;

async function pressButton(page, name) {
    await page.getByRole('button', { name }).click();
}

test('seeded chats', async ({ api, createPlayer, openApp }) => {
    test.slow();
    await api.post('/dev/seed', { timeout: 0 });
    const page = await openApp(await createPlayer({ handle: 'offpeak' }), '/chats');
    await expect(page.getByText('Friday five-stack')).toBeVisible();
    await saveScreenshot(page, 'chats');

    await pressButton(page, /^smokebreak, /);
    await getMessageInput(page).fill('On my way');
    await expect(page.getByText('Give me five to warm up')).toBeVisible();
    await saveScreenshot(page, 'chat');

    await getMessageInput(page).fill('');
    await pressButton(page, 'Share game name');
    await expect(page.getByRole('button', { name: 'Send game name' })).toBeEnabled();
    await saveScreenshot(page, 'chat_share_game_name');
    await pressButton(page, 'Send game name');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await saveScreenshot(page, 'chat_game_name');

    await pressButton(page, 'Chat details');
    await expect(page.getByText('Report player')).toBeVisible();
    await saveScreenshot(page, 'chat_details');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await pressButton(page, /^Friday five-stack, /);
    await expect(page.getByRole('button', { name: /^boomcrate: / })).toBeVisible();
    await saveScreenshot(page, 'chat_group');
    await page.getByRole('button', { name: /^boomcrate: / }).click({ delay: LONG_PRESS_MS });
    await expect(page.getByText('Report message')).toBeVisible();
    await saveScreenshot(page, 'chat_message_menu');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Chat details');
    await expect(page.getByText('5 of 10')).toBeVisible();
    await saveScreenshot(page, 'chat_group_details');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await pressButton(page, 'New chat');
    await expect(page.getByText('Recent')).toBeVisible();
    await saveScreenshot(page, 'new_chat');
    await pressButton(page, 'New group');
    await page.getByLabel('Group name').fill('Weekend scrims');
    await page.getByRole('checkbox', { name: 'mossheal' }).click();
    await page.getByRole('checkbox', { name: 'Tripwyre' }).click();
    await saveScreenshot(page, 'new_group');
    await pressButton(page, 'Back');
    await expect(page.getByText('Discard this group?')).toBeVisible();
    await saveScreenshot(page, 'new_group_discard');
});

test('empty and failed states', async ({ createPlayer, openApp }) => {
    const player = await createPlayer();
    const page = await openApp(player, '/chats');
    await expect(page.getByText('No chats yet')).toBeVisible();
    await saveScreenshot(page, 'chats_empty');

    const friend = await createPlayer({ handle: 'WWWWWWWWWWWWWWWWWWWW', rank_tier: 22, avatar: 'fox' });
    const socket = await interceptSocket(page);
    await page.goto(`/chats/${await createDirectChat(player, friend)}`);
    await expect(page.getByText('No messages yet')).toBeVisible();
    await saveScreenshot(page, 'chat_empty');

    await sendMessage(page, `今夜ランク行かない？ Играем сегодня? ${'a'.repeat(60)}`);
    await expect(page.getByText('Sending…')).toHaveCount(0);
    socket.dropFrames();
    await sendMessage(page, 'Are you there?');
    await socket.disconnect();
    await expect(page.getByText('Not sent')).toBeVisible();
    await saveScreenshot(page, 'chat_failed');
});
