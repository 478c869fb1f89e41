import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useEffectEvent, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { createCall, INITIAL_CALL_STATE } from 'Api/createCall';
import { useSocket } from 'Api/SocketContext';
import { useServices } from 'Services';

import { useCurrentUser } from './currentUser';
import { useJoinedVoiceRoom } from './rooms';

const CallContext = createContext(null);
const INACTIVE_STORE = { subscribe: () => () => {}, getState: () => INITIAL_CALL_STATE };

/**
 * Holds the call above the navigator. A call ends with the membership, or when this unmounts on signing out.
 * A membership alone starts none, so launching the app or joining on another device never opens the microphone.
 *
 * @param {object} props
 * @param {(error: Error) => void} props.onError A device failure that the call continues after.
 * @param {import('react').ReactNode} props.children
 */
export function CallProvider({ onError, children }) {
    const { t } = useTranslation();
    const socket = useSocket();
    const services = useServices();
    const userId = useCurrentUser().id;
    const room = useJoinedVoiceRoom();
    const [openedRoomId, setOpenedRoomId] = useState(null);
    const [call, setCall] = useState(null);

    const ownMember = room?.members.find((member) => member.user.id === userId);
    const isMutedByOwner = ownMember?.is_muted_by_owner ?? false;
    const callRoomId = room?.id === openedRoomId ? openedRoomId : null;

    const startCall = useEffectEvent(() =>
        createCall({
            socket,
            services,
            roomId: room.id,
            isSelfMuted: ownMember?.is_self_muted ?? false,
            notification: { title: room.name, body: t('voice.notification') },
            onError
        })
    );

    useEffect(() => {
        if (callRoomId === null) {
            return undefined;
        }
        const newCall = startCall();
        const unsubscribe = focusManager.subscribe((isFocused) => isFocused && newCall.checkMicrophone());
        setCall(newCall);
        return () => {
            unsubscribe();
            newCall.end();
            setCall(null);
            setOpenedRoomId((roomId) => (roomId === callRoomId ? null : roomId));
        };
    }, [callRoomId]);

    useEffect(() => {
        // The owner's unmute must not open a microphone without its user.
        if (isMutedByOwner) {
            call?.setSelfMuted(true);
        }
    }, [call, isMutedByOwner]);

    const value = useMemo(() => ({ room, call, isMutedByOwner, setOpenedRoomId }), [room, call, isMutedByOwner]);
    return <CallContext value={value}>{children}</CallContext>;
}

/** Starts the call once the user is a member of `roomId` and the screen is on top. The call outlives the screen. */
export function useStartCall(roomId) {
    const { room, setOpenedRoomId } = useContext(CallContext);
    const shouldStart = useIsFocused() && room?.id === roomId;
    useEffect(() => {
        if (shouldStart) {
            setOpenedRoomId(roomId);
        }
    }, [shouldStart, roomId, setOpenedRoomId]);
}

/**
 * @returns {import('Api/createCall').CallState & {
 *     room: import('Api/schema').components['schemas']['RoomDetail'] | null,
 *     call: ReturnType<typeof createCall> | null,
 *     isMutedByOwner: boolean
 * }} `room` is the joined voice room, and `call` is null until that room has been opened on this device.
 */
export function useCall() {
    const { room, call, isMutedByOwner } = useContext(CallContext);
    const { subscribe, getState } = call ?? INACTIVE_STORE;
    return { ...useSyncExternalStore(subscribe, getState), room, call, isMutedByOwner };
}
