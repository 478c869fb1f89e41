import './polyfills';

import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';

import { disabledPush, unavailableBilling } from '../vendorDefaults';
import { authBrowser } from './authBrowser';
import { readConfig } from './config';
import { mediaPicker } from './mediaPicker';
import { passkeys } from './passkeys';
import { permissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { sharing } from './sharing';
import { tokenStore } from './tokenStore';
import { VideoPlayer } from './VideoPlayer';
import { viewCapture } from './viewCapture';
import { voice } from './voice';

/**
 * The entry point adds `AdSlot`, which is built from the UI layer.
 *
 * @param {{ defaultApiUrl?: string }} [options] `defaultApiUrl` applies when the build has no API_URL.
 * @returns {Omit<import('../interfaces').Services, 'AdSlot'>}
 */
export function createNativeServices({ defaultApiUrl } = {}) {
    return {
        config: readConfig(defaultApiUrl),
        tokenStore,
        splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
        authBrowser,
        permissions,
        mediaPicker,
        viewCapture,
        photoLibrary,
        sharing,
        clipboard: { setText: async (text) => Clipboard.setString(text) },
        passkeys,
        VideoPlayer,
        voice,
        billing: unavailableBilling,
        push: disabledPush
    };
}
