import { Platform } from 'react-native';

/** Makes `Platform` report `os` and `version` until `jest.restoreAllMocks()`. */
export function setPlatform(os, version) {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
