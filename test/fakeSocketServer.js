import { act, waitFor } from '@testing-library/react-native';

const READY_STATES = { connecting: 0, open: 1, closed: 3 };

/**
 * Replaces `WebSocket` with a server that accepts any token and answers from `frameHandlers`.
 *
 * @param {Record<string, (frame: object) => any>} [frameHandlers] Keyed by frame type. A handler returns the reply's
 *     result (or a promise of it), or throws `{ code }` for an error event. A type without a handler replies null.
 *     A test may change `frameHandlers` later.
 */
export function startFakeSocketServer(frameHandlers = {}) {
    const frames = [];
    const connections = [];
    let isReachable = true;

    async function answerFrame(connection, frame) {
        if (frame.type === 'authenticate') {
            connection.deliverEvent({ type: 'ready' });
            connection.isReady = true;
            return;
        }
        const requestId = frame.request_id ?? null;
        try {
            const result = (await frameHandlers[frame.type]?.(frame)) ?? null;
            if (requestId !== null) {
                connection.deliverEvent({ type: 'reply', request_id: requestId, result });
            }
        } catch ({ code }) {
            connection.deliverEvent({ type: 'error', request_id: requestId, code, detail: code });
        }
    }

    global.WebSocket = class FakeWebSocket extends EventTarget {
        readyState = READY_STATES.connecting;
        isReady = false;

        constructor(url) {
            super();
            this.url = url;
            connections.push(this);
            Promise.resolve().then(() => (isReachable ? this.open() : this.close(1006)));
        }

        open() {
            this.readyState = READY_STATES.open;
            this.dispatchEvent(new Event('open'));
        }

        send(text) {
            const frame = JSON.parse(text);
            frames.push(frame);
            Promise.resolve().then(() => answerFrame(this, frame));
        }

        close(code) {
            this.readyState = READY_STATES.closed;
            this.isReady = false;
            this.dispatchEvent(Object.assign(new Event('close'), { code }));
        }

        deliverEvent(event) {
            this.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(event) }));
        }
    };

    async function waitUntilReady() {
        await waitFor(() => expect(connections.at(-1)?.isReady).toBe(true));
    }

    return {
        frameHandlers,
        connections,
        waitUntilReady,
        /** Returns the frames of `type` that the app sent, oldest first. */
        getFrames: (type) => frames.filter((frame) => frame.type === type),
        /** Sends an event once the app is connected. */
        async emit(event) {
            await waitUntilReady();
            await act(async () => connections.at(-1).deliverEvent(event));
        },
        /** Closes the connection and refuses new ones until `restore`. */
        async disconnect(code = 1006) {
            await waitUntilReady();
            isReachable = false;
            await act(async () => connections.at(-1).close(code));
        },
        /** Accepts connections again, and waits for the app to reconnect. */
        async restore() {
            isReachable = true;
            await waitUntilReady();
        }
    };
}
