import { saveScreenshot } from '../support/screenshots';
import {
    connectSilentParticipant,
    createVoiceRoom,
    expect,
    getVisibleText,
    pressButton,
    test
} from './support/fixtures';

const PLAYERS = [
    { handle: 'smokebreak', avatar: 'hood', rank_tier: 20 },
    { handle: 'aim_lab7', avatar: 'visor', rank_tier: 19 },
    { handle: 'mossheal', avatar: 'cat', rank_tier: 21 },
    { handle: 'Tripwyre', avatar: 'goggles', rank_tier: 17 },
    { handle: 'boomcrate', avatar: 'robot', rank_tier: 18 },
    { handle: 'nightjar9', avatar: 'knight', rank_tier: 16 }
];

test('a voice room', async ({ createPlayer, openCall }) => {
    const [owner, ...members] = await Promise.all(PLAYERS.map((columns) => createPlayer(columns)));
    const roomId = await createVoiceRoom(owner, members, { min_tier: 15, max_tier: 23 });
    const muteMember = (member) =>
        owner.api.put(`/rooms/${roomId}/members/${member.id}/mute`, { data: { is_muted: true } });
    await muteMember(members[2]);

    const ownerPage = await openCall(owner);
    // The last member stays without audio.
    for (const member of members.slice(1, -1)) {
        await connectSilentParticipant(ownerPage, member, roomId);
    }
    const page = await openCall(members[0], { isMicrophoneDenied: true });
    await expect(getVisibleText(page, /^Speaking$/)).toBeVisible();
    await saveScreenshot(page, 'voice_room_listen_only');
    await saveScreenshot(ownerPage, 'voice_room');

    await muteMember(members[0]);
    await expect(page.getByText('The host muted you')).toBeVisible();
    await saveScreenshot(page, 'voice_room_muted_by_host');

    await pressButton(ownerPage, 'Minimize');
    await saveScreenshot(ownerPage, 'voice_call_bar');

    await pressButton(ownerPage, 'Chats');
    await expect(ownerPage.getByRole('button', { name: 'Return to Ascent retake lab, Mic on' })).toBeVisible();
    await saveScreenshot(ownerPage, 'voice_call_strip');
});

test('a voice room without audio', async ({ createPlayer, openCall, janus }) => {
    const owner = await createPlayer({ handle: 'WWWWWWWWWWWWWWWWWWWW', rank_tier: 27 });
    await createVoiceRoom(owner, [], { name: '今夜ランク行かない？ Играем сегодня вечером?', capacity: 10 });
    const page = await openCall(owner);
    await page.setViewportSize({ width: 320, height: 640 });
    await pressButton(page, 'Mute');

    await janus.kill();
    await expect(page.getByText('Audio is unavailable')).toBeVisible();
    await saveScreenshot(page, 'voice_room_unavailable');

    await pressButton(page, 'Minimize');
    await saveScreenshot(page, 'voice_call_bar_unavailable');

    await pressButton(page, 'Create');
    await expect(page.getByText('Room name')).toBeVisible();
    await saveScreenshot(page, 'voice_call_strip_unavailable');
});
