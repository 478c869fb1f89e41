import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from 'Test/fakeServer';
import { pressButton } from 'Test/pressButton';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { buildRoom, buildRoomPage } from 'Test/roomBuilders';

import { RoomsScreen } from '..';

const JOIN_ROUTE = 'PUT /rooms/{room_id}/members/me';

async function renderRooms({ room = buildRoom(), ownRoom, routes } = {}) {
    const result = await renderScreen(RoomsScreen, {
        routes: {
            'GET /rooms': buildRoomPage([room]),
            'GET /me/rooms': buildRoomPage(ownRoom ? [ownRoom] : []),
            'GET /rooms/{room_id}': ownRoom,
            [JOIN_ROUTE]: { ...room, is_member: true },
            ...routes
        }
    });
    await screen.findByText(room.name);
    return result;
}

it('opens a room after joining it', async () => {
    const { onNavigate } = await renderRooms();

    await pressButton('Join Retake lab');

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Room', { roomId: 'room-1' }));
});

it.each([
    [{ join_refusal: 'room_rank_too_low', min_tier: 18 }, 'Needs Diamond 1 or higher. You’re Gold 2.'],
    [{ join_refusal: 'room_rank_too_high', max_tier: 11 }, 'For Silver 3 or lower. You’re Gold 2.'],
    [{ join_refusal: 'room_removed' }, 'You were removed from this room and can’t rejoin.']
])('disables Join and explains %j', async (fields, explanation) => {
    await renderRooms({ room: buildRoom(fields) });

    expect(screen.getByRole('button', { name: 'Join Retake lab' })).toBeDisabled();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
});

it('replaces Join with Room full', async () => {
    await renderRooms({ room: buildRoom({ join_refusal: 'room_full' }) });

    expect(screen.getByRole('button', { name: 'Room full' })).toBeDisabled();
});

it('disables Join while offline', async () => {
    await renderRooms();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Join Retake lab' })).toBeDisabled();
    expect(screen.getByText('Joining rooms is paused.')).toBeOnTheScreen();
});

it('updates the card when the room filled up before the join', async () => {
    const { server } = await renderRooms({ routes: { [JOIN_ROUTE]: buildErrorResponse(409, 'room_full') } });
    server.routes['GET /rooms'] = buildRoomPage([buildRoom({ join_refusal: 'room_full' })]);

    await pressButton('Join Retake lab');

    expect(await screen.findByRole('button', { name: 'Room full' })).toBeDisabled();
});

it('warns before joining a voice room that holds a blocked player', async () => {
    const { server } = await renderRooms({ room: buildRoom({ has_blocked_member: true }) });

    await pressButton('Join Retake lab');

    expect(await screen.findByText(/Someone you blocked is in this room/)).toBeOnTheScreen();
    expect(server.getRequests(JOIN_ROUTE)).toEqual([]);
});

it('switches voice rooms after a confirmation', async () => {
    const { server } = await renderRooms({ ownRoom: buildRoom({ id: 'room-2', name: 'Duo', is_member: true }) });
    await screen.findByRole('button', { name: 'Open Duo' });
    await waitFor(() => expect(server.getRequests('GET /rooms/{room_id}')).not.toEqual([]));

    await pressButton('Join Retake lab');
    await screen.findByText(/so you’ll leave Duo/);
    fireEvent.press(screen.getAllByRole('button', { name: 'Join' }).at(-1));

    await waitFor(() => expect(server.getRequests(JOIN_ROUTE)[0].body).toEqual({ leaves_voice_room: true }));
});

it('filters by type and rank, and keeps the filters after a restart', async () => {
    await renderRooms();
    fireEvent.press(screen.getByRole('tab', { name: 'Voice' }));
    await waitFor(() => expect(screen.getByRole('tab', { name: 'Voice' })).toBeSelected());
    await pressButton('Rank: Any rank');
    fireEvent.press(await screen.findByRole('radio', { name: 'Silver' }));
    await screen.findByRole('button', { name: 'Rank: Silver' });
    screen.unmount();

    const { server } = await renderRooms();

    expect(server.getRequests('GET /rooms')[0].query).toEqual({ type: 'voice', min_tier: '9', max_tier: '11' });
});
