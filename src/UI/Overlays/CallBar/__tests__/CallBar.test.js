import { screen, waitFor } from '@testing-library/react-native';

import { useStartCall } from 'Queries/call';
import { pressButton } from 'Test/pressButton';
import { renderCall } from 'Test/renderCall';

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

    await socket.emit({ type: 'speakers', room_id: 'room-1', user_ids: ['user-2'] });

    expect(screen.getByText('smokebreak is speaking')).toBeVisible();
});

it('leaves the room', async () => {
    const route = 'DELETE /rooms/{room_id}/members/me';
    const { server } = await renderCall(CallBar, { routes: { [route]: null } });

    await pressButton('Leave voice room');

    await waitFor(() => expect(server.getRequests(route)).toMatchObject([{ pathname: '/rooms/room-1/members/me' }]));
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
