import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCurrentUser, buildProfile } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { buildImageFile } from 'Test/fakeServices';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { EditProfileScreen } from '../index';

function renderEditProfile({ user = buildCurrentUser(), routes, services } = {}) {
    return renderScreen(EditProfileScreen, { user, services, routes: { 'PUT /me/profile': user, ...routes } });
}

async function pressControl(role, name) {
    await userEvent.press(await screen.findByRole(role, { name }));
}

it('disables Save until something changes', async () => {
    await renderEditProfile();

    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

it('saves the bio and the banner, then goes back', async () => {
    const { server, onNavigate } = await renderEditProfile();
    await userEvent.paste(screen.getByLabelText('Bio'), ' Weeknights after 20:00 \n');
    await pressControl('radio', 'Dunes');

    await pressControl('button', 'Save changes');

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('GO_BACK'));
    expect(server.getRequests('PUT /me/profile')[0].body).toMatchObject({
        handle: 'aim_lab7',
        bio: 'Weeknights after 20:00',
        banner: 'dunes'
    });
});

it('refuses a bio of 301 code points', async () => {
    await renderEditProfile();

    await userEvent.paste(screen.getByLabelText('Bio'), '🔥'.repeat(301));

    expect(await screen.findByText('Keep your bio to 300 characters.')).toBeOnTheScreen();
    expect(screen.getByText('301 / 300')).toBeOnTheScreen();
});

it('keeps the changes when saving is refused', async () => {
    await renderEditProfile({ routes: { 'PUT /me/profile': buildErrorResponse(403, 'banned') } });
    await userEvent.paste(screen.getByLabelText('Bio'), 'Support main');

    await pressControl('button', 'Save changes');

    expect(await screen.findByRole('alert')).toHaveTextContent(/banned/);
    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Support main');
});

it('disables Save while offline', async () => {
    await renderEditProfile();
    await pressControl('radio', 'Dunes');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

it('removes the photo when a preset replaces it', async () => {
    const user = buildCurrentUser({ profile: buildProfile({ avatar_url: '/media/key/image.webp' }) });
    const { server } = await renderEditProfile({ user, routes: { 'DELETE /me/avatar': buildCurrentUser() } });
    await pressControl('button', 'Change avatar');
    await pressControl('radio', 'Visor');

    await pressControl('button', 'Save changes');

    expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
    expect(server.getRequests('DELETE /me/avatar')).toHaveLength(1);
});

it('stays open and explains a refused photo', async () => {
    const pickImages = async () => [buildImageFile({ sizeBytes: 30000000 })];
    const { onNavigate } = await renderEditProfile({ services: { mediaPicker: { pickImages } } });
    await pressControl('button', 'Change avatar');
    await pressControl('button', 'Use a photo');

    await pressControl('button', 'Save changes');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Your photo wasn’t changed\. This image is over 20 MB/);
    expect(onNavigate).not.toHaveBeenCalled();
});

it('disables the photo button and links Settings when access is denied', async () => {
    await renderEditProfile({ services: { permissions: { check: async () => 'denied' } } });

    await pressControl('button', 'Change avatar');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use a photo' })).toBeDisabled();
});
