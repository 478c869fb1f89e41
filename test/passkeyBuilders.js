/** @returns {import('Api/schema').components['schemas']['PasskeyRead']} */
export function buildPasskey(overrides) {
    return {
        id: 'passkey-1',
        name: 'My phone',
        created_at: new Date().toISOString(),
        last_used_at: null,
        ...overrides
    };
}
