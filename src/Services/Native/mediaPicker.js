import { launchImageLibrary } from 'react-native-image-picker';

import { ServiceError } from '../ServiceError';

function convertAsset(asset, kind) {
    // iOS reports a failed mp4 export as an empty asset, and a failed iCloud download as an asset with no size.
    if (!asset.uri || !asset.fileSize) {
        throw new ServiceError('media_picker_failed', `The picked ${kind} is empty: uri=${asset.uri}`);
    }
    return {
        kind,
        uri: asset.uri,
        name: asset.fileName ?? kind,
        // Android refuses to send a multipart file without a content type.
        mimeType: asset.type ?? 'application/octet-stream',
        sizeBytes: asset.fileSize,
        width: asset.width || null,
        height: asset.height || null,
        durationSeconds: asset.duration ?? null
    };
}

async function pickFiles(kind, options) {
    const response = await launchImageLibrary(options);
    if (response.didCancel) {
        return [];
    }
    if (response.errorCode) {
        throw new ServiceError(
            'media_picker_failed',
            `launchImageLibrary failed: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`
        );
    }
    // The document picker that older Android versions fall back to ignores selectionLimit.
    return response.assets.slice(0, options.selectionLimit).map((asset) => convertAsset(asset, kind));
}

/** @type {import('../interfaces').MediaPicker} */
export const mediaPicker = {
    pickImages: ({ limit }) => pickFiles('image', { mediaType: 'photo', selectionLimit: limit }),

    async pickVideo() {
        const [file] = await pickFiles('video', {
            mediaType: 'video',
            selectionLimit: 1,
            formatAsMp4: true,
            // formatAsMp4 changes only the container. This makes iOS deliver H.264, which every phone can play.
            assetRepresentationMode: 'compatible'
        });
        return file ?? null;
    },

    createFormPart: async (file) => ({ uri: file.uri, name: file.name, type: file.mimeType })
};
