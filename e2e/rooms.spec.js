import { getMessageInput, sendMessage } from './support/chats';
import { expect, test } from './support/fixtures';
import { createRoom, joinRoom } from './support/rooms';

function getButton(page, name) {
    return page.getByRole('button', { name, exact: typeof name === 'string' });
}

async function openTextRoomAsOwnerAndMember({ createPlayer, openApp }) {
    const owner = await createPlayer({ handle: 'smokebreak' });
    const member = await createPlayer({ handle: 'offpeak' });
    const roomId = await createRoom(owner, { type: 'text' });
    await joinRoom(member, roomId);
    const ownerPage = await openApp(owner, `/rooms/${roomId}`);
    const memberPage = await openApp(member, `/rooms/${roomId}`);
    await expect(getMessageInput(memberPage)).toBeVisible();
    return { ownerPage, memberPage };
}

test('acceptance 9: Join is disabled with an explanation for a Silver player in a Diamond–Radiant room', async ({
    createPlayer,
    openApp
}) => {
    const explanation = 'Needs Diamond 1 or higher. You’re Silver 2.';
    await createRoom(await createPlayer({ rank_tier: 19 }), { name: 'High ladder', min_tier: 18, max_tier: 27 });
    const page = await openApp(await createPlayer({ rank_tier: 10 }), '/rooms');
    await expect(getButton(page, 'Join High ladder')).toBeDisabled();
    await expect(page.getByText(explanation)).toBeVisible();

    await getButton(page, /^High ladder/).click();

    await expect(getButton(page, 'Join room')).toBeDisabled();
    await expect(page.getByRole('alert').filter({ hasText: explanation })).toBeVisible();
});

test('one player creates a text room, and another joins it, chats and leaves', async ({ createPlayer, openApp }) => {
    const ownerPage = await openApp(await createPlayer({ handle: 'smokebreak' }), '/rooms');
    await getButton(ownerPage, 'Create').click();
    await ownerPage.getByLabel('Room name').fill('Watch <b>party</b> 今夜');
    await ownerPage.getByRole('tablist', { name: 'Type', exact: true }).getByRole('tab', { name: 'Text' }).click();
    await ownerPage.getByLabel('Capacity').fill('200');
    await getButton(ownerPage, 'Create room').click();
    await sendMessage(ownerPage, 'Map one starts at nine');

    const memberPage = await openApp(await createPlayer({ handle: 'offpeak' }), '/rooms');
    await getButton(memberPage, 'Join Watch <b>party</b> 今夜').click();
    await expect(getButton(memberPage, /^smokebreak: Map one starts at nine/)).toBeVisible();
    await sendMessage(memberPage, 'Count me in');
    await expect(getButton(ownerPage, /^offpeak: Count me in/)).toBeVisible();
    await expect(ownerPage.getByText('2 of 200')).toBeVisible();

    await getButton(memberPage, 'Back').click();
    await getButton(memberPage, 'Open Watch <b>party</b> 今夜').click();
    await getButton(memberPage, 'Room options').click();
    await getButton(memberPage, 'Leave room').click();
    await expect(getButton(memberPage, 'Join Watch <b>party</b> 今夜')).toBeEnabled();
    await expect(ownerPage.getByText('1 of 200')).toBeVisible();
});

test('the owner mutes and then removes a member', async ({ createPlayer, openApp }) => {
    const { ownerPage, memberPage } = await openTextRoomAsOwnerAndMember({ createPlayer, openApp });

    await getButton(ownerPage, 'Members').click();
    await getButton(ownerPage, /^offpeak/).click();
    await getButton(ownerPage, 'Mute for everyone').click();
    await expect(memberPage.getByText('The host muted you. You can still read along.')).toBeVisible();

    await getButton(ownerPage, /^offpeak/).click();
    await getButton(ownerPage, 'Remove from room').click();
    await getButton(ownerPage, 'Remove').click();
    await expect(memberPage.getByText('You were removed', { exact: true })).toBeVisible();
    await getButton(memberPage, 'Back to rooms').click();
    await expect(getButton(memberPage, 'Join Retake lab')).toBeDisabled();
});

test('the owner’s confirmed leave closes the room for its members', async ({ createPlayer, openApp }) => {
    const { ownerPage, memberPage } = await openTextRoomAsOwnerAndMember({ createPlayer, openApp });

    await getButton(ownerPage, 'Room options').click();
    await getButton(ownerPage, 'Close room').click();
    await getButton(ownerPage, 'Leave and close').click();

    await expect(memberPage.getByText('This room has closed')).toBeVisible();
    await getButton(memberPage, 'Back to rooms').click();
    await expect(memberPage.getByText('No rooms are open')).toBeVisible();
});
