import { Passkey } from 'react-native-passkey';

import { ServiceError } from '../ServiceError';

const ERROR_CODES = {
    CredentialAlreadyExists: 'passkey_exists_on_device',
    NoCredentials: 'passkey_missing_on_device'
};

/** The library rejects with a plain `{ error, message }` object, for a cancellation too. */
function handleRejection({ error, message }) {
    if (error === 'UserCancelled') {
        return null;
    }
    throw new ServiceError(ERROR_CODES[error] ?? 'passkey_failed', `Passkey request failed: ${error}: ${message}`);
}

/** @type {import('../interfaces').Passkeys} */
export const passkeys = {
    isSupported: () => Passkey.isSupported(),
    create: (options) => Passkey.create(options).catch(handleRejection),
    get: (options) => Passkey.get(options).catch(handleRejection)
};
