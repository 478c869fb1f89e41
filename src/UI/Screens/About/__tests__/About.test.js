import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderScreen } from 'Test/renderScreen';
import { AboutScreen } from '../index';

it.each([
    [/Contact support/, 'mailto:support@example.com'],
    [/Terms/, 'https://example.com/terms'],
    [/Privacy Policy/, 'https://example.com/privacy'],
    [/480 Design/, 'https://creativecommons.org/licenses/by/4.0/']
])('opens the %s link', async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderScreen(AboutScreen);

    await userEvent.press(await screen.findByRole('link', { name }));

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('shows the support address when no mail app is installed', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
    await renderScreen(AboutScreen);

    await userEvent.press(await screen.findByRole('link', { name: /Contact support/ }));

    expect(await screen.findByText('No app on this phone can open support@example.com')).toBeOnTheScreen();
});
