import Share from 'react-native-share';

import { buildImageFile } from 'Test/fakeServices';

import { sharing } from '../sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares an image with its type', async () => {
    await sharing.shareImage(buildImageFile({ uri: 'file:///tmp/store.png' }));

    expect(Share.open).toHaveBeenLastCalledWith(
        expect.objectContaining({ url: 'file:///tmp/store.png', type: 'image/png' })
    );
});

it('shares text as the message', async () => {
    await sharing.shareText('Join my room');

    expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ message: 'Join my room' }));
});

it('resolves when the user dismisses the sheet', async () => {
    Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
        if (failOnCancel) {
            throw new Error('User did not share');
        }
        return { dismissedAction: true, success: false };
    });

    await expect(sharing.shareText('Join my room')).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
    Share.open.mockRejectedValueOnce(new Error('not_available'));

    await expect(sharing.shareText('Join my room')).rejects.toThrow('not_available');
});
