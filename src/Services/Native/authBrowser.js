import InAppBrowser from 'react-native-inappbrowser-reborn';

import { ServiceError } from '../ServiceError';

const REDIRECT_URI = 'offangle://link';

/** @type {import('../interfaces').AuthBrowser} */
export const authBrowser = {
    redirectUri: REDIRECT_URI,

    async openAuthSession(url) {
        try {
            // Without shared cookies, iOS lets the player sign in to a different game account on each link.
            const result = await InAppBrowser.openAuth(url, REDIRECT_URI, { ephemeralWebSession: true });
            return result.type === 'success' ? result.url : null;
        } catch (error) {
            throw new ServiceError('browser_unavailable', `InAppBrowser.openAuth failed: ${error.message}`);
        }
    }
};
