import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSocketEvent, useSocketResync } from 'Api/SocketContext';
import { useCurrentUser } from 'Queries/currentUser';
import { useRoom } from 'Queries/rooms';
import { useToast } from 'UI/Components';

const REASONS_BY_REFUSAL = { room_closed: 'closed', room_removed: 'removed' };

/** Says why the call ended when the user did not end it. The Room screen says so itself while it is on top. */
export function useCallEndToast(room) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { showToast } = useToast();
    const userId = useCurrentUser().id;
    const { query } = useRoom(room.id);

    function showReason(roomId, reason) {
        const topRoute = navigation.getState().routes.at(-1);
        if (roomId === room.id && topRoute.params?.roomId !== roomId) {
            showToast({ message: t(`voice.ended.${reason}`, { name: room.name }), tone: 'warning' });
        }
    }

    useSocketEvent('leave', (event) => {
        if (event.user_id === userId && event.reason !== 'left') {
            showReason(event.room_id, event.reason);
        }
    });
    useSocketEvent('room_closed', (event) => {
        if (event.reason !== 'owner_left' || room.owner_id !== userId) {
            showReason(event.room_id, 'closed');
        }
    });
    // A membership that ends while the socket is disconnected sends no event.
    useSocketResync(async () => {
        const { data: currentRoom } = await query.refetch();
        if (currentRoom?.is_member === false) {
            showReason(currentRoom.id, REASONS_BY_REFUSAL[currentRoom.join_refusal] ?? 'expired');
        }
    });
}
