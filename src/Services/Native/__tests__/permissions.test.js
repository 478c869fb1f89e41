import { check, request } from 'react-native-permissions';

import { permissions } from '../permissions';
import { setPlatform } from './setPlatform';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

afterEach(() => jest.restoreAllMocks());

it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied']
])('reports a %s check as %s', async (result, expectedStatus) => {
    check.mockResolvedValue(result);

    expect(await permissions.check('photos')).toBe(expectedStatus);
});

it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied']
])('reports a %s request as %s', async (result, expectedStatus) => {
    request.mockResolvedValue(result);

    expect(await permissions.request('photos')).toBe(expectedStatus);
});

it.each([
    ['microphone', 'ios', '18.0', 'ios.permission.MICROPHONE'],
    ['photos', 'ios', '18.0', 'ios.permission.PHOTO_LIBRARY'],
    ['savePhotos', 'ios', '18.0', 'ios.permission.PHOTO_LIBRARY'],
    ['microphone', 'android', 35, 'android.permission.RECORD_AUDIO'],
    ['savePhotos', 'android', 28, 'android.permission.WRITE_EXTERNAL_STORAGE']
])('requests %s on %s %s as %s', async (name, os, version, expectedPermission) => {
    setPlatform(os, version);

    await permissions.request(name);

    expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

it.each(['photos', 'savePhotos'])('grants %s without a prompt on Android 10', async (name) => {
    setPlatform('android', 29);
    request.mockResolvedValue('blocked');

    expect(await permissions.request(name)).toBe('granted');
});
