import ReconnectingWebSocket from 'partysocket/ws';

import { ApiError, createNetworkError } from './ApiError';

const INVALID_SESSION_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10000;
const REQUEST_TIMEOUT_MS = 10000;
const PROBE_TIMEOUT_MS = 4000;
// The server pings every 20 seconds.
const IDLE_TIMEOUT_MS = 50000;
// Error events have no HTTP status. These give them the retry rules of the same error over HTTP.
const STATUSES_BY_CODE = { service_unavailable: 503, internal_error: 500 };

/**
 * Returns the client of the app's one WebSocket. Frames and events are the `*Frame` and `*Event` schemas of the
 * OpenAPI file. The client adds the event `disconnected`, the counterpart of `ready`.
 *
 * @param {object} options
 * @param {ReturnType<typeof import('./createApi').createApi>} options.api
 * @param {() => boolean} options.isForeground
 */
export function createSocket({ api, isForeground }) {
    const subscriptions = new Set();
    const pendingRequests = new Map();
    let webSocket = null;
    let isReady = false;
    let nextRequestId = 0;
    let idleTimer;

    function emitEvent(event) {
        [...subscriptions].filter(({ type }) => type === event.type).forEach(({ listener }) => listener(event));
    }

    function restartIdleTimer() {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(connect, IDLE_TIMEOUT_MS);
    }

    function handleOpen() {
        restartIdleTimer();
        webSocket.send(JSON.stringify({ type: 'authenticate', token: api.token }));
    }

    function handleMessage({ data }) {
        const event = JSON.parse(data);
        restartIdleTimer();
        if (event.type === 'ready') {
            isReady = true;
        } else if (event.type === 'ping') {
            webSocket.send(JSON.stringify({ type: 'heartbeat', is_foreground: isForeground() }));
        } else if (event.type === 'reply') {
            pendingRequests.get(event.request_id)?.resolve(event.result);
        } else if (event.type === 'error') {
            const error = new ApiError({ ...event, status: STATUSES_BY_CODE[event.code] ?? 400 });
            api.reportError(error);
            pendingRequests.get(event.request_id)?.reject(error);
        }
        emitEvent(event);
    }

    function endConnection() {
        clearTimeout(idleTimer);
        pendingRequests.forEach(({ reject }) => reject(createNetworkError('the socket closed before the reply')));
        if (isReady) {
            isReady = false;
            emitEvent({ type: 'disconnected' });
        }
    }

    function handleClose({ code }) {
        if (code === INVALID_SESSION_CLOSE_CODE) {
            disconnect();
            api.reportError(new ApiError({ status: 401, code: 'unauthorized', detail: 'the session is invalid' }));
        } else if (isReady) {
            endConnection();
            api.reportError(createNetworkError(`the socket closed with code=${code}`));
        }
    }

    function disconnect() {
        if (webSocket) {
            webSocket.onclose = null;
            webSocket.close();
            webSocket = null;
        }
        endConnection();
    }

    // A new instance, because partysocket's `reconnect` does nothing while a backoff delay is running.
    function connect() {
        disconnect();
        webSocket = new ReconnectingWebSocket(`${api.baseUrl.replace(/^http/, 'ws')}/socket`, null, {
            maxEnqueuedMessages: 0,
            // The jitter spreads the reconnections that follow a server restart.
            minReconnectionDelay: MIN_RECONNECT_DELAY_MS * (1 + Math.random()),
            maxReconnectionDelay: MAX_RECONNECT_DELAY_MS,
            reconnectionDelayGrowFactor: 2,
            connectionTimeout: REQUEST_TIMEOUT_MS
        });
        Object.assign(webSocket, { onopen: handleOpen, onmessage: handleMessage, onclose: handleClose });
    }

    /** Sends a frame. Resolves to the reply's `result`, or rejects with an ApiError: at once while disconnected. */
    async function request(frame, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
        if (!isReady) {
            throw createNetworkError(`type=${frame.type} was not sent because the socket is disconnected`);
        }
        const requestId = nextRequestId++;
        let timer;
        try {
            return await new Promise((resolve, reject) => {
                pendingRequests.set(requestId, { resolve, reject });
                // The server answers frames in order, so a missing reply means that the connection is unusable.
                timer = setTimeout(connect, timeoutMs);
                webSocket.send(JSON.stringify({ ...frame, request_id: requestId }));
            });
        } finally {
            clearTimeout(timer);
            pendingRequests.delete(requestId);
        }
    }

    /** Reconnects without a delay unless the connection answers. A suspended phone keeps dead sockets open. */
    function verifyConnection() {
        if (!isReady) {
            connect();
        } else if (pendingRequests.size === 0) {
            // A timeout has already reconnected when this rejects.
            const frame = { type: 'heartbeat', is_foreground: isForeground() };
            request(frame, { timeoutMs: PROBE_TIMEOUT_MS }).catch(() => {});
        }
    }

    /** Calls `listener` with each event of `type`. Returns the function that unsubscribes. */
    function subscribe(type, listener) {
        const subscription = { type, listener };
        subscriptions.add(subscription);
        return () => {
            subscriptions.delete(subscription);
        };
    }

    return { connect, disconnect, verifyConnection, request, subscribe, isReady: () => isReady };
}
