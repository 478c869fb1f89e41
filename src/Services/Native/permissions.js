import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const ANDROID_SCOPED_STORAGE_API_LEVEL = 29;

/** Returns the system permission behind `name`, or null when this platform requires none. */
function getSystemPermission(name) {
    if (Platform.OS === 'ios') {
        return {
            photos: PERMISSIONS.IOS.PHOTO_LIBRARY,
            // CameraRoll reads the asset back after saving it, which fails with add-only access.
            savePhotos: PERMISSIONS.IOS.PHOTO_LIBRARY,
            microphone: PERMISSIONS.IOS.MICROPHONE
        }[name];
    }
    return {
        // The system photo picker needs no permission, and Google Play refuses READ_MEDIA_IMAGES to apps that can use it.
        photos: null,
        savePhotos:
            Platform.Version < ANDROID_SCOPED_STORAGE_API_LEVEL ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE : null,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO
    }[name];
}

async function getResult(name, query) {
    const permission = getSystemPermission(name);
    return permission === null ? RESULTS.GRANTED : query(permission);
}

function convertResult(result) {
    return result === RESULTS.GRANTED || result === RESULTS.LIMITED ? 'granted' : 'denied';
}

/** @type {import('../interfaces').Permissions} */
export const permissions = {
    async check(name) {
        const result = await getResult(name, check);
        // The library's DENIED means that the permission can still be requested.
        return result === RESULTS.DENIED ? 'undetermined' : convertResult(result);
    },

    async request(name) {
        return convertResult(await getResult(name, request));
    },

    openSettings: () => openSettings('application')
};
