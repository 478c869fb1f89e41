import { CameraRoll } from '@react-native-camera-roll/camera-roll';

import { buildImageFile } from 'Test/fakeServices';

import { photoLibrary } from '../photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({ CameraRoll: { saveAsset: jest.fn() } }));

it('saves the file as a photo', async () => {
    await photoLibrary.saveImage(buildImageFile({ uri: 'file:///tmp/store.png' }));

    expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///tmp/store.png', { type: 'photo' });
});

it('rejects with photo_save_failed when the library cannot save', async () => {
    CameraRoll.saveAsset.mockRejectedValueOnce(Object.assign(new Error(), { code: 'E_UNABLE_TO_SAVE' }));

    await expect(photoLibrary.saveImage(buildImageFile())).rejects.toMatchObject({ code: 'photo_save_failed' });
});
