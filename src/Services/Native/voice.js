import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

import { startAudioSession, stopAudioSession } from './audioSession';

/** @type {import('../interfaces').Voice} */
export const voice = {
    createPeerConnection: () => new RTCPeerConnection({ iceServers: [] }),

    getMicrophoneStream: () => mediaDevices.getUserMedia({ audio: true }),

    // In react-native-webrtc, stop() only disables a track. release() frees its native audio source.
    releaseMicrophoneStream: (stream) => stream.release(),

    // react-native-webrtc plays a remote audio track from its arrival until the connection closes.
    playRemoteStream: () => () => {},

    startAudioSession,
    stopAudioSession,

    // null restores the default route, whereas true would force the loudspeaker over a headset.
    setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn ? null : false)
};
