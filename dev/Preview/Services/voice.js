const EARPIECE_VOLUME = 0.3;

const remoteAudio = Object.assign(new Audio(), { autoplay: true });

/** @type {import('Services/interfaces').Voice} */
export const voice = {
    createPeerConnection: () => new RTCPeerConnection({ iceServers: [] }),

    getMicrophoneStream: () => navigator.mediaDevices.getUserMedia({ audio: true }),

    releaseMicrophoneStream: (stream) => stream.getTracks().forEach((track) => track.stop()),

    playRemoteStream(stream) {
        remoteAudio.srcObject = stream;
        return () => {
            if (remoteAudio.srcObject === stream) {
                remoteAudio.srcObject = null;
            }
        };
    },

    startAudioSession: async () => voice.setSpeakerOn(true),

    async stopAudioSession() {
        remoteAudio.srcObject = null;
    },

    // A computer has no earpiece, so a lower volume simulates it.
    setSpeakerOn(isOn) {
        remoteAudio.volume = isOn ? 1 : EARPIECE_VOLUME;
    }
};
