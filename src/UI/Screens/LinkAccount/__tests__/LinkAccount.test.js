import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen } from 'Test/renderScreen';
import { buildGameAccount, buildGameAccountList } from 'Test/storeBuilders';
import { LinkAccountScreen } from '..';

const REDIRECT_URL = 'offangle://link?code=a%2Bb==&state=xyz#';

async function startLink(redirectUrl, routes) {
    const result = await renderScreen(LinkAccountScreen, {
        routes: {
            'GET /game-accounts': buildGameAccountList([]),
            'POST /game-accounts/consents': { consent_url: 'https://provider.example.com/consent' },
            'POST /game-accounts': buildGameAccount(),
            ...routes
        },
        services: { authBrowser: { openAuthSession: jest.fn(async () => redirectUrl) } }
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Link game account' }));
    return result;
}

it('posts the whole code and the state of the redirect, then leaves', async () => {
    const { server, onNavigate } = await startLink(REDIRECT_URL);

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('GO_BACK'));

    expect(server.getRequests('POST /game-accounts')[0].body).toEqual({ code: 'a+b==', state: 'xyz' });
});

it('stays without an error when the browser is closed', async () => {
    const { services, onNavigate } = await startLink(null);

    await waitFor(() => expect(services.authBrowser.openAuthSession).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByRole('button', { name: 'Link game account' })).toBeEnabled());

    expect(screen.queryByRole('alert')).toBeNull();
    expect(onNavigate).not.toHaveBeenCalled();
});

it('says that access was denied', async () => {
    await startLink('offangle://link?error=access_denied&state=xyz');

    expect(await screen.findByText('You didn’t allow access, so nothing was linked.')).toBeVisible();
});

it('says that the account belongs to another profile', async () => {
    await startLink(REDIRECT_URL, { 'POST /game-accounts': buildErrorResponse(409, 'game_account_taken') });

    expect(await screen.findByText(/linked to another Offangle profile/)).toBeVisible();
});

it('does not open the browser again after a provider failure', async () => {
    const { services } = await startLink(REDIRECT_URL, {
        'POST /game-accounts': buildErrorResponse(503, 'provider_unavailable')
    });

    await screen.findByText(/data service isn’t answering/);

    expect(services.authBrowser.openAuthSession).toHaveBeenCalledTimes(1);
});

it('disables linking when the server has no provider', async () => {
    await renderScreen(LinkAccountScreen, {
        routes: { 'GET /game-accounts': buildGameAccountList([], { is_linking_available: false }) }
    });

    await screen.findByText('Linking is unavailable');

    expect(screen.getByRole('button', { name: 'Link game account' })).toBeDisabled();
});
