import { screen, waitFor } from '@testing-library/react-native';

import { useRoomEvents } from 'Queries/roomEvents';
import { buildProfile } from 'Test/builders';
import { buildMessagePage } from 'Test/chatBuilders';
import { pressButton } from 'Test/pressButton';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { buildRoom, buildRoomMember, buildRoomPage, ROOM_OWNER } from 'Test/roomBuilders';

import { RoomScreen } from '..';

const ROOM_ROUTE = 'GET /rooms/{room_id}';
const LEAVE_ROUTE = 'DELETE /rooms/{room_id}/members/me';
const JOINED_TEXT_ROOM = buildRoom({
    type: 'text',
    conversation_id: 'conversation-1',
    is_member: true,
    members: [buildRoomMember(ROOM_OWNER), buildRoomMember(buildProfile())]
});

function LiveRoomScreen(props) {
    useRoomEvents();
    return <RoomScreen {...props} />;
}

async function renderRoom(room = JOINED_TEXT_ROOM) {
    const result = await renderScreen(LiveRoomScreen, {
        params: { roomId: 'room-1' },
        routes: {
            [ROOM_ROUTE]: room,
            [LEAVE_ROUTE]: null,
            'GET /me/rooms': buildRoomPage([]),
            'GET /conversations/{conversation_id}/messages': buildMessagePage([])
        }
    });
    await screen.findByText(room.name);
    await waitFor(() => expect(result.queryClient.isFetching()).toBe(0));
    return result;
}

it('disables Join with an explanation while offline', async () => {
    await renderRoom(buildRoom());

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Join room' })).toBeDisabled();
    expect(screen.getByText('You’re offline. Reconnect to join.')).toBeOnTheScreen();
});

it('counts a member once when their join event repeats', async () => {
    const { socket } = await renderRoom();
    const event = { type: 'join', room_id: 'room-1', member: buildRoomMember(buildProfile({ id: 'user-3' })) };

    await socket.emit(event);
    await socket.emit(event);

    expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
});

it('offers Join again when the membership expired during a disconnection', async () => {
    const { server, socket } = await renderRoom();
    await socket.disconnect();
    server.routes[ROOM_ROUTE] = buildRoom({ type: 'text' });

    await socket.restore();

    expect(await screen.findByRole('button', { name: 'Join room' })).toBeEnabled();
});

it('lets a member leave without a confirmation', async () => {
    const { onNavigate } = await renderRoom();

    await pressButton('Room options');
    await pressButton('Leave room');

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('GO_BACK'));
});

it('keeps the room open when its owner cancels the confirmation', async () => {
    const { server } = await renderRoom({ ...JOINED_TEXT_ROOM, owner_id: 'user-1' });

    await pressButton('Room options');
    await pressButton('Close room');
    await pressButton('Stay');

    expect(server.getRequests(LEAVE_ROUTE)).toEqual([]);
});

it('offers a member no owner actions', async () => {
    await renderRoom();

    await pressButton('Members');
    await pressButton(/^smokebreak/);

    expect(await screen.findByRole('button', { name: 'Report player' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove from room' })).toBeNull();
});

it('says why a room closed', async () => {
    await renderRoom(buildRoom({ close_reason: 'moderation', join_refusal: 'room_closed' }));

    expect(screen.getByText('A moderator closed it.')).toBeOnTheScreen();
});

it('shows a deleted room as closed', async () => {
    await renderScreen(RoomScreen, { params: { roomId: 'room-1' } });

    expect(await screen.findByText('It’s no longer on Offangle.')).toBeOnTheScreen();
});
