import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'app.offangle.session';
const KEYCHAIN_USERNAME = 'session';
const HAS_TOKEN_KEY = 'hasToken';

// The iOS keychain outlives an uninstall and this database does not, so a token is valid only with HAS_TOKEN_KEY set.
const installationStorage = createAsyncStorage('installation');

/** @type {import('../interfaces').TokenStore} */
export const tokenStore = {
    async getToken() {
        if ((await installationStorage.getItem(HAS_TOKEN_KEY)) === null) {
            await resetGenericPassword({ service: KEYCHAIN_SERVICE });
            return null;
        }
        const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
        return credentials ? credentials.password : null;
    },

    async setToken(token) {
        await setGenericPassword(KEYCHAIN_USERNAME, token, {
            service: KEYCHAIN_SERVICE,
            // Readable during a voice call on a locked phone, and never restored to another device.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        });
        await installationStorage.setItem(HAS_TOKEN_KEY, 'true');
    },

    async clearToken() {
        await installationStorage.removeItem(HAS_TOKEN_KEY);
        await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    }
};
