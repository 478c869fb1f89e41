import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useRoom } from 'Queries/rooms';
import { Screen, ScreenHeader } from 'UI/Components';
import { QueryFallback, RoomTags, useRoomExit, VoiceRoomView } from 'UI/Widgets';

import { ClosedState, RemovedState } from './EndedStates';
import { RoomMenu } from './RoomMenu';
import { RoomPreview } from './RoomPreview';
import { TextRoomView } from './TextRoomView';

/** @param {{ route: { params: { roomId: string } } }} props */
export function RoomScreen({ route }) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { query, room } = useRoom(route.params.roomId, { isPolling: isFocused });
    const exit = useRoomExit(room, { onLeave: () => navigation.goBack() });
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const openMenu = () => setIsMenuOpen(true);

    function renderContent() {
        if (room?.is_member) {
            return room.type === 'text' ? (
                <TextRoomView room={room} onOpenMenu={openMenu} />
            ) : (
                <VoiceRoomView room={room} onLeave={exit.requestLeave} onOpenMenu={openMenu}>
                    <RoomTags room={room} />
                </VoiceRoomView>
            );
        }
        if (room?.close_reason || query.error?.status === 404) {
            return <ClosedState room={room} />;
        }
        if (!room) {
            return (
                <>
                    <ScreenHeader />
                    <QueryFallback query={query} />
                </>
            );
        }
        const OutsideView = room.join_refusal === 'room_removed' ? RemovedState : RoomPreview;
        return <OutsideView room={room} onOpenMenu={openMenu} />;
    }

    return (
        <Screen>
            {renderContent()}
            {room && isMenuOpen ? (
                <RoomMenu room={room} onClose={() => setIsMenuOpen(false)} onLeave={exit.requestLeave} />
            ) : null}
            {exit.confirmationSheet}
        </Screen>
    );
}
