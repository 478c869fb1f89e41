import { AppRegistry, NativeModules, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';

import { ServiceError } from '../ServiceError';

// Must equal TASK_KEY in VoiceCallService.kt.
const HEADLESS_TASK_KEY = 'VoiceCall';
const ANDROID_BLUETOOTH_CONNECT_API_LEVEL = 31;

/** @type {{ ended: Promise<void>, end: () => void } | null} */
let activeSession = null;

// Android's VoiceCallService runs until this task resolves.
AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => async () => activeSession?.ended);

function createSession() {
    const session = {};
    session.ended = new Promise((resolve) => {
        session.end = resolve;
    });
    return session;
}

async function startAndroidService({ title, body }) {
    if (Platform.Version >= ANDROID_BLUETOOTH_CONNECT_API_LEVEL) {
        // After a denial the call still works, but not through a Bluetooth headset.
        await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
    }
    await NativeModules.VoiceCall.startService(title, body);
}

export function isAudioSessionActive() {
    return activeSession !== null;
}

/** @type {import('../interfaces').Voice['startAudioSession']} */
export async function startAudioSession(notification) {
    activeSession ??= createSession();
    const session = activeSession;
    if (Platform.OS === 'android') {
        try {
            await startAndroidService(notification);
        } catch (error) {
            await stopAudioSession();
            throw new ServiceError('audio_session_failed', `VoiceCallService did not start: ${error.message}`);
        }
    }
    // The user may have left the room during the permission prompt.
    if (session === activeSession) {
        // 'video' selects only the default route: a headset if connected, otherwise the loudspeaker.
        InCallManager.start({ media: 'video' });
    }
}

/** @type {import('../interfaces').Voice['stopAudioSession']} */
export async function stopAudioSession() {
    if (activeSession !== null) {
        activeSession.end();
        activeSession = null;
        InCallManager.stop();
    }
}
