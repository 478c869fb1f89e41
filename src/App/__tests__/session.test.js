import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useApi } from 'Api/ApiContext';
import { useSession, useSignOut } from 'Queries/session';
import { useStoredValue } from 'Queries/storedValues';
import { buildCurrentUser } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { Button } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { QueryFallback } from 'UI/Widgets';

const EXPIRY_NOTICE = 'You’ve been signed out. Sign in again to continue.';

const cacheStorage = createAsyncStorage('query-cache');

function DraftScreen() {
    const draft = useStoredValue('draft');
    const signOut = useSignOut();
    return (
        <>
            <Text>{draft.isLoaded ? (draft.value ?? 'No draft') : ''}</Text>
            <Button label='Save draft' onPress={() => draft.setValue('My draft')} />
            <Button label='Sign out' onPress={() => signOut.mutate()} />
        </>
    );
}

function HealthScreen() {
    const api = useApi();
    const query = useQuery({ queryKey: ['health'], queryFn: () => api.get('/health'), retryDelay: 0 });
    return <QueryFallback query={query} />;
}

function SignedOutScreen() {
    const { startSession } = useSession();
    return (
        <>
            <HealthScreen />
            <Button label='Sign in' onPress={() => startSession('new-token')} />
        </>
    );
}

async function renderWithSavedDraft() {
    const result = await renderScreen(DraftScreen, { routes: { 'DELETE /sessions/current': null } });
    await screen.findByText('No draft');
    await userEvent.press(screen.getByRole('button', { name: 'Save draft' }));
    return result;
}

async function signOutAndWait() {
    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull());
}

async function expireSession({ server, queryClient }) {
    server.routes['GET /me'] = buildErrorResponse(401, 'unauthorized');
    await act(() => queryClient.refetchQueries());
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull());
}

describe('signing out', () => {
    it('clears the token even when the server is unreachable', async () => {
        const { server, services } = await renderWithSavedDraft();
        server.routes['DELETE /sessions/current'] = () => Promise.reject(new Error('connection refused'));

        await signOutAndWait();

        expect(await services.tokenStore.getToken()).toBeNull();
    });

    it('deletes the server’s session once the server is reachable again', async () => {
        const { server } = await renderWithSavedDraft();
        server.routes['DELETE /sessions/current'] = () => Promise.reject(new Error('connection refused'));
        await setOnline(false);
        await signOutAndWait();
        server.routes['DELETE /sessions/current'] = jest.fn(() => null);

        await setOnline(true);

        await waitFor(() => expect(server.routes['DELETE /sessions/current']).toHaveBeenCalled());
    });

    it('shows no expiry notice for the 401 that it causes', async () => {
        const { server } = await renderWithSavedDraft();
        server.routes['DELETE /sessions/current'] = buildErrorResponse(401, 'unauthorized');

        await signOutAndWait();

        expect(screen.queryByText(EXPIRY_NOTICE)).toBeNull();
    });

    it('clears the persisted cache', async () => {
        await renderWithSavedDraft();
        await waitFor(async () =>
            expect(await cacheStorage.getItem('REACT_QUERY_OFFLINE_CACHE')).toContain('aim_lab7')
        );

        await signOutAndWait();

        expect((await cacheStorage.getItem('REACT_QUERY_OFFLINE_CACHE')) ?? '').not.toContain('aim_lab7');
    });

    it('deletes drafts', async () => {
        await renderWithSavedDraft();
        await signOutAndWait();

        await renderScreen(DraftScreen);

        expect(await screen.findByText('No draft')).toBeOnTheScreen();
    });
});

describe('a 401', () => {
    it('clears the token', async () => {
        const rendered = await renderWithSavedDraft();

        await expireSession(rendered);

        expect(await rendered.services.tokenStore.getToken()).toBeNull();
    });

    it('says why the user must sign in again', async () => {
        await expireSession(await renderWithSavedDraft());

        expect(screen.getByText(EXPIRY_NOTICE)).toBeOnTheScreen();
    });

    it('does not prevent signing in when it arrives while signed out', async () => {
        const { services } = await renderScreen(SignedOutScreen, {
            user: null,
            routes: { 'GET /health': buildErrorResponse(401, 'unauthorized') }
        });
        await screen.findByRole('button', { name: 'Try again' });

        await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

        expect(await services.tokenStore.getToken()).toBe('new-token');
    });

    it('keeps the draft for the same user', async () => {
        await expireSession(await renderWithSavedDraft());

        await renderScreen(DraftScreen);

        expect(await screen.findByText('My draft')).toBeOnTheScreen();
    });

    it('does not show the draft to another user', async () => {
        await expireSession(await renderWithSavedDraft());

        await renderScreen(DraftScreen, { user: buildCurrentUser({ id: 'user-2' }) });

        expect(await screen.findByText('No draft')).toBeOnTheScreen();
    });
});

describe('a failed query', () => {
    it.each([
        [502, 2],
        [403, 1]
    ])('with status %i is sent %i times', async (status, requestCount) => {
        const { server } = await renderScreen(HealthScreen, {
            routes: { 'GET /health': new Response('', { status }) }
        });

        await screen.findByRole('button', { name: 'Try again' });

        expect(server.getRequests('GET /health')).toHaveLength(requestCount);
    });

    it('shows the offline state while offline', async () => {
        await renderScreen(HealthScreen);

        await setOnline(false);

        expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    });
});
