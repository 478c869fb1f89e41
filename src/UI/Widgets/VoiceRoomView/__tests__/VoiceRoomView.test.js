import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildProfile } from 'Test/builders';
import { pressButton } from 'Test/pressButton';
import { renderCall } from 'Test/renderCall';
import { buildActivityEvent, buildRoomMember } from 'Test/roomBuilders';

import { VoiceRoomView } from '..';

const UNMUTED_STATE = { is_self_muted: false, is_muted_by_owner: false, is_listen_only: false };
const DENIED_MICROPHONE = { permissions: { request: jest.fn(async () => 'denied') } };

function buildMuteEvent(userId, state) {
    return { type: 'mute', room_id: 'room-1', user_id: userId, state: { ...UNMUTED_STATE, ...state } };
}

function buildHangupEvent(isReplaced) {
    return { type: 'audio_hangup', room_id: 'room-1', is_replaced: isReplaced };
}

async function renderConnectedRoom(options) {
    const call = await renderCall(VoiceRoomView, options);
    return { ...call, peerConnection: await call.connectAudio() };
}

it('shows Connecting until the audio is connected', async () => {
    const { connectAudio } = await renderCall(VoiceRoomView);
    expect(await screen.findByText('Connecting… · 2 of 8')).toBeVisible();

    await connectAudio();

    expect(screen.getByText('Connected · 2 of 8')).toBeVisible();
});

it('shows who is speaking, unless they are muted', async () => {
    const { socket } = await renderConnectedRoom();

    await socket.emit(buildActivityEvent({ speaker_ids: ['user-2'] }));
    expect(screen.getByRole('button', { name: 'smokebreak, Host, Gold 2, Speaking' })).toBeVisible();

    await socket.emit(buildMuteEvent('user-2', { is_self_muted: true }));
    expect(await screen.findByRole('button', { name: 'smokebreak, Host, Gold 2, Muted' })).toBeVisible();
});

it('marks a member who has no audio connection', async () => {
    const { socket } = await renderConnectedRoom();

    await socket.emit(buildActivityEvent({ connected_ids: ['user-1'] }));

    expect(screen.getByRole('button', { name: 'smokebreak, Host, Gold 2, Not connected' })).toBeVisible();
});

it('warns when a player whom the user blocked joins', async () => {
    const { server, socket } = await renderConnectedRoom();
    const route = 'GET /rooms/{room_id}';
    server.routes[route] = { ...server.routes[route], has_blocked_member: true };

    await socket.emit({ type: 'join', room_id: 'room-1', member: buildRoomMember(buildProfile({ id: 'user-3' })) });

    expect(await screen.findByText('Someone you blocked is here')).toBeVisible();
});

it('disables the microphone track and tells the server on Mute', async () => {
    const { socket, getMicrophoneTrack } = await renderConnectedRoom();

    await pressButton('Mute');

    expect((await getMicrophoneTrack()).enabled).toBe(false);
    expect(socket.getFrames('mute').at(-1)).toMatchObject({ is_self_muted: true, is_listen_only: false });
});

it("stays muted after the host's unmute until the user unmutes", async () => {
    const { socket, getMicrophoneTrack } = await renderConnectedRoom();

    await socket.emit(buildMuteEvent('user-1', { is_muted_by_owner: true }));
    expect(await screen.findByRole('button', { name: 'Mic off' })).toBeDisabled();
    await socket.emit(buildMuteEvent('user-1', { is_self_muted: true }));

    expect(await screen.findByRole('button', { name: 'Unmute' })).toBeEnabled();
    expect((await getMicrophoneTrack()).enabled).toBe(false);
});

it('switches the speaker off', async () => {
    const { services } = await renderConnectedRoom();

    fireEvent.press(screen.getByRole('switch', { name: 'Speaker', checked: true }));

    expect(services.voice.setSpeakerOn).toHaveBeenLastCalledWith(false);
});

it('joins listen-only with a Settings link when the microphone is denied', async () => {
    const { services, socket, peerConnection } = await renderConnectedRoom({ services: DENIED_MICROPHONE });

    await pressButton('Settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
    expect(peerConnection.addTransceiver).toHaveBeenCalledWith('audio', { direction: 'recvonly' });
    expect(socket.getFrames('mute')).toMatchObject([{ is_listen_only: true }]);
});

it('sends audio once the user returns with the microphone allowed', async () => {
    const { services, socket, connectAudio } = await renderConnectedRoom({ services: DENIED_MICROPHONE });

    services.permissions.request.mockResolvedValueOnce('granted');
    await act(async () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));

    expect((await connectAudio()).addTrack).toHaveBeenCalled();
    expect(socket.getFrames('mute').at(-1)).toMatchObject({ is_listen_only: false });
});

