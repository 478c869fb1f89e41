import { CameraRoll } from '@react-native-camera-roll/camera-roll';

import { ServiceError } from '../ServiceError';

/** @type {import('../interfaces').PhotoLibrary} */
export const photoLibrary = {
    async saveImage(file) {
        try {
            await CameraRoll.saveAsset(file.uri, { type: 'photo' });
        } catch (error) {
            throw new ServiceError('photo_save_failed', `CameraRoll.saveAsset failed: code=${error.code}`);
        }
    }
};
