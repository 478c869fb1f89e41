import { createDirectChat, getMessageInput, interceptSocket, sendMessage, sendMessagesAs } from './support/chats';
import { expect, test } from './support/fixtures';

function getBubbles(page, pattern) {
    return page.getByRole('button', { name: pattern });
}

async function choosePlayer(page, handle, role = 'checkbox') {
    await page.getByRole('searchbox').fill(handle.slice(0, 4));
    await page.getByRole(role, { name: handle }).click();
}

test('two players chat live, with an unread count that clears on reading', async ({ createPlayer, openApp }) => {
    const senderPage = await openApp(await createPlayer({ handle: 'offpeak' }), '/chats');
    const recipientPage = await openApp(await createPlayer({ handle: 'smokebreak' }), '/chats');
    await expect(recipientPage.getByText('No chats yet')).toBeVisible();

    await senderPage.getByRole('button', { name: 'New chat' }).click();
    await choosePlayer(senderPage, 'smokebreak', 'button');
    await sendMessage(senderPage, 'Up for ranked? <b>今夜</b> 🎯');
    await recipientPage.getByRole('button', { name: /^offpeak, 1 unread, Up for ranked\? <b>今夜<\/b> 🎯/ }).click();
    await sendMessage(recipientPage, 'Give me five');

    await expect(getBubbles(senderPage, /^smokebreak: Give me five/)).toBeVisible();
    await recipientPage.getByRole('button', { name: 'Back' }).click();
    await expect(recipientPage.getByRole('button', { name: /^offpeak, You: Give me five/ })).toBeVisible();
});

test('a group is created, renamed, extended and left', async ({ createPlayer, openApp }) => {
    const ownerPage = await openApp(await createPlayer({ handle: 'offpeak' }), '/chats');
    const memberPage = await openApp(await createPlayer({ handle: 'smokebreak' }), '/chats');
    await createPlayer({ handle: 'mossheal' });

    await ownerPage.getByRole('button', { name: 'New chat' }).click();
    await ownerPage.getByRole('button', { name: 'New group' }).click();
    await ownerPage.getByLabel('Group name').fill('Five-stack');
    await choosePlayer(ownerPage, 'smokebreak');
    await ownerPage.getByRole('button', { name: 'Create group' }).click();
    await sendMessage(ownerPage, 'Friday at nine?');
    await memberPage.getByRole('button', { name: /^Five-stack, 1 unread, offpeak: Friday at nine/ }).click();

    await ownerPage.getByRole('button', { name: 'Chat details' }).click();
    await ownerPage.getByRole('button', { name: 'Rename group' }).click();
    await ownerPage.getByRole('dialog').getByLabel('Group name').fill('Friday stack');
    await ownerPage.getByRole('button', { name: 'Save' }).click();
    await expect(memberPage.getByRole('heading', { name: 'Friday stack' })).toBeVisible();

    await ownerPage.getByRole('button', { name: 'Add players' }).click();
    await choosePlayer(ownerPage, 'mossheal');
    await ownerPage.getByRole('button', { name: 'Add to group' }).click();
    await expect(memberPage.getByText('3 members')).toBeVisible();

    await ownerPage.getByRole('button', { name: 'Leave group' }).click();
    await ownerPage.getByRole('dialog').getByRole('button', { name: 'Leave group' }).click();
    await expect(ownerPage.getByText('No chats yet')).toBeVisible();
    await expect(memberPage.getByText('2 members')).toBeVisible();
});

test('after a lost connection, missed messages arrive and a failed one is retried', async ({
    createPlayer,
    openApp
}) => {
    const [player, friend] = [await createPlayer({ handle: 'offpeak' }), await createPlayer({ handle: 'smokebreak' })];
    const path = `/chats/${await createDirectChat(player, friend)}`;
    const [page, friendPage] = [await openApp(player, path), await openApp(friend, path)];
    const socket = await interceptSocket(page);
    await page.reload();
    await sendMessage(page, 'first');
    await expect(getBubbles(friendPage, /^offpeak: first/)).toBeVisible();

    socket.dropFrames();
    await sendMessage(page, 'fourth');
    await socket.disconnect();
    await expect(page.getByText('Not sent')).toBeVisible();
    await sendMessage(friendPage, 'second');
    await sendMessage(friendPage, 'third');
    socket.restore();
    await expect(getBubbles(page, /^smokebreak: third/)).toBeVisible();
    await page.getByRole('button', { name: 'Retry' }).click();

    for (const phone of [friendPage, page]) {
        await expect(getBubbles(phone, /^\w+: /)).toHaveText(['fourth', 'third', 'second', 'first']);
    }
});

test('a draft survives a restart', async ({ createPlayer, openApp }) => {
    const player = await createPlayer();
    const page = await openApp(player, `/chats/${await createDirectChat(player, await createPlayer())}`);
    await getMessageInput(page).fill('Half a thought');
    await page.getByRole('button', { name: 'Chat details' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(getMessageInput(page)).toBeVisible();

    await page.reload();

    await expect(getMessageInput(page)).toHaveValue('Half a thought');
});

test('scrolling up loads the history to its first message', async ({ createPlayer, openApp }) => {
    const [player, friend] = [await createPlayer(), await createPlayer()];
    const conversationId = await createDirectChat(player, friend);
    const page = await openApp(player, '/chats');
    const bodies = Array.from({ length: 28 }, (_, index) => `message ${index}`);
    await sendMessagesAs(page, player, conversationId, bodies);
    await sendMessagesAs(page, friend, conversationId, bodies);
    await page.getByRole('button', { name: /28 unread/ }).click();
    await getBubbles(page, new RegExp(`^${friend.handle}: message 27`)).hover();

    await expect(async () => {
        await page.mouse.wheel(0, -1500);
        await expect(getBubbles(page, /^You: message 0,/)).toBeInViewport({ timeout: 500 });
    }).toPass();
});

test('Invite on a profile that was opened from the chat returns to that chat', async ({ createPlayer, openApp }) => {
    const player = await createPlayer();
    const chatId = await createDirectChat(player, await createPlayer({ handle: 'smokebreak' }));
    const page = await openApp(player, `/chats/${chatId}`);

    await page.getByRole('button', { name: /View profile$/ }).click();
    await page.getByRole('button', { name: 'Invite' }).click();
    await expect(page).toHaveURL(`/chats/${chatId}`);
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('button', { name: 'Notifications' })).toBeVisible();
});

test('a message that arrives while reading older ones is counted on Jump to latest', async ({
    createPlayer,
    openApp
}) => {
    const player = await createPlayer();
    const friend = await createPlayer({ handle: 'smokebreak' });
    const chatId = await createDirectChat(player, friend);
    const page = await openApp(player, `/chats/${chatId}`);
    await sendMessagesAs(
        page,
        friend,
        chatId,
        Array.from({ length: 28 }, (_, index) => `Round ${index + 1}`)
    );
    await expect(page.getByText('Round 28', { exact: true })).toBeVisible();
    await page.getByText('Round 1', { exact: true }).scrollIntoViewIfNeeded();
    await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();

    await sendMessagesAs(page, friend, chatId, ['Ready?']);
    await page.getByRole('button', { name: 'Jump to latest, 1 unread' }).click();

    await expect(page.getByText('Ready?')).toBeInViewport();
    await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeHidden();
});
