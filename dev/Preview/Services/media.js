import { captureRef } from 'react-native-view-shot';

import { ServiceError } from 'Services';

const UNKNOWN_METADATA = { width: null, height: null, durationSeconds: null };

function chooseFiles({ accept, multiple }) {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
        input.addEventListener('change', () => resolve([...input.files]));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

/** A file that this browser cannot decode, such as HEIC, is still uploaded: the server decides whether it is valid. */
function readMetadata(kind, uri) {
    return new Promise((resolve) => {
        const element = document.createElement(kind === 'video' ? 'video' : 'img');
        element.onload = () =>
            resolve({ width: element.naturalWidth, height: element.naturalHeight, durationSeconds: null });
        element.onloadedmetadata = () =>
            resolve({ width: element.videoWidth, height: element.videoHeight, durationSeconds: element.duration });
        element.onerror = () => resolve(UNKNOWN_METADATA);
        element.src = uri;
    });
}

async function createLocalFile(kind, blob, name) {
    const uri = URL.createObjectURL(blob);
    return { kind, uri, name, mimeType: blob.type, sizeBytes: blob.size, ...(await readMetadata(kind, uri)) };
}

async function readBlob(uri) {
    const response = await fetch(uri);
    return response.blob();
}

/** @type {import('Services/interfaces').MediaPicker} */
export const mediaPicker = {
    async pickImages({ limit }) {
        const files = await chooseFiles({ accept: 'image/*,.heic', multiple: limit > 1 });
        return Promise.all(files.slice(0, limit).map((file) => createLocalFile('image', file, file.name)));
    },

    async pickVideo() {
        const [file] = await chooseFiles({ accept: 'video/mp4', multiple: false });
        return file ? createLocalFile('video', file, file.name) : null;
    },

    async createFormPart(file) {
        try {
            return new File([await readBlob(file.uri)], file.name, { type: file.mimeType });
        } catch {
            throw new ServiceError('media_picker_failed', `uri=${file.uri} was revoked by a page reload`);
        }
    }
};

/** @type {import('Services/interfaces').ViewCapture} */
export const viewCapture = {
    async captureImage(viewRef) {
        const dataUri = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
        return createLocalFile('image', await readBlob(dataUri), 'offangle.png');
    }
};

/** @param {import('Services/interfaces').LocalFile} file */
export async function downloadFile(file) {
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
}
