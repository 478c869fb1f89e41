import InAppBrowser from 'react-native-inappbrowser-reborn';

import { authBrowser } from '../authBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({ openAuth: jest.fn() }));

const CONSENT_URL = 'https://provider.example.com/consent';

it('resolves to the redirect URL', async () => {
    InAppBrowser.openAuth.mockResolvedValue({ type: 'success', url: 'offangle://link?code=1&state=2' });

    expect(await authBrowser.openAuthSession(CONSENT_URL)).toBe('offangle://link?code=1&state=2');
    expect(InAppBrowser.openAuth).toHaveBeenCalledWith(CONSENT_URL, 'offangle://link', {
        ephemeralWebSession: true,
        showInRecents: true
    });
});

it.each(['cancel', 'dismiss'])('resolves to null on a %s result', async (type) => {
    InAppBrowser.openAuth.mockResolvedValue({ type });

    expect(await authBrowser.openAuthSession(CONSENT_URL)).toBeNull();
});

it('rejects with browser_unavailable when no browser opens', async () => {
    InAppBrowser.openAuth.mockRejectedValue(new Error('No activity'));

    await expect(authBrowser.openAuthSession(CONSENT_URL)).rejects.toMatchObject({ code: 'browser_unavailable' });
});
