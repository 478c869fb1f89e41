import { Image } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** @type {import('../interfaces').ViewCapture} */
export const viewCapture = {
    async captureImage(viewRef) {
        const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
        // iOS returns a path and Android a URI.
        const uri = location.startsWith('/') ? `file://${location}` : location;
        const { width, height } = await Image.getSize(uri);
        return {
            kind: 'image',
            uri,
            name: 'offangle.png',
            mimeType: 'image/png',
            sizeBytes: null,
            width,
            height,
            durationSeconds: null
        };
    }
};
