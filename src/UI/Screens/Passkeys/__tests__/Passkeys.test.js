import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildServerConfig } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { buildPasskey } from 'Test/passkeyBuilders';
import { pressButton } from 'Test/pressButton';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { PasskeysScreen } from '../index';

function renderPasskeys(routes) {
    return renderScreen(PasskeysScreen, {
        routes: {
            'GET /passkeys': [buildPasskey()],
            'POST /passkey-registration-options': { options: { challenge: 'abc' } },
            ...routes
        }
    });
}

async function submitName(name) {
    await pressButton('Options for My phone');
    await pressButton('Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), name);
    await pressButton('Save');
}

it('lists a passkey after adding it', async () => {
    const { server, services } = await renderPasskeys({ 'GET /passkeys': [], 'POST /passkeys': buildPasskey() });
    await screen.findByText('Skip the email code');
    services.passkeys.create.mockResolvedValue({ id: 'credential' });
    server.routes['GET /passkeys'] = [buildPasskey()];

    await pressButton('Add a passkey');

    expect(await screen.findByText('My phone')).toBeOnTheScreen();
    expect(server.getRequests('POST /passkeys')[0].body).toEqual({ credential: { id: 'credential' } });
});

it('registers nothing when the system prompt is cancelled', async () => {
    const { server, services } = await renderPasskeys();

    await pressButton('Add a passkey');

    await waitFor(() => expect(server.getRequests('GET /passkeys')).toHaveLength(2));
    expect(services.passkeys.create).toHaveBeenCalledWith({ challenge: 'abc' });
    expect(server.getRequests('POST /passkeys')).toEqual([]);
});

it('explains the passkey limit', async () => {
    await renderPasskeys({ 'POST /passkey-registration-options': buildErrorResponse(409, 'passkey_limit_reached') });

    await pressButton('Add a passkey');

    expect(await screen.findByText(/Remove one to add another/)).toBeOnTheScreen();
});

it('sends the trimmed name', async () => {
    const { server } = await renderPasskeys({ 'PATCH /passkeys/{passkey_id}': buildPasskey() });

    await submitName(' Tablet ');

    await waitFor(() => expect(server.getRequests('PATCH /passkeys/{passkey_id}')[0].body).toEqual({ name: 'Tablet' }));
});

it('refuses a blank name', async () => {
    await renderPasskeys();

    await submitName('  ');

    expect(await screen.findByText('Give this passkey a name.')).toBeOnTheScreen();
});

it('says so when the server has no passkey domain', async () => {
    await renderPasskeys({
        'GET /passkeys': [],
        'GET /config': { ...buildServerConfig(), is_passkey_available: false }
    });

    expect(await screen.findByText('Passkeys aren’t available')).toBeOnTheScreen();
});

it('disables adding while offline', async () => {
    await renderPasskeys();
    const button = await screen.findByRole('button', { name: 'Add a passkey' });

    await setOnline(false);

    expect(button).toBeDisabled();
});
