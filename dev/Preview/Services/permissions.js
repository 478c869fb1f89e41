const MICROPHONE_STATUSES = { granted: 'granted', denied: 'denied', prompt: 'undetermined' };

// A browser has no photo permission. Setting this localStorage key to 'denied' simulates a denial.
const PHOTO_PERMISSION_KEY = 'photoPermission';

function getPhotoStatus() {
    return localStorage.getItem(PHOTO_PERMISSION_KEY) === 'denied' ? 'denied' : 'granted';
}

async function checkMicrophone() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return MICROPHONE_STATUSES[state];
}

async function requestMicrophone() {
    try {
        const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
        stream.getTracks().forEach((track) => track.stop());
        return 'granted';
    } catch {
        // A computer without a microphone is listen-only too.
        return 'denied';
    }
}

/** @type {import('Services/interfaces').Permissions} */
export const permissions = {
    check: async (name) => (name === 'microphone' ? checkMicrophone() : getPhotoStatus()),
    request: async (name) => (name === 'microphone' ? requestMicrophone() : getPhotoStatus()),

    async openSettings() {
        // eslint-disable-next-line no-alert
        if (window.confirm('A phone opens Settings here. Allow photos? The microphone is a browser site setting.')) {
            localStorage.removeItem(PHOTO_PERMISSION_KEY);
        }
    }
};
