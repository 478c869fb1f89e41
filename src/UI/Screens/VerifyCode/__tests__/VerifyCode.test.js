import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen } from 'Test/renderScreen';
import { VerifyCodeScreen } from '../index';

const SESSION = { access_token: 'new-token', token_type: 'bearer' };

function renderVerifyCode(sessionResponse = SESSION) {
    return renderScreen(VerifyCodeScreen, {
        user: null,
        params: { email: 'player@example.com' },
        routes: { 'POST /sessions': sessionResponse, 'POST /sign-in-codes': null }
    });
}

function getCodeInput() {
    return screen.getByLabelText('6-digit code');
}

afterEach(() => jest.useRealTimers());

it.each(['123456', ' 123 456\n', '１２３４５６', 'Your code is 123456. It works for 10 minutes.'])(
    'signs in with the text %p',
    async (text) => {
        const { server, services } = await renderVerifyCode();

        fireEvent.changeText(getCodeInput(), text);

        await waitFor(() => expect(services.tokenStore.setToken).toHaveBeenCalledWith('new-token'));
        expect(server.getRequests('POST /sessions')[0].body).toEqual({ email: 'player@example.com', code: '123456' });
    }
);

it('replaces a partial code with a pasted one', async () => {
    const { server } = await renderVerifyCode();
    fireEvent.changeText(getCodeInput(), '99');

    fireEvent.changeText(getCodeInput(), '99123456');

    await waitFor(() => expect(server.getRequests('POST /sessions')[0].body.code).toBe('123456'));
});

it('clears a wrong code and says so', async () => {
    await renderVerifyCode(buildErrorResponse(422, 'code_incorrect'));

    fireEvent.changeText(getCodeInput(), '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn’t right/);
    expect(getCodeInput()).toHaveDisplayValue('');
});

it.each([
    ['code_expired', /has expired/],
    ['code_attempts_exhausted', /Too many wrong tries/]
])('offers only a new code after %s', async (errorCode, expectedMessage) => {
    await renderVerifyCode(buildErrorResponse(422, errorCode));

    fireEvent.changeText(getCodeInput(), '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

it('starts over once a new code has been sent', async () => {
    await renderVerifyCode(buildErrorResponse(422, 'code_expired'));
    fireEvent.changeText(getCodeInput(), '000000');

    await userEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByRole('button', { name: /^New code in/ })).toBeDisabled();
    expect(getCodeInput()).toHaveDisplayValue('');
});

it('sends the same code again after a server failure', async () => {
    const { server, services } = await renderVerifyCode(buildErrorResponse(503, 'service_unavailable'));
    fireEvent.changeText(getCodeInput(), '123456');
    await screen.findByRole('alert');
    server.routes['POST /sessions'] = SESSION;

    await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

    await waitFor(() => expect(services.tokenStore.setToken).toHaveBeenCalledWith('new-token'));
});

it('enables resending after 30 seconds', async () => {
    jest.useFakeTimers();
    await renderVerifyCode();

    await act(() => jest.advanceTimersByTimeAsync(30000));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

it('returns to sign-in to change the email', async () => {
    const { onNavigate } = await renderVerifyCode();

    await userEvent.press(screen.getByRole('button', { name: 'Change email' }));

    expect(onNavigate).toHaveBeenCalledWith('GO_BACK');
});
