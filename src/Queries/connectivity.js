import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const OFFLINE_PROBE_INTERVAL_MS = 3000;
const PROBE_TIMEOUT_MS = 8000;

/** Tells React Query when the app is in the foreground and whether the server is reachable. Returns the cleanup. */
export function monitorConnectivity(apiUrl) {
    NetInfo.configure({
        reachabilityUrl: `${apiUrl}/config`,
        reachabilityMethod: 'GET',
        reachabilityTest: async (response) => response.status === 200,
        reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
        reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
        useNativeReachability: false
    });
    const removeNetworkListener = NetInfo.addEventListener(({ isInternetReachable }) => {
        // Null means that a probe is in flight.
        if (typeof isInternetReachable === 'boolean') {
            onlineManager.setOnline(isInternetReachable);
        }
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
        focusManager.setFocused(appState === 'active');
        if (appState === 'active') {
            probeServer();
        }
    });
    return () => {
        removeNetworkListener();
        appStateSubscription.remove();
    };
}

export function probeServer() {
    NetInfo.refresh();
}

function subscribeToOnlineState(listener) {
    return onlineManager.subscribe(listener);
}

/** False while the phone has no network or the server does not answer. */
export function useIsOnline() {
    return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
