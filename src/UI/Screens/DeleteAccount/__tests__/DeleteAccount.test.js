import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildCurrentUser } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { pressButton } from 'Test/pressButton';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { DeleteAccountScreen } from '../index';

async function typeConfirmation(text) {
    await pressButton('Delete my account');
    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), text);
}

it('disables deletion until the word is typed', async () => {
    await renderScreen(DeleteAccountScreen);

    await typeConfirmation('DELET');

    expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
});

it('clears the token and the drafts after deletion', async () => {
    const userValues = createAsyncStorage('user-values');
    await userValues.setItem('user-1/draft', '"My draft"');
    const { services } = await renderScreen(DeleteAccountScreen, { routes: { 'DELETE /me': null } });
    await typeConfirmation('delete ');

    await pressButton('Delete forever');

    await screen.findByText('Your account has been deleted.');
    expect(await services.tokenStore.getToken()).toBeNull();
    expect(await userValues.getAllKeys()).toEqual([]);
});

it('clears the drafts and claims no deletion after a 401', async () => {
    const userValues = createAsyncStorage('user-values');
    await userValues.setItem('user-1/draft', '"My draft"');
    await renderScreen(DeleteAccountScreen, { routes: { 'DELETE /me': buildErrorResponse(401, 'unauthorized') } });
    await typeConfirmation('DELETE');

    await pressButton('Delete forever');

    await screen.findByText(/before we could confirm the deletion/);
    expect(await userValues.getAllKeys()).toEqual([]);
});

it('keeps the session when deletion fails', async () => {
    const routes = { 'DELETE /me': buildErrorResponse(429, 'rate_limited') };
    const { services } = await renderScreen(DeleteAccountScreen, { routes });
    await typeConfirmation('DELETE');

    await pressButton('Delete forever');

    await screen.findByText(/Wait a little and try again/);
    expect(await services.tokenStore.getToken()).toBe('session-token');
});

it('opens for a user without a profile', async () => {
    await renderScreen(DeleteAccountScreen, { user: buildCurrentUser({ profile: null }) });

    expect(screen.getByText(/Deleting player@example.com/)).toBeOnTheScreen();
});

it('disables deletion while offline', async () => {
    await renderScreen(DeleteAccountScreen);

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
