import { createAudioConnection } from './createAudioConnection';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10000;
// A network that blocks UDP fails every attempt without an error from the server.
const FAILURES_UNTIL_UNAVAILABLE = 3;
const UNKNOWN_ACTIVITY = { connectedIds: null, speakerIds: [] };

/**
 * @typedef {object} CallState
 * @property {'connecting' | 'connected' | 'reconnecting' | 'unavailable' | 'replaced'} status Only `replaced` stops
 *     the retries: another device of the user has the audio.
 * @property {boolean} isListenOnly
 * @property {boolean} isSelfMuted
 * @property {boolean} isSpeakerOn
 * @property {string[] | null} connectedIds The members who have audio. Null while this device has none.
 * @property {string[]} speakerIds
 */

/** @type {CallState} */
export const INITIAL_CALL_STATE = {
    status: 'connecting',
    isListenOnly: false,
    isSelfMuted: false,
    isSpeakerOn: true,
    ...UNKNOWN_ACTIVITY
};

/**
 * Starts the audio of a voice room that the user has joined, and keeps it connected until `end`.
 *
 * @param {object} options
 * @param {ReturnType<typeof import('./createSocket').createSocket>} options.socket
 * @param {import('Services/interfaces').Services} options.services
 * @param {string} options.roomId
 * @param {boolean} options.isSelfMuted
 * @param {{ title: string, body: string }} options.notification
 * @param {(error: Error) => void} options.onError A device failure that the call continues after.
 */
export function createCall({ socket, services: { voice, permissions }, roomId, isSelfMuted, notification, onError }) {
    const listeners = new Set();
    let state = { ...INITIAL_CALL_STATE, isSelfMuted };
    let microphoneStream = null;
    let connection = null;
    let isOpeningDevices = false;
    let hasEnded = false;
    let failureCount = 0;
    let retryTimer;

    function updateState(changes) {
        state = { ...state, ...changes };
        microphoneStream?.getAudioTracks().forEach((track) => Object.assign(track, { enabled: !state.isSelfMuted }));
        listeners.forEach((listener) => listener());
    }

    function disconnectAudio() {
        clearTimeout(retryTimer);
        connection?.close();
        connection = null;
    }

    function handleConnectionEnd(reason) {
        disconnectAudio();
        if (reason === 'replaced') {
            releaseDevices();
            updateState({ status: 'replaced', ...UNKNOWN_ACTIVITY });
            return;
        }
        retryTimer = setTimeout(connectAudio, Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
        failureCount += 1;
        const isUnavailable =
            socket.isReady() && (reason === 'unavailable' || failureCount >= FAILURES_UNTIL_UNAVAILABLE);
        updateState({ status: isUnavailable ? 'unavailable' : 'reconnecting', ...UNKNOWN_ACTIVITY });
    }

    function sendMuteState() {
        const currentConnection = connection;
        socket
            .request({
                type: 'mute',
                room_id: roomId,
                is_self_muted: state.isSelfMuted,
                is_listen_only: state.isListenOnly
            })
            // The relay may now disagree with the button. Reconnecting sends the state again.
            .catch(() => connection && connection === currentConnection && handleConnectionEnd('lost'));
    }

    function connectAudio() {
        disconnectAudio();
        if (!socket.isReady()) {
            return;
        }
        connection = createAudioConnection({
            socket,
            voice,
            roomId,
            microphoneStream,
            onConnect() {
                failureCount = 0;
                updateState({ status: 'connected' });
            },
            onActivityChange: updateState,
            onEnd: handleConnectionEnd
        });
        sendMuteState();
    }

    function releaseMicrophone() {
        if (microphoneStream) {
            voice.releaseMicrophoneStream(microphoneStream);
        }
        microphoneStream = null;
    }

    function releaseDevices() {
        releaseMicrophone();
        voice.stopAudioSession().catch(onError);
    }

    async function openMicrophone() {
        const isGranted = (await permissions.request('microphone')) === 'granted';
        microphoneStream = isGranted && !hasEnded ? await voice.getMicrophoneStream() : null;
    }

    async function startCall() {
        isOpeningDevices = true;
        disconnectAudio();
        updateState({ status: 'connecting', ...UNKNOWN_ACTIVITY });
        await openMicrophone().catch(onError);
        if (!hasEnded) {
            updateState({ isListenOnly: microphoneStream === null });
            await voice.startAudioSession(notification).catch(onError);
        }
        isOpeningDevices = false;
        if (hasEnded) {
            releaseMicrophone();
            return;
        }
        voice.setSpeakerOn(state.isSpeakerOn);
        connectAudio();
    }

    function isActive() {
        return !hasEnded && !isOpeningDevices && state.status !== 'replaced';
    }

    const unsubscribe = socket.subscribe('ready', () => {
        failureCount = 0;
        if (isActive()) {
            connectAudio();
        }
    });
    startCall();

    return {
        /** @returns {CallState} */
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        setSelfMuted(isMuted) {
            updateState({ isSelfMuted: isMuted });
            if (isActive()) {
                sendMuteState();
            }
        },
        setSpeakerOn(isSpeakerOn) {
            voice.setSpeakerOn(isSpeakerOn);
            updateState({ isSpeakerOn });
        },
        /** Connects without a delay, also when another device has the audio. */
        reconnect() {
            if (state.status === 'replaced') {
                startCall();
            } else if (isActive()) {
                updateState({ status: 'connecting' });
                connectAudio();
            }
        },
        /** Ends listen-only if the user has allowed the microphone in the meantime. */
        async checkMicrophone() {
            const isGranted = state.isListenOnly && (await permissions.check('microphone')) === 'granted';
            if (isGranted && state.isListenOnly && isActive()) {
                await startCall();
            }
        },
        end() {
            hasEnded = true;
            unsubscribe();
            disconnectAudio();
            releaseDevices();
        }
    };
}
