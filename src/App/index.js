import './i18n';

import { StatusBar } from 'react-native';

import { useSession } from 'Queries/session';

import { AppProviders } from './AppProviders';
import { CrashBoundary } from './CrashBoundary';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** @param {{ services: import('Services/interfaces').Services }} props */
export function App({ services }) {
    return (
        <AppProviders services={services}>
            <StatusBar barStyle='light-content' />
            <CrashBoundary>
                <RootNavigator />
            </CrashBoundary>
        </AppProviders>
    );
}

function RootNavigator() {
    return useSession().isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />;
}
