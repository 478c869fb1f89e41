import InAppBrowser from 'react-native-inappbrowser-reborn';

import { ServiceError } from '../ServiceError';

const REDIRECT_URI = 'offangle://link';
const BROWSER_OPTIONS = {
    // Without shared cookies, iOS lets the player sign in to a different game account on each link.
    ephemeralWebSession: true,
    // Otherwise Android closes the page when the player switches apps to read a two-factor code.
    showInRecents: true
};

/** @type {import('../interfaces').AuthBrowser} */
export const authBrowser = {
    redirectUri: REDIRECT_URI,

    async openAuthSession(url) {
        try {
            const result = await InAppBrowser.openAuth(url, REDIRECT_URI, BROWSER_OPTIONS);
            return result.type === 'success' ? result.url : null;
        } catch (error) {
            throw new ServiceError('browser_unavailable', `InAppBrowser.openAuth failed: ${error.message}`);
        }
    }
};
