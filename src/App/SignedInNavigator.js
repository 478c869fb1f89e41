import { useState } from 'react';

import { SocketProvider } from 'Api/SocketContext';
import { CallProvider } from 'Queries/call';
import { useChatEvents } from 'Queries/chats';
import { useCurrentUserQuery } from 'Queries/currentUser';
import { useRoomEvents } from 'Queries/roomEvents';
import { CallStripLayout, NotificationListener, PurchaseListener } from 'UI/Overlays';
import { CreateProfileScreen, DeleteAccountScreen } from 'UI/Screens';
import { useErrorToast } from 'UI/Widgets';

import { HomeTabs } from './HomeTabs';
import { LINKING } from './linking';
import { NavigationRoot, Stack, STACK_OPTIONS } from './NavigationRoot';
import { SessionLoadingScreen } from './SessionLoadingScreen';
import { STACK_SCREENS } from './stackScreens';

const ONBOARDING_STATE = { routes: [{ name: 'Home' }, { name: 'LinkAccount', params: { isOnboarding: true } }] };

export function SignedInNavigator() {
    const userQuery = useCurrentUserQuery();
    return userQuery.data ? (
        <UserNavigator hasProfile={userQuery.data.profile !== null} />
    ) : (
        <SessionLoadingScreen userQuery={userQuery} />
    );
}

function UserNavigator({ hasProfile }) {
    const [isNewUser] = useState(!hasProfile);
    const showErrorToast = useErrorToast();

    if (!hasProfile) {
        return (
            <NavigationRoot key='onboarding'>
                <Stack.Navigator screenOptions={STACK_OPTIONS}>
                    <Stack.Screen name='CreateProfile' component={CreateProfileScreen} />
                    <Stack.Screen name='DeleteAccount' component={DeleteAccountScreen} />
                </Stack.Navigator>
            </NavigationRoot>
        );
    }
    return (
        <SocketProvider>
            <CallProvider onError={showErrorToast}>
                <MainNavigator initialState={isNewUser ? ONBOARDING_STATE : undefined} />
            </CallProvider>
        </SocketProvider>
    );
}

function renderScreenLayout({ route, children }) {
    return <CallStripLayout route={route}>{children}</CallStripLayout>;
}

function MainNavigator({ initialState }) {
    useChatEvents();
    useRoomEvents();

    return (
        <NavigationRoot linking={LINKING} initialState={initialState}>
            <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
                <Stack.Screen name='Home' component={HomeTabs} />
                {Object.entries(STACK_SCREENS).map(([name, component]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                ))}
            </Stack.Navigator>
            <NotificationListener />
            <PurchaseListener />
        </NavigationRoot>
    );
}
