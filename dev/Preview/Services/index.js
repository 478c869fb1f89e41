import { disabledPush, unavailableBilling } from 'Services';

import { authBrowser } from './authBrowser';
import { downloadFile, mediaPicker, viewCapture } from './media';
import { passkeys } from './passkeys';
import { permissions } from './permissions';
import { VideoPlayer } from './VideoPlayer';
import { voice } from './voice';

const DEFAULT_API_URL = 'http://localhost:8000';
const TOKEN_KEY = 'sessionToken';

async function copyText(text) {
    await navigator.clipboard.writeText(text);
}

/** @returns {Omit<import('Services/interfaces').Services, 'AdSlot'>} */
export function createBrowserServices() {
    return {
        config: { apiUrl: import.meta.env.VITE_API_URL ?? DEFAULT_API_URL },
        tokenStore: {
            getToken: async () => localStorage.getItem(TOKEN_KEY),
            setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
            clearToken: async () => localStorage.removeItem(TOKEN_KEY)
        },
        // The preview has no launch screen.
        splashScreen: { hide: async () => {} },
        authBrowser,
        permissions,
        mediaPicker,
        viewCapture,
        photoLibrary: { saveImage: downloadFile },
        // Most desktop browsers have no share sheet.
        sharing: { shareImage: downloadFile, shareText: copyText },
        clipboard: { setText: copyText },
        passkeys,
        VideoPlayer,
        voice,
        billing: unavailableBilling,
        push: disabledPush
    };
}
