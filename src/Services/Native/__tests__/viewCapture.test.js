import { Image } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { viewCapture } from '../viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each(['/tmp/capture.png', 'file:///tmp/capture.png'])('returns a file URI and a size for %s', async (location) => {
    captureRef.mockResolvedValue(location);
    jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 1170, height: 1500 });

    expect(await viewCapture.captureImage({ current: 1 })).toMatchObject({
        uri: 'file:///tmp/capture.png',
        mimeType: 'image/png',
        width: 1170,
        height: 1500
    });
});

it('rejects when the view is not mounted', async () => {
    captureRef.mockRejectedValue(new Error('findNodeHandle failed to resolve view'));

    await expect(viewCapture.captureImage({ current: null })).rejects.toThrow('findNodeHandle failed');
});
