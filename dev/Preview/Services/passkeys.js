import { ServiceError } from 'Services';

async function runCeremony(credentialPromise) {
    try {
        return (await credentialPromise).toJSON();
    } catch (error) {
        // WebAuthn reports a cancellation, a timeout and a missing credential alike.
        if (error.name === 'NotAllowedError') {
            return null;
        }
        const code = error.name === 'InvalidStateError' ? 'passkey_exists_on_device' : 'passkey_failed';
        throw new ServiceError(code, `Passkey request failed: ${error.name}: ${error.message}`);
    }
}

/** @type {import('Services/interfaces').Passkeys} */
export const passkeys = {
    isSupported: () => window.PublicKeyCredential?.parseCreationOptionsFromJSON !== undefined,

    async create(options) {
        const publicKey = window.PublicKeyCredential.parseCreationOptionsFromJSON(options);
        return runCeremony(navigator.credentials.create({ publicKey }));
    },

    async get(options) {
        const publicKey = window.PublicKeyCredential.parseRequestOptionsFromJSON(options);
        return runCeremony(navigator.credentials.get({ publicKey }));
    }
};
