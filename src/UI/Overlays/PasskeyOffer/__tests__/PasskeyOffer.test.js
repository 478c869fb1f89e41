import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useIsFetching } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { useServerConfig } from 'Queries/config';
import { usePasskeys } from 'Queries/passkeys';
import { SessionContext, useSession } from 'Queries/session';
import { buildPasskey } from 'Test/passkeyBuilders';
import { pressButton } from 'Test/pressButton';
import { renderScreen } from 'Test/renderScreen';
import { Text } from 'UI/Primitives';
import { PasskeyOffer } from '../index';

const OFFER_TITLE = 'Sign in faster next time';

/** Loads what the offer depends on, so that a test can tell a closed offer from one that is still loading. */
function LoadedMarker() {
    const config = useServerConfig().data;
    const passkeys = usePasskeys().data;
    return useIsFetching() === 0 && config && passkeys ? <Text>Loaded</Text> : null;
}

function OfferScreen({ route }) {
    const session = useSession();
    return (
        <SessionContext value={route.params.isAfterSignIn ? { ...session, isRestored: false } : session}>
            <PasskeyOffer />
            <LoadedMarker />
        </SessionContext>
    );
}

async function renderOffer({ isAfterSignIn = true, passkeys = [] } = {}) {
    await renderScreen(OfferScreen, { params: { isAfterSignIn }, routes: { 'GET /passkeys': passkeys } });
    await screen.findByText('Loaded');
}

beforeEach(() => createAsyncStorage('passkey-offer').clear());

it('offers a passkey after a sign-in', async () => {
    await renderOffer();

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

it('stays closed in a restored session', async () => {
    await renderOffer({ isAfterSignIn: false });

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
});

it('stays closed for a user who has a passkey', async () => {
    await renderOffer({ passkeys: [buildPasskey()] });

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
});

it('stays closed at the sign-in after a dismissal', async () => {
    await renderOffer();
    await pressButton('No thanks');
    screen.unmount();

    await renderOffer();

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
});
