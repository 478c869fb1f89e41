import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';

import { SocketProvider } from 'Api/SocketContext';
import { AppProviders } from 'App/AppProviders';
import { NavigationRoot, Stack, STACK_OPTIONS } from 'App/NavigationRoot';
import { useCurrentUserQuery } from 'Queries/currentUser';
import { useSession } from 'Queries/session';

import { buildCurrentUser, buildServerConfig } from './builders';
import { startFakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';
import { startFakeSocketServer } from './fakeSocketServer';

beforeEach(() => Promise.all(['query-cache', 'user-values'].map((name) => createAsyncStorage(name).clear())));

export async function setOnline(isOnline) {
    await act(async () => onlineManager.setOnline(isOnline));
}

function SignedInGate({ children }) {
    const user = useCurrentUserQuery().data;
    if (!user) {
        return null;
    }
    return user.profile ? <SocketProvider>{children}</SocketProvider> : children;
}

/**
 * Renders a screen or widget inside the app's real providers, against a fake server. Call `setOnline(false)` after the
 * data has loaded to test the offline state.
 *
 * @param {import('react').ComponentType} Component
 * @param {object} [options]
 * @param {object} [options.params] Route params.
 * @param {object} [options.routes] See `startFakeServer`.
 * @param {object} [options.frameHandlers] See `startFakeSocketServer`, whose result is returned as `socket`.
 * @param {object | null} [options.user] Null renders signed out.
 * @param {object} [options.services] See `createFakeServices`.
 * @returns `onNavigate` is a mock that receives `(routeName, params)`, or `('GO_BACK')`.
 */
export async function renderScreen(
    Component,
    { params, routes, frameHandlers, user = buildCurrentUser(), services: overrides } = {}
) {
    const server = startFakeServer({ 'GET /me': user, 'GET /config': buildServerConfig(), ...routes });
    const socket = startFakeSocketServer(frameHandlers);
    const services = createFakeServices(overrides);
    await services.tokenStore.setToken(user && 'session-token');
    const onNavigate = jest.fn();
    let queryClient;

    function reportAction({ type, payload }) {
        onNavigate(...(payload?.name ? [payload.name, payload.params] : [type]));
    }

    function Root() {
        queryClient = useQueryClient();
        const { isSignedIn } = useSession();
        const navigator = (
            <NavigationRoot onUnhandledAction={reportAction}>
                <Stack.Navigator screenOptions={STACK_OPTIONS}>
                    <Stack.Screen name='Subject' component={Component} initialParams={params} />
                </Stack.Navigator>
            </NavigationRoot>
        );
        // As in the app, a screen unmounts when the session that it belongs to starts or ends.
        if (isSignedIn !== (user !== null)) {
            return null;
        }
        return isSignedIn ? <SignedInGate>{navigator}</SignedInGate> : navigator;
    }

    render(
        <AppProviders services={services}>
            <Root />
        </AppProviders>
    );
    await waitFor(() => expect(services.splashScreen.hide).toHaveBeenCalled());
    if (user?.profile) {
        await socket.waitUntilReady();
    }
    return { server, socket, services, onNavigate, queryClient };
}
