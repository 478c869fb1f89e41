import { interceptSocket } from '../support/chats';
import { openTab } from '../support/fixtures';
import { allowMicrophone, disableClientEnforcement, expectSilence, expectTone } from './support/audio';
import { test as base, connectCall, createVoiceRoom, expect, getVisibleText, pressButton } from './support/fixtures';

// Both microphones play the tone. The relay never returns a participant's own audio, so each hears only the other.
const test = base.extend({
    room: async ({ createPlayer }, provide) => {
        const [owner, member] = [await createPlayer({ handle: 'owner' }), await createPlayer({ handle: 'member' })];
        await provide({ id: await createVoiceRoom(owner, [member]), owner, member });
    }
});

test('two members hear each other and not themselves', async ({ room, openCall }) => {
    const ownerPage = await openCall(room.owner);
    await expectSilence(ownerPage);

    const memberPage = await openCall(room.member);

    await expectTone(memberPage);
    await expectTone(ownerPage);
    await expect(memberPage.getByRole('button', { name: /^owner, .*Speaking$/ })).toBeVisible();
});

test('Mute silences a member until Unmute, also from another tab', async ({ room, openCall }) => {
    const [ownerPage, memberPage] = await Promise.all([openCall(room.owner), openCall(room.member)]);
    await expectTone(memberPage);

    await pressButton(ownerPage, 'Mute');
    await expectSilence(memberPage);

    await pressButton(ownerPage, 'Minimize');
    await openTab(ownerPage, 'Feed');
    await pressButton(ownerPage, 'Unmute');
    await expectTone(memberPage);
    await expectTone(ownerPage);
});

test("the relay enforces the owner's mute", async ({ room, openCall }) => {
    const [ownerPage, memberPage] = await Promise.all([openCall(room.owner), openCall(room.member)]);
    await disableClientEnforcement(memberPage);
    await expectTone(ownerPage);

    await room.owner.api.put(`/rooms/${room.id}/members/${room.member.id}/mute`, { data: { is_muted: true } });

    await expect(memberPage.getByText('The host muted you')).toBeVisible();
    await expectSilence(ownerPage);
    await expectTone(memberPage);
});

test('a removed member hears nothing and is not heard', async ({ room, openCall }) => {
    const [ownerPage, memberPage] = await Promise.all([openCall(room.owner), openCall(room.member)]);
    await disableClientEnforcement(memberPage);
    await expectTone(memberPage);

    await room.owner.api.delete(`/rooms/${room.id}/members/${room.member.id}`);

    await expectSilence(memberPage);
    await expectSilence(ownerPage);
});

test('a listen-only member hears, and is heard after allowing the microphone', async ({ room, openCall }) => {
    const ownerPage = await openCall(room.owner);
    const memberPage = await openCall(room.member, { isMicrophoneDenied: true });
    await expect(memberPage.getByText('You’re listen-only')).toBeVisible();
    await expectTone(memberPage);
    await expectSilence(ownerPage);

    await allowMicrophone(memberPage);

    await expectTone(ownerPage);
});

test('audio resumes after Janus restarts', async ({ room, openCall, janus }) => {
    const pages = await Promise.all([openCall(room.owner), openCall(room.member)]);
    await expectTone(pages[0]);

    await janus.kill();
    await expect(pages[0].getByText('Audio is unavailable')).toBeVisible();
    await Promise.all(pages.map(expectSilence));
    janus.start();

    await Promise.all(pages.map(expectTone));
});

test('audio resumes after the socket drops', async ({ room, openApp, openCall }) => {
    const ownerPage = await openCall(room.owner);
    const memberPage = await openApp(room.member);
    const socket = await interceptSocket(memberPage);
    await memberPage.reload();
    await connectCall(memberPage);
    await expectTone(ownerPage);

    await socket.disconnect();
    await expect(memberPage.getByText('Audio resumes when the connection is back.')).toBeVisible();
    await expect(ownerPage.getByRole('button', { name: /^member, .*Not connected$/ })).toBeVisible();
    await expectSilence(ownerPage);
    socket.restore();

    await Promise.all([ownerPage, memberPage].map(expectTone));
    await expect(ownerPage.getByRole('button', { name: /^member, .*Speaking$/ })).toBeVisible();
});

test('Leave ends the audio although its request fails', async ({ room, openCall }) => {
    const [ownerPage, memberPage] = await Promise.all([openCall(room.owner), openCall(room.member)]);
    await expectTone(ownerPage);
    await memberPage.route('**/members/me', (route) => route.abort());

    await pressButton(memberPage, 'Leave');

    await expectSilence(ownerPage);
    await expect(memberPage.getByRole('button', { name: /^Return to .*Tap to connect/ })).toBeVisible();
});

test('a second device takes the audio over', async ({ room, openCall }) => {
    const [ownerPage, firstPage] = await Promise.all([openCall(room.owner), openCall(room.member)]);

    const secondPage = await openCall(room.member);

    await expect(getVisibleText(firstPage, 'Audio moved')).toBeVisible();
    await expectSilence(firstPage);
    await expectTone(secondPage);
    await expectTone(ownerPage);
});
