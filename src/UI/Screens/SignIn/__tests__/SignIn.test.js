import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildServerConfig } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen } from 'Test/renderScreen';
import { SignInScreen } from '../index';

function renderSignIn(routes) {
    return renderScreen(SignInScreen, { user: null, routes: { 'POST /sign-in-codes': null, ...routes } });
}

async function requestCode(email) {
    await userEvent.paste(screen.getByLabelText('Email address'), email);
    await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

it('opens the code screen for the trimmed address', async () => {
    const { server, onNavigate } = await renderSignIn();

    await requestCode(' player@example.com ');

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('VerifyCode', { email: 'player@example.com' }));
    expect(server.getRequests('POST /sign-in-codes')[0].body).toEqual({ email: 'player@example.com' });
});

it('refuses a malformed address without a request', async () => {
    const { server } = await renderSignIn();

    await requestCode('player@example');

    expect(await screen.findByRole('alert')).toHaveTextContent(/doesn’t look like an email address/);
    expect(server.getRequests('POST /sign-in-codes')).toEqual([]);
});

it('names the wait after too many requests', async () => {
    await renderSignIn({ 'POST /sign-in-codes': buildErrorResponse(429, 'rate_limited', { 'Retry-After': '720' }) });

    await requestCode('player@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent('You’ve asked for a lot of codes. Try again in 12m.');
});

it('keeps the address when the mail cannot be sent', async () => {
    await renderSignIn({ 'POST /sign-in-codes': buildErrorResponse(503, 'mail_unavailable') });

    await requestCode('player@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t send the email/);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('player@example.com');
});

it("shows the operator's notice", async () => {
    await renderSignIn({ 'GET /config': { ...buildServerConfig(), unofficial_notice: 'A fan project' } });

    expect(await screen.findByText('A fan project')).toBeOnTheScreen();
});

it('shows the bundled notice without a configuration', async () => {
    await renderSignIn({ 'GET /config': undefined });

    expect(screen.getByText('Offangle is an unofficial app.')).toBeOnTheScreen();
});

it.each([
    ['Terms', 'https://example.com/terms'],
    ['Privacy Policy', 'https://example.com/privacy']
])('opens the %s link', async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderSignIn();

    await userEvent.press(await screen.findByRole('link', { name }));

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('starts a session with a passkey', async () => {
    const { services } = await renderSignIn({
        'POST /passkey-sign-in-options': { options: {} },
        'POST /passkey-sessions': { access_token: 'passkey-token' }
    });
    services.passkeys.get.mockResolvedValue({ id: 'credential' });

    await userEvent.press(await screen.findByRole('button', { name: 'Sign in with a passkey' }));

    await waitFor(async () => expect(await services.tokenStore.getToken()).toBe('passkey-token'));
});

it('suggests a code when the phone has no passkey', async () => {
    const { services } = await renderSignIn({ 'POST /passkey-sign-in-options': { options: {} } });
    services.passkeys.get.mockRejectedValue({ code: 'passkey_missing_on_device' });

    await userEvent.press(await screen.findByRole('button', { name: 'Sign in with a passkey' }));

    expect(await screen.findByRole('alert')).toHaveTextContent(/Sign in with an email code/);
});

it('has no passkey button when the server has no passkey domain', async () => {
    await renderSignIn({ 'GET /config': { ...buildServerConfig(), is_passkey_available: false } });

    await screen.findByRole('link', { name: 'Terms' });

    expect(screen.queryByRole('button', { name: 'Sign in with a passkey' })).not.toBeOnTheScreen();
});
