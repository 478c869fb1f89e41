import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen } from 'Test/renderScreen';

import { NotificationSettingsScreen } from '..';

const SAVE_ROUTE = 'PUT /me/notification-preferences/{notification_type}';

function renderSettings(saveResponse, services) {
    return renderScreen(NotificationSettingsScreen, {
        services,
        routes: {
            'PUT /me/device-token': null,
            'GET /me/notification-preferences': [{ type: 'like', is_enabled: true }],
            [SAVE_ROUTE]: saveResponse
        }
    });
}

it('saves a switch that is turned off', async () => {
    const { server } = await renderSettings(null);

    await userEvent.press(await screen.findByRole('switch', { name: 'Likes' }));

    await waitFor(() => expect(screen.getByRole('switch', { name: 'Likes' })).not.toBeChecked());
    expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
        { pathname: '/me/notification-preferences/like', body: { is_enabled: false } }
    ]);
});

it('restores the switch and says why when saving fails', async () => {
    await renderSettings(buildErrorResponse(429, 'rate_limited'));

    await userEvent.press(await screen.findByRole('switch', { name: 'Likes' }));

    expect(await screen.findByText(/too often/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Likes' })).toBeChecked());
});

it('offers the push-only Messages switch on a device that receives push', async () => {
    await renderSettings(null, { push: { register: async () => 'device-1' } });

    expect(await screen.findByRole('switch', { name: 'Messages' })).toBeOnTheScreen();
});

it('omits the push-only Messages switch on a device without push', async () => {
    await renderSettings(null);
    await screen.findByRole('switch', { name: 'Invites' });

    expect(screen.queryByRole('switch', { name: 'Messages' })).toBeNull();
});
