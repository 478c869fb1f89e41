import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSocketEvent } from 'Api/SocketContext';
import { useCurrentUser } from 'Queries/currentUser';
import { useToast } from 'UI/Components';

/** Says why the call ended when the user did not end it. The Room screen says so itself while it is on top. */
export function useCallEndToast(room) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { showToast } = useToast();
    const userId = useCurrentUser().id;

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
}
