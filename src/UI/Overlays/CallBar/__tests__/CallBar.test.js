import { screen, waitFor } from '@testing-library/react-native';

import { useStartCall } from 'Queries/call';
import { pressButton } from 'Test/pressButton';
import { renderCall } from 'Test/renderCall';
import { setOnline } from 'Test/renderScreen';
import { buildActivityEvent, buildRoom, buildRoomPage } from 'Test/roomBuilders';

import { CallBar } from '..';

function BarOfStartedCall({ room }) {
    useStartCall(room.id);
    return <CallBar />;
}

it('leads to a joined room without opening the microphone', async () => {
    const { services, onNavigate } = await renderCall(CallBar);

    await pressButton('Return to Retake lab, Tap to connect · 2 of 8');

    expect(onNavigate).toHaveBeenCalledWith('Room', { roomId: 'room-1' });
    expect(services.permissions.request).not.toHaveBeenCalled();
});

it('names the speaker', async () => {
    const { socket, connectAudio } = await renderCall(BarOfStartedCall);
    await connectAudio();

    await socket.emit(buildActivityEvent({ speaker_ids: ['user-2'] }));

    expect(screen.getByText('smokebreak is speaking')).toBeVisible();
});

it('leaves the room', async () => {
    const route = 'DELETE /rooms/{room_id}/members/me';
    const { server } = await renderCall(CallBar, { routes: { [route]: null } });

    await pressButton('Leave voice room');

    await waitFor(() => expect(server.getRequests(route)).toMatchObject([{ pathname: '/rooms/room-1/members/me' }]));
});

it('closes the microphone on Leave while offline', async () => {
    const routes = { 'DELETE /rooms/{room_id}/members/me': () => new Promise(() => {}) };
    const { socket, connectAudio, getMicrophoneTrack } = await renderCall(BarOfStartedCall, { routes });
    await connectAudio();
    const track = await getMicrophoneTrack();
    await socket.disconnect();
    await setOnline(false);

    await pressButton('Leave voice room');

    await waitFor(() => expect(track.stop).toHaveBeenCalled());
});

it('says that the membership expired during a disconnection', async () => {
    const { server, socket, connectAudio } = await renderCall(BarOfStartedCall);
    await connectAudio();
    await socket.disconnect();
    Object.assign(server.routes, { 'GET /me/rooms': buildRoomPage([]), 'GET /rooms/{room_id}': buildRoom() });

    await socket.restore();

    expect(await screen.findByText('You lost your connection to Retake lab.')).toBeOnTheScreen();
});

it.each([
    ['The host removed you from Retake lab.', { type: 'leave', user_id: 'user-1', reason: 'removed' }],
    ['Retake lab has closed.', { type: 'room_closed', reason: 'owner_left' }]
])('says "%s" when the call ends', async (message, event) => {
    const { socket, connectAudio } = await renderCall(BarOfStartedCall);
    await connectAudio();

    await socket.emit({ ...event, room_id: 'room-1' });

    expect(await screen.findByText(message)).toBeOnTheScreen();
});
