import { launchImageLibrary } from 'react-native-image-picker';

import { mediaPicker } from '../mediaPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const IMAGE_ASSET = {
    uri: 'file:///tmp/ace.jpg',
    fileName: 'ace.jpg',
    type: 'image/jpeg',
    fileSize: 2048,
    width: 1920,
    height: 1080
};
const VIDEO_ASSET = { ...IMAGE_ASSET, uri: 'file:///tmp/clip.mp4', type: 'video/mp4', duration: 44.5 };

it('converts a picked image to a LocalFile', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [IMAGE_ASSET] });

    expect(await mediaPicker.pickImages({ limit: 4 })).toEqual([
        {
            kind: 'image',
            uri: 'file:///tmp/ace.jpg',
            name: 'ace.jpg',
            mimeType: 'image/jpeg',
            sizeBytes: 2048,
            width: 1920,
            height: 1080,
            durationSeconds: null
        }
    ]);
});

it('applies the limit when the system picker ignores it', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [IMAGE_ASSET, IMAGE_ASSET, IMAGE_ASSET] });

    expect(await mediaPicker.pickImages({ limit: 2 })).toHaveLength(2);
});

it('requests the video as mp4 and returns its duration', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [VIDEO_ASSET] });

    expect(await mediaPicker.pickVideo()).toMatchObject({ kind: 'video', durationSeconds: 44.5 });
    expect(launchImageLibrary).toHaveBeenLastCalledWith(expect.objectContaining({ formatAsMp4: true }));
});

it('returns no images when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await mediaPicker.pickImages({ limit: 4 })).toEqual([]);
});

it('returns no video when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await mediaPicker.pickVideo()).toBeNull();
});

it.each([
    ['an error code', { errorCode: 'others' }],
    ['a failed mp4 export', { assets: [{}] }],
    ['a file with no content', { assets: [{ uri: 'file:///tmp/clip.mp4' }] }]
])('rejects with media_picker_failed on %s', async (_description, response) => {
    launchImageLibrary.mockResolvedValue(response);

    await expect(mediaPicker.pickVideo()).rejects.toMatchObject({ code: 'media_picker_failed' });
});

it('gives the form part a content type when the picker reports none', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...IMAGE_ASSET, type: null }] });
    const [file] = await mediaPicker.pickImages({ limit: 1 });

    expect(await mediaPicker.createFormPart(file)).toEqual({
        uri: 'file:///tmp/ace.jpg',
        name: 'ace.jpg',
        type: 'application/octet-stream'
    });
});
