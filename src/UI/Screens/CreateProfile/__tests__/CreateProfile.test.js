import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCurrentUser } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen } from 'Test/renderScreen';
import { CreateProfileScreen } from '../index';

function renderCreateProfile(routes) {
    return renderScreen(CreateProfileScreen, {
        user: buildCurrentUser({ profile: null }),
        routes: { 'GET /handles/{handle}': { is_available: true }, 'PUT /me/profile': buildCurrentUser(), ...routes }
    });
}

function pressControl(role, name) {
    return userEvent.press(screen.getByRole(role, { name }));
}

function enterHandle(handle) {
    return userEvent.paste(screen.getByLabelText('Handle'), handle);
}

async function fillRequiredFields() {
    await enterHandle('aim_lab7');
    await pressControl('button', 'Country');
    await pressControl('radio', 'Albania');
    await pressControl('button', 'Region');
    await pressControl('radio', 'Europe (EU)');
    await pressControl('radio', 'Entry');
}

it('saves the entered profile', async () => {
    const { server } = await renderCreateProfile();
    await fillRequiredFields();
    await pressControl('checkbox', 'Deutsch');
    await pressControl('checkbox', 'Jett');
    await pressControl('button', 'Change avatar');
    await pressControl('radio', 'Fox');

    await pressControl('button', 'Continue');

    await waitFor(() => expect(server.getRequests('PUT /me/profile')).toHaveLength(1));
    expect(server.getRequests('PUT /me/profile')[0].body).toEqual({
        handle: 'aim_lab7',
        country: 'AL',
        region: 'EU',
        languages: ['en', 'de'],
        main_agents: ['Jett'],
        playstyle: 'entry',
        bio: '',
        avatar: 'fox',
        banner: 'skyline'
    });
});

it('names every missing field', async () => {
    await renderCreateProfile();
    await pressControl('checkbox', 'English');

    await pressControl('button', 'Continue');

    expect(await screen.findByText('Choose a handle.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your country.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a region.')).toBeOnTheScreen();
    expect(screen.getByText('Pick at least one language.')).toBeOnTheScreen();
    expect(screen.getByText('Pick a playstyle.')).toBeOnTheScreen();
});

it.each([
    ['ab', 'Use at least 3 characters.'],
    ['a'.repeat(21), 'Use at most 20 characters.'],
    ['jäger', 'Use only the letters A to Z, digits and _.']
])('refuses the handle %p', async (handle, expectedMessage) => {
    await renderCreateProfile();

    await enterHandle(handle);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('checks a handle without its @ and trailing space', async () => {
    const { server } = await renderCreateProfile();

    await enterHandle('@aim_lab7 ');

    expect(await screen.findByText('Available')).toBeOnTheScreen();
    expect(server.getRequests('GET /handles/{handle}')[0].pathname).toBe('/handles/aim_lab7');
});

it('reports a taken handle before submission', async () => {
    await renderCreateProfile({ 'GET /handles/{handle}': { is_available: false } });

    await enterHandle('aim_lab7');

    expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
});

it('reports a handle that was taken after the check', async () => {
    await renderCreateProfile({ 'PUT /me/profile': buildErrorResponse(409, 'handle_taken') });
    await fillRequiredFields();

    await pressControl('button', 'Continue');

    expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
    expect(screen.queryByText('Available')).toBeNull();
});

it('disables the other agents after three', async () => {
    await renderCreateProfile();

    await pressControl('checkbox', 'Jett');
    await pressControl('checkbox', 'Omen');
    await pressControl('checkbox', 'Sova');

    expect(screen.getByRole('checkbox', { name: 'Killjoy' })).toBeDisabled();
});

it('previews the card from the unsaved values', async () => {
    await renderCreateProfile();

    await fillRequiredFields();

    expect(screen.getByLabelText('aim_lab7, Unranked, Albania, Entry, Online')).toBeOnTheScreen();
});

it('signs out when going back is confirmed', async () => {
    const { services } = await renderCreateProfile({ 'DELETE /sessions/current': null });
    await pressControl('button', 'Back');

    await pressControl('button', 'Sign out');

    await waitFor(() => expect(services.tokenStore.clearToken).toHaveBeenCalled());
});

it('offers account deletion before a profile exists', async () => {
    const { onNavigate } = await renderCreateProfile();
    await pressControl('button', 'Back');

    await pressControl('button', 'Delete account');

    expect(onNavigate).toHaveBeenCalledWith('DeleteAccount', undefined);
});
