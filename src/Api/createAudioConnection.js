const CONNECT_TIMEOUT_MS = 15000;
// WebRTC reports 'disconnected' on a short loss of packets too, and recovers from that by itself.
const RECOVERY_TIMEOUT_MS = 3000;

/** @typedef {'lost' | 'replaced' | 'unavailable'} EndReason `replaced`: another device of the user took over. */

/**
 * Opens one peer connection to the relay. It never reconnects: after `onEnd`, the caller opens another.
 *
 * @param {object} options
 * @param {ReturnType<typeof import('./createSocket').createSocket>} options.socket
 * @param {import('Services/interfaces').Voice} options.voice
 * @param {string} options.roomId
 * @param {MediaStream | null} options.microphoneStream Null to only listen.
 * @param {() => void} options.onConnect
 * @param {(activity: { connectedIds: string[], speakerIds: string[] }) => void} options.onActivityChange
 * @param {(reason: EndReason) => void} options.onEnd Not called after `close`.
 * @returns {{ close: () => void }}
 */
export function createAudioConnection({ socket, voice, roomId, microphoneStream, onConnect, onActivityChange, onEnd }) {
    const peerConnection = voice.createPeerConnection();
    const cleanupFunctions = [() => peerConnection.close()];
    let isClosed = false;
    let timer = setTimeout(() => endConnection('lost'), CONNECT_TIMEOUT_MS);

    function close() {
        isClosed = true;
        clearTimeout(timer);
        cleanupFunctions.splice(0).forEach((cleanUp) => cleanUp());
    }

    function endConnection(reason) {
        if (!isClosed) {
            close();
            onEnd(reason);
        }
    }

    function subscribeToPeer(type, listener) {
        peerConnection.addEventListener(type, listener);
        cleanupFunctions.unshift(() => peerConnection.removeEventListener(type, listener));
    }

    function subscribeToRoom(type, listener) {
        cleanupFunctions.push(socket.subscribe(type, (event) => event.room_id === roomId && listener(event)));
    }

    function handleStateChange() {
        const { connectionState } = peerConnection;
        if (connectionState === 'connected') {
            clearTimeout(timer);
            onConnect();
        } else if (connectionState === 'disconnected') {
            clearTimeout(timer);
            timer = setTimeout(() => endConnection('lost'), RECOVERY_TIMEOUT_MS);
        } else if (connectionState === 'failed' || connectionState === 'closed') {
            endConnection('lost');
        }
    }

    async function negotiateSession() {
        if (microphoneStream) {
            peerConnection.addTrack(microphoneStream.getAudioTracks()[0], microphoneStream);
        } else {
            peerConnection.addTransceiver('audio', { direction: 'recvonly' });
        }
        const offer = await peerConnection.createOffer();
        await peerConnection.setLocalDescription(offer);
        if (isClosed) {
            return;
        }
        // The offer needs no candidates, because the relay learns the phone's address from its first packet.
        const answer = await socket.request({ type: 'audio_offer', room_id: roomId, sdp: offer.sdp });
        if (isClosed) {
            return;
        }
        // Events before the answer belong to the previous connection.
        subscribeToRoom('audio_activity', (event) =>
            onActivityChange({ connectedIds: event.connected_ids, speakerIds: event.speaker_ids })
        );
        subscribeToRoom('audio_hangup', (event) => endConnection(event.is_replaced ? 'replaced' : 'lost'));
        await peerConnection.setRemoteDescription({ type: 'answer', sdp: answer.sdp });
    }

    subscribeToPeer('connectionstatechange', handleStateChange);
    subscribeToPeer('track', ({ streams }) => cleanupFunctions.push(voice.playRemoteStream(streams[0])));
    // The server ends the audio of a socket that closes.
    cleanupFunctions.push(socket.subscribe('disconnected', () => endConnection('lost')));
    negotiateSession().catch((error) => endConnection(error.code === 'audio_unavailable' ? 'unavailable' : 'lost'));

    return { close };
}
