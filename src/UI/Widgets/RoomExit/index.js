import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from 'Queries/currentUser';
import { useLeaveRoom } from 'Queries/rooms';
import { ConfirmSheet } from 'UI/Components';

import { useErrorToast } from '../ErrorToast';

/**
 * Leaves a room. Its owner confirms first, because that closes the room.
 *
 * @param {import('Utils/rooms').Room | null | undefined} room
 * @param {{ onLeave?: () => void }} [options] `onLeave` does not wait for the server.
 * @returns `requestLeave`, and the `confirmationSheet` to render.
 */
export function useRoomExit(room, { onLeave } = {}) {
    const { t } = useTranslation();
    const userId = useCurrentUser().id;
    const leaving = useLeaveRoom();
    const showError = useErrorToast();
    const [isConfirming, setIsConfirming] = useState(false);

    function leaveRoom() {
        setIsConfirming(false);
        // The callbacks of `mutate` would not run, because the caller unmounts first.
        leaving.mutateAsync(room.id).catch(showError);
        onLeave?.();
    }

    const confirmationSheet = room && (
        <ConfirmSheet
            isDestructive
            isOpen={isConfirming}
            onClose={() => setIsConfirming(false)}
            title={t('room.confirmClose.title')}
            message={t('room.confirmClose.message', { name: room.name })}
            confirmLabel={t('room.confirmClose.confirm')}
            cancelLabel={t('room.confirmClose.cancel')}
            onConfirm={leaveRoom}
        />
    );

    return {
        requestLeave: () => (room.owner_id === userId ? setIsConfirming(true) : leaveRoom()),
        confirmationSheet
    };
}
