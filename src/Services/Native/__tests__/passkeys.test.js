import { Passkey } from 'react-native-passkey';

import { passkeys } from '../passkeys';

jest.mock('react-native-passkey', () => ({ Passkey: { create: jest.fn(), get: jest.fn() } }));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl' };

describe.each(['create', 'get'])('%s', (method) => {
    it('resolves to the credential', async () => {
        Passkey[method].mockResolvedValue({ id: 'aWQ', type: 'public-key' });

        expect(await passkeys[method](OPTIONS)).toEqual({ id: 'aWQ', type: 'public-key' });
        expect(Passkey[method]).toHaveBeenLastCalledWith({ challenge: 'Y2hhbGxlbmdl' });
    });

    it('resolves to null when cancelled', async () => {
        Passkey[method].mockRejectedValue({ error: 'UserCancelled', message: 'The user cancelled the request.' });

        expect(await passkeys[method](OPTIONS)).toBeNull();
    });
});

it.each([
    ['create', 'CredentialAlreadyExists', 'passkey_exists_on_device'],
    ['get', 'NoCredentials', 'passkey_missing_on_device'],
    ['get', 'BadConfiguration', 'passkey_failed']
])('rejects %s on %s with %s', async (method, error, expectedCode) => {
    Passkey[method].mockRejectedValue({ error, message: 'Native message' });

    await expect(passkeys[method](OPTIONS)).rejects.toMatchObject({ code: expectedCode });
});
