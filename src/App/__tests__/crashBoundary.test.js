import { useQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { useApi } from 'Api/ApiContext';
import { CrashBoundary } from 'App/CrashBoundary';
import { renderScreen } from 'Test/renderScreen';
import { Text } from 'UI/Primitives';

const HEALTH_KEY = ['health'];

function HealthStatus() {
    const api = useApi();
    const { data } = useQuery({ queryKey: HEALTH_KEY, queryFn: () => api.get('/health') });
    return <Text>{data?.status.toUpperCase()}</Text>;
}

function GuardedScreen() {
    return (
        <CrashBoundary>
            <HealthStatus />
        </CrashBoundary>
    );
}

async function renderCrashedScreen() {
    const { queryClient } = await renderScreen(GuardedScreen, {
        user: null,
        routes: { 'GET /health': { status: 'ok' } }
    });
    await screen.findByText('OK');
    await act(async () => queryClient.setQueryData(HEALTH_KEY, { status: null }));
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('a rendering error shows the crash screen', async () => {
    await renderCrashedScreen();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('the crash screen returns to the app without the cached data that caused the error', async () => {
    await renderCrashedScreen();

    await userEvent.press(await screen.findByRole('button', { name: 'Back to Offangle' }));

    expect(await screen.findByText('OK')).toBeOnTheScreen();
});
