import { startFakeUploads } from 'Test/fakeUploads';

import { sendFile } from '../sendFile';

function startUpload(options) {
    const uploads = startFakeUploads();
    const api = { baseUrl: 'http://api.test', token: 'session-token', reportError: jest.fn() };
    const outcome = sendFile(api, { method: 'PUT', path: '/me/avatar', formPart: 'part', ...options }).catch(
        (error) => error
    );
    return { api, upload: uploads[0], outcome };
}

afterEach(() => jest.useRealTimers());

it('sends the session token and resolves to the response body', async () => {
    const { upload, outcome } = startUpload();

    await upload.respond(200, { id: 'user-1' });

    expect(upload).toMatchObject({
        url: 'http://api.test/me/avatar',
        headers: { Authorization: 'Bearer session-token' }
    });
    expect(await outcome).toEqual({ id: 'user-1' });
});

it('gives a code to a proxy’s refusal that is not JSON', async () => {
    const { upload, outcome } = startUpload();

    await upload.respond(413, '<html>Too large</html>');

    expect((await outcome).code).toBe('payload_too_large');
});

it('fails after a minute without progress', async () => {
    jest.useFakeTimers();
    const { outcome } = startUpload();

    jest.advanceTimersByTime(60000);

    expect((await outcome).code).toBe('network');
});

it('continues a slow upload while it makes progress', async () => {
    jest.useFakeTimers();
    const { upload } = startUpload();

    jest.advanceTimersByTime(50000);
    await upload.reportProgress(1, 100);
    jest.advanceTimersByTime(50000);

    expect(upload.isAborted).toBe(false);
});

it('does not report a cancelled upload as a failure', async () => {
    const controller = new AbortController();
    const { api, outcome } = startUpload({ signal: controller.signal });

    controller.abort();
    await outcome;

    expect(api.reportError).not.toHaveBeenCalled();
});

it('sends nothing when already cancelled', () => {
    const controller = new AbortController();
    controller.abort();

    expect(startUpload({ signal: controller.signal }).upload).toBeUndefined();
});
