import { focusManager, onlineManager } from '@tanstack/react-query';
import {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useLayoutEffect,
    useMemo,
    useRef,
    useSyncExternalStore
} from 'react';

import { useApi } from './ApiContext';
import { createSocket } from './createSocket';

const SocketContext = createContext(null);

/** Keeps the socket of a user with a profile connected while it is mounted. */
export function SocketProvider({ children }) {
    const api = useApi();
    const socket = useMemo(() => createSocket({ api, isForeground: () => focusManager.isFocused() }), [api]);

    useEffect(() => {
        socket.connect();
        const unsubscribeFunctions = [focusManager, onlineManager].map((manager) =>
            manager.subscribe((isActive) => isActive && socket.verifyConnection())
        );
        return () => {
            unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
            socket.disconnect();
        };
    }, [socket]);

    return <SocketContext value={socket}>{children}</SocketContext>;
}

/** @returns {ReturnType<typeof createSocket>} */
export function useSocket() {
    return useContext(SocketContext);
}

/** Calls the latest `listener` with each event of `type` while the component is mounted. */
export function useSocketEvent(type, listener) {
    const socket = useSocket();
    const listenerRef = useRef(listener);
    useLayoutEffect(() => {
        listenerRef.current = listener;
    });
    useEffect(() => socket.subscribe(type, (event) => listenerRef.current(event)), [socket, type]);
}

/** Calls `listener` whenever events may have been missed: after each connection and after a gap on the server. */
export function useSocketResync(listener) {
    useSocketEvent('ready', listener);
    useSocketEvent('resync', listener);
}

/** Whether frames can be sent. */
export function useIsSocketReady() {
    const socket = useSocket();
    const subscribe = useCallback(
        (listener) => {
            const unsubscribeFunctions = ['ready', 'disconnected'].map((type) => socket.subscribe(type, listener));
            return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        },
        [socket]
    );
    return useSyncExternalStore(subscribe, socket.isReady);
}
