import { tokenStore } from '../tokenStore';

const mockKeychain = new Map();
const mockDatabase = new Map();

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) => mockKeychain.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => mockKeychain.delete(service)
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
    createAsyncStorage: () => ({
        getItem: async (key) => mockDatabase.get(key) ?? null,
        setItem: async (key, value) => mockDatabase.set(key, value),
        removeItem: async (key) => mockDatabase.delete(key)
    })
}));

beforeEach(() => tokenStore.setToken('session-token'));

it('returns the stored token', async () => {
    expect(await tokenStore.getToken()).toBe('session-token');
});

it('stores the token only in the keychain', () => {
    expect([...mockDatabase.values()]).toEqual(['true']);
});

it('removes the token from the keychain on clearToken', async () => {
    await tokenStore.clearToken();

    expect(mockKeychain.size).toBe(0);
});

it('discards a token that the keychain kept from a previous installation', async () => {
    mockDatabase.clear();

    expect(await tokenStore.getToken()).toBeNull();
    expect(mockKeychain.size).toBe(0);
});

it('returns null when a backup restored the database without the keychain', async () => {
    mockKeychain.clear();

    expect(await tokenStore.getToken()).toBeNull();
});
