import { startFakeSocketServer } from 'Test/fakeSocketServer';

import { createSocket } from '../createSocket';

let socket;

async function connectSocket(frameHandlers) {
    const server = startFakeSocketServer(frameHandlers);
    const api = { baseUrl: 'https://api.test', token: 'session-token', reportError: jest.fn() };
    socket = createSocket({ api, isForeground: () => false });
    socket.connect();
    await server.waitUntilReady();
    return { server, api };
}

function neverAnswer() {
    return new Promise(() => {});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
    socket.disconnect();
    jest.useRealTimers();
});

it('sends the token in the first frame and not in the URL', async () => {
    const { server } = await connectSocket();

    expect(server.connections[0].url).toBe('wss://api.test/socket');
    expect(server.getFrames('authenticate')).toEqual([{ type: 'authenticate', token: 'session-token' }]);
});

it('resolves a request with the result of its reply', async () => {
    await connectSocket({ join: () => ({ type: 'joined' }) });

    await expect(socket.request({ type: 'join' })).resolves.toEqual({ type: 'joined' });
});

it('rejects a request with the code of its error event', async () => {
    await connectSocket({ join: () => Promise.reject({ code: 'room_full' }) });

    await expect(socket.request({ type: 'join' })).rejects.toMatchObject({ code: 'room_full' });
});

it('queues nothing while disconnected', async () => {
    const { server } = await connectSocket();
    await server.disconnect();

    await expect(socket.request({ type: 'join' })).rejects.toMatchObject({ code: 'network' });
    await server.restore();

    expect(server.getFrames('join')).toEqual([]);
});

it('answers a ping with the foreground state', async () => {
    const { server } = await connectSocket();

    await server.emit({ type: 'ping' });

    expect(server.getFrames('heartbeat')).toEqual([{ type: 'heartbeat', is_foreground: false }]);
});

it('reconnects when the pings stop', async () => {
    const { server } = await connectSocket();

    await jest.advanceTimersByTimeAsync(51000);

    expect(server.connections).toHaveLength(2);
});

it('replaces a connection that does not answer when it is verified', async () => {
    const { server } = await connectSocket({ heartbeat: neverAnswer });

    socket.verifyConnection();
    await jest.advanceTimersByTimeAsync(5000);

    expect(server.connections).toHaveLength(2);
});

it('skips the backoff delay when the connection is verified', async () => {
    const { server } = await connectSocket();
    await server.disconnect();
    await jest.advanceTimersByTimeAsync(60000);
    const attemptCount = server.connections.length;

    socket.verifyConnection();
    await jest.advanceTimersByTimeAsync(1);

    expect(attemptCount).toBeLessThan(12);
    expect(server.connections).toHaveLength(attemptCount + 1);
});

it('reports an invalid session as a 401 and stops reconnecting', async () => {
    const { server, api } = await connectSocket();

    await server.disconnect(4401);
    await jest.advanceTimersByTimeAsync(60000);

    expect(api.reportError).toHaveBeenCalledWith(expect.objectContaining({ status: 401 }));
    expect(server.connections).toHaveLength(1);
});
