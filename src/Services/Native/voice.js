import { NativeModules, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

/** @type {import('../interfaces').Voice} */
export const voice = {
    createPeerConnection: () => new RTCPeerConnection({ iceServers: [] }),

    getMicrophoneStream: () => mediaDevices.getUserMedia({ audio: true }),

    // react-native-webrtc plays a remote audio track from its arrival until the connection closes.
    playRemoteStream: () => () => {},

    async startAudioSession({ title, body }) {
        if (Platform.OS === 'android') {
            await NativeModules.VoiceCall.start(title, body);
        }
        // 'video' selects only the default route: a headset if connected, otherwise the loudspeaker.
        InCallManager.start({ media: 'video' });
    },

    async stopAudioSession() {
        InCallManager.stop();
        if (Platform.OS === 'android') {
            NativeModules.VoiceCall.stop();
        }
    },

    // null restores the default route, whereas true would force the loudspeaker over a headset.
    setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn ? null : false)
};
