import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { colors } from 'Assets/theme';
import { monitorConnectivity } from 'Queries/connectivity';
import { ServicesProvider } from 'Services';
import { ToastProvider } from 'UI/Components';

import { SessionProvider } from './SessionProvider';

/** @param {{ services: import('Services/interfaces').Services, children: import('react').ReactNode }} props */
export function AppProviders({ services, children }) {
    useEffect(() => monitorConnectivity(services.config.apiUrl), [services]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <ServicesProvider services={services}>
                        <ToastProvider>
                            <SessionProvider>{children}</SessionProvider>
                        </ToastProvider>
                    </ServicesProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background }
});
