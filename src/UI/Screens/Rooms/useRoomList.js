import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useOwnRooms, useRooms } from 'Queries/rooms';
import { useStoredValue } from 'Queries/storedValues';
import { useRoomEntry } from 'UI/Widgets';

/** The user's own rooms come first, whatever the filters. A row without a `room` is a section title. */
function buildRows(ownRooms, listedRooms) {
    const otherRooms = listedRooms.filter((room) => !ownRooms.some(({ id }) => id === room.id));
    if (ownRooms.length === 0) {
        const firstJoinableRoom = otherRooms.find((room) => room.join_refusal === null);
        return otherRooms.map((room) => ({ id: room.id, room, isHighlighted: room === firstJoinableRoom }));
    }
    return [
        { id: 'own' },
        ...ownRooms.map((room) => ({ id: room.id, room, isHighlighted: true })),
        ...(otherRooms.length > 0 ? [{ id: 'other' }] : []),
        ...otherRooms.map((room) => ({ id: room.id, room, isHighlighted: false }))
    ];
}

export function useRoomList() {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { value: storedFilters, setValue: saveFilters, isLoaded } = useStoredValue('roomFilters');
    const filters = storedFilters ?? {};
    const { query, items, listProps } = useRooms(filters, { isVisible: isFocused && isLoaded });
    const ownRooms = useOwnRooms({ isPolling: isFocused });
    const openRoom = (room) => navigation.navigate('Room', { roomId: room.id });
    const entry = useRoomEntry({ onJoined: openRoom });

    return {
        filters,
        saveFilters,
        query,
        listProps,
        rows: buildRows(ownRooms, items),
        totalCount: query.data?.pages[0].total_count,
        entry,
        openRoom,
        openCreateRoom: () => navigation.navigate('CreateRoom')
    };
}
