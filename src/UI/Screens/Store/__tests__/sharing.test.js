import { screen, waitFor, within } from '@testing-library/react-native';

import { buildImageFile } from 'Test/fakeServices';
import { pressButton } from 'Test/pressButton';
import { renderScreen } from 'Test/renderScreen';
import { buildStoreRoutes } from 'Test/storeBuilders';
import { StoreScreen } from '..';

function renderStore(services) {
    return renderScreen(StoreScreen, { routes: buildStoreRoutes(), services });
}

async function chooseDestination(name) {
    await pressButton(/^Share your store/);
    await pressButton(name);
}

it('opens the Composer with the image', async () => {
    const { onNavigate } = await renderStore();

    await pressButton('Share to feed');

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Composer', { imageFile: buildImageFile() }));
});

it('leaves the game name and tag out of the image', async () => {
    await renderStore({ viewCapture: { captureImage: () => new Promise(() => {}) } });

    await pressButton('Share to feed');

    const options = { includeHiddenElements: true };
    const image = within(screen.getByTestId('store-share-image', options));
    expect(image.getByText('Cinderwake', options)).toBeOnTheScreen();
    expect(image.queryByText(/Halcyon|0707/, options)).toBeNull();
});

it('saves the image to photos', async () => {
    const { services } = await renderStore();

    await chooseDestination('Save to photos');

    await screen.findByText('Saved to your photos.');
    expect(services.photoLibrary.saveImage).toHaveBeenCalledWith(buildImageFile());
});

it('links to the settings when the photo permission is denied', async () => {
    const { services } = await renderStore({ permissions: { request: async () => 'denied' } });

    await chooseDestination('Save to photos');
    await pressButton('Open Settings');

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
    expect(services.photoLibrary.saveImage).not.toHaveBeenCalled();
});

it('opens the system share sheet with the image', async () => {
    const { services } = await renderStore();

    await chooseDestination('Share to another app');

    await waitFor(() => expect(services.sharing.shareImage).toHaveBeenCalledWith(buildImageFile()));
});

it('reports a failed capture and allows another try', async () => {
    await renderStore({ viewCapture: { captureImage: () => Promise.reject(new Error('out of memory')) } });

    await pressButton('Share to feed');

    await screen.findByText('We couldn’t share your store. Try again.');
    expect(screen.getByRole('button', { name: 'Share to feed' })).toBeEnabled();
});
