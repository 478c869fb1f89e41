import { NavigationContext } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from 'Test/renderScreen';
import { HomeActions } from 'UI/Widgets';

import { NotificationListener } from '..';

const UNREAD_COUNT_ROUTE = 'GET /notifications/unread-count';

function Subject() {
    return (
        <>
            <HomeActions />
            {/* The app mounts it outside every screen. */}
            <NavigationContext value={undefined}>
                <NotificationListener />
            </NavigationContext>
        </>
    );
}

function renderListener(register = async () => 'device-1') {
    return renderScreen(Subject, {
        services: { push: { register, onMessage: jest.fn(() => jest.fn()) } },
        routes: { [UNREAD_COUNT_ROUTE]: { unread_count: 2 }, 'PUT /me/device-token': null }
    });
}

it('sends the device token to the server', async () => {
    const { server } = await renderListener();

    await waitFor(() =>
        expect(server.getRequests('PUT /me/device-token')).toMatchObject([{ body: { token: 'device-1' } }])
    );
});

it('carries on without a message when registration fails', async () => {
    const { server } = await renderListener(() => Promise.reject(new Error('no push service')));

    expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(server.getRequests('PUT /me/device-token')).toEqual([]);
});

it('updates the badge on a socket event', async () => {
    const { server, socket } = await renderListener();
    await screen.findByRole('button', { name: 'Notifications, 2 unread' });

    server.routes[UNREAD_COUNT_ROUTE] = { unread_count: 3 };
    await socket.emit({ type: 'notifications_changed' });

    expect(await screen.findByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
});

it('shows a message that arrives in the foreground', async () => {
    const { services } = await renderListener();
    const [listener] = services.push.onMessage.mock.lastCall;

    await act(async () => listener({ title: 'mossheal', body: 'Queue?', url: 'offangle://chats/1', isOpened: false }));

    expect(screen.getByText('mossheal: Queue?')).toBeOnTheScreen();
});
