import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCurrentUser } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { buildImageFile, buildVideoFile } from 'Test/fakeServices';
import { buildMedia } from 'Test/fakeUploads';
import { getButton, pressControl, renderComposer, typePostText } from 'Test/renderComposer';
import { setOnline } from 'Test/renderScreen';

const PRO_USER = buildCurrentUser({ is_pro: true });

async function renderWithPhotos(photoCount, options) {
    const files = Array.from({ length: photoCount }, (_, index) => buildImageFile({ uri: `file:///${index}.png` }));
    const rendered = await renderComposer({
        services: { mediaPicker: { pickImages: jest.fn(async () => files) } },
        ...options
    });
    await pressControl('Add photos');
    return rendered;
}

async function renderWithVideo(file) {
    const rendered = await renderComposer({
        user: PRO_USER,
        services: { mediaPicker: { pickVideo: async () => file } }
    });
    await pressControl('Add video');
    return rendered;
}

async function completeUploads(uploads) {
    for (const [index, upload] of uploads.entries()) {
        await upload.respond(201, buildMedia({ key: `key-${index}` }));
    }
}

afterEach(() => jest.restoreAllMocks());

it('shows progress and waits for the upload before publishing', async () => {
    const { uploads } = await renderWithPhotos(1);

    await uploads[0].reportProgress(40, 100);

    expect(screen.getByRole('progressbar', { name: 'Uploading Photo 1', value: { now: 40 } })).toBeOnTheScreen();
    expect(getButton('Publish')).toBeDisabled();
});

it('publishes photos in the picked order whichever upload ends first', async () => {
    const { uploads, listPostBodies } = await renderWithPhotos(2);
    await uploads[1].respond(201, buildMedia({ key: 'second' }));
    await uploads[0].respond(201, buildMedia({ key: 'first' }));

    await pressControl('Publish');

    await screen.findByText('Posted to the feed');
    expect(listPostBodies()[0].media_keys).toEqual(['first', 'second']);
});

it('asks the picker only for the photos that still fit', async () => {
    const { services } = await renderWithPhotos(3);

    await pressControl('Add photos');

    expect(services.mediaPicker.pickImages).toHaveBeenLastCalledWith({ limit: 1 });
});

it('cancels the upload of a removed photo and leaves the others running', async () => {
    const { uploads } = await renderWithPhotos(2);

    await pressControl('Cancel upload of Photo 1');

    expect(uploads.map(({ isAborted }) => isAborted)).toEqual([true, false]);
});

it('retries an interrupted upload', async () => {
    const { uploads } = await renderWithPhotos(1);
    await uploads[0].respond(0);

    await pressControl('Retry upload of Photo 1');
    await uploads[1].respond(201, buildMedia());

    expect(getButton('Publish')).toBeEnabled();
});

it('names the cause of a refused file and offers no retry', async () => {
    const { uploads } = await renderWithPhotos(2);

    await uploads[1].respond(422, { code: 'image_damaged' });

    expect(screen.getByText(/^Photo 2: This image is damaged/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
});

it('ends the session when an upload gets 401', async () => {
    const { uploads, services } = await renderWithPhotos(1);

    await uploads[0].respond(401, { code: 'unauthorized' });

    expect(services.tokenStore.clearToken).toHaveBeenCalled();
});

it('starts an upload that waited offline once back online', async () => {
    const { uploads } = await renderComposer({
        services: { mediaPicker: { pickImages: async () => [buildImageFile()] } }
    });
    await setOnline(false);
    await pressControl('Add photos');
    expect(uploads).toHaveLength(0);

    await setOnline(true);

    expect(uploads).toHaveLength(1);
});

it.each([
    [23, 0],
    [25, 1]
])('after a restart %d hours later, repeats %d uploads', async (hours, expectedCount) => {
    await completeUploads((await renderWithPhotos(1)).uploads);
    screen.unmount();
    const now = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => now() + hours * 60 * 60 * 1000);

    const { uploads } = await renderComposer();

    expect(screen.getByText('Photos 1/4')).toBeOnTheScreen();
    expect(uploads).toHaveLength(expectedCount);
});

it('uploads again when the server no longer has the file', async () => {
    const { uploads } = await renderWithPhotos(1, {
        routes: { 'POST /posts': buildErrorResponse(422, 'media_unavailable') }
    });
    await completeUploads(uploads);

    await pressControl('Publish');

    await waitFor(() => expect(uploads).toHaveLength(2));
});

it('adds a shared image to a full draft and asks which photo to remove', async () => {
    await completeUploads((await renderWithPhotos(4)).uploads);
    await typePostText('Clean ace');
    screen.unmount();

    await completeUploads((await renderComposer({ params: { imageFile: buildImageFile() } })).uploads);

    expect(screen.getByLabelText('Post text')).toHaveDisplayValue('Clean ace');
    expect(screen.getByText('A post can have up to 4 photos. Remove one to publish.')).toBeOnTheScreen();
    expect(getButton('Publish')).toBeDisabled();
});

it('offers Pro instead of the video picker to a free user', async () => {
    const { services, onNavigate } = await renderComposer();

    await pressControl('Add video');
    await pressControl('See Pro plans');

    expect(services.mediaPicker.pickVideo).not.toHaveBeenCalled();
    expect(onNavigate).toHaveBeenCalledWith('Pro', { reason: 'video' });
});

it('uploads a Pro user’s video, which excludes photos', async () => {
    const { uploads } = await renderWithVideo(buildVideoFile());

    expect(uploads[0].url).toBe('http://api.test/media?kind=video');
    expect(getButton('Add photos')).toBeDisabled();
});

it.each([
    [{ durationSeconds: 61 }, /over 60 seconds/],
    [{ sizeBytes: 51 * 1024 * 1024 }, /over 50 MB/]
])('refuses a video with %j without uploading it', async (overrides, expectedMessage) => {
    const { uploads } = await renderWithVideo(buildVideoFile(overrides));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(uploads).toHaveLength(0);
});

it('disables the picker and links to Settings when photo access is denied', async () => {
    const { services } = await renderComposer({ services: { permissions: { request: async () => 'denied' } } });
    await pressControl('Add photos');
    await screen.findByText('Photo access is off');

    await pressControl('Settings');

    expect(getButton('Add photos')).toBeDisabled();
    expect(services.permissions.openSettings).toHaveBeenCalled();
});

it('enables the picker when the user returns with photo access allowed', async () => {
    const check = jest.fn(async () => 'denied');
    await renderComposer({ services: { permissions: { check } } });
    await screen.findByText('Photo access is off');
    check.mockResolvedValue('granted');

    await act(async () => {
        focusManager.setFocused(false);
        focusManager.setFocused(true);
    });

    await waitFor(() => expect(getButton('Add photos')).toBeEnabled());
});