it('says that audio is unavailable, and connects on Retry', async () => {
    const frameHandlers = { audio_offer: () => Promise.reject({ code: 'audio_unavailable' }) };
    const { socket, connectAudio } = await renderCall(VoiceRoomView, { frameHandlers });
    expect(await screen.findByText('Audio is unavailable')).toBeVisible();

    socket.frameHandlers.audio_offer = () => ({ sdp: 'v=0 answer' });
    await pressButton('Retry');
    await connectAudio();

    expect(screen.getByText('Connected · 2 of 8')).toBeVisible();
});

it.each([
    ['a hangup', ({ socket }) => socket.emit(buildHangupEvent(false))],
    ['a media failure', ({ setPeerState, peerConnection }) => setPeerState(peerConnection, 'failed')]
])('reconnects after %s in the same audio session', async (_, dropAudio) => {
    const call = await renderConnectedRoom();

    await dropAudio(call);
    expect(screen.getByText('Reconnecting… · 2 of 8')).toBeVisible();

    expect(await call.connectAudio()).not.toBe(call.peerConnection);
    expect(call.services.voice.startAudioSession).toHaveBeenCalledTimes(1);
});

it('sends a mute made during a socket drop after reconnecting', async () => {
    const { socket, connectAudio } = await renderConnectedRoom();
    await socket.disconnect();

    await pressButton('Mute');
    await socket.restore();
    await connectAudio();

    expect(socket.getFrames('mute').at(-1)).toMatchObject({ is_self_muted: true });
});

it('releases the microphone to another device until Use here', async () => {
    const { socket, connectAudio, getMicrophoneTrack } = await renderConnectedRoom();

    await socket.emit(buildHangupEvent(true));
    expect((await getMicrophoneTrack()).stop).toHaveBeenCalled();

    await pressButton('Use here');
    await connectAudio();
    expect(screen.getByText('Connected · 2 of 8')).toBeVisible();
});

it.each([
    [
        'removal',
        ({ socket }) => socket.emit({ type: 'leave', room_id: 'room-1', user_id: 'user-1', reason: 'removed' })
    ],
    ['closing', ({ socket }) => socket.emit({ type: 'room_closed', room_id: 'room-1', reason: 'owner_left' })],
    ['the end of the session', ({ socket }) => socket.disconnect(4401)]
])('releases the microphone, the connection and the audio session on %s', async (_, endCall) => {
    const call = await renderConnectedRoom();
    call.server.routes['GET /me/rooms'] = buildPage([]);

    await endCall(call);

    await waitFor(() => expect(call.services.voice.stopAudioSession).toHaveBeenCalled());
    expect((await call.getMicrophoneTrack()).stop).toHaveBeenCalled();
    expect(call.peerConnection.close).toHaveBeenCalled();
});

it('opens no microphone when the room closes during the permission prompt', async () => {
    let answerPrompt;
    const request = jest.fn(() => new Promise((resolve) => (answerPrompt = resolve)));
    const { server, socket, services } = await renderCall(VoiceRoomView, { services: { permissions: { request } } });
    await waitFor(() => expect(request).toHaveBeenCalled());
    server.routes['GET /me/rooms'] = buildPage([]);
    await socket.emit({ type: 'room_closed', room_id: 'room-1', reason: 'owner_left' });
    await waitFor(() => expect(screen.queryByText('Retake lab')).toBeNull());

    await act(async () => answerPrompt('granted'));

    expect(services.voice.getMicrophoneStream).not.toHaveBeenCalled();
    expect(services.voice.startAudioSession).not.toHaveBeenCalled();
});

it('lets the host mute a member from their tile', async () => {
    const route = 'PUT /rooms/{room_id}/members/{user_id}/mute';
    const { server } = await renderConnectedRoom({ room: { owner_id: 'user-1' }, routes: { [route]: null } });

    await pressButton(/^smokebreak, /);
    await pressButton('Mute for everyone');

    await waitFor(() => expect(server.getRequests(route)).toMatchObject([{ body: { is_muted: true } }]));
});
