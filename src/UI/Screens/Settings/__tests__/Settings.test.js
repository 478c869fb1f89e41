import { screen, waitFor } from '@testing-library/react-native';

import { buildCurrentUser } from 'Test/builders';
import { pressButton } from 'Test/pressButton';
import { renderScreen } from 'Test/renderScreen';
import { buildGameAccount, buildGameAccountList } from 'Test/storeBuilders';
import { SettingsScreen } from '../index';

async function renderSettings(userOverrides, accounts = []) {
    const routes = { 'GET /game-accounts': buildGameAccountList(accounts) };
    const result = await renderScreen(SettingsScreen, { user: buildCurrentUser(userOverrides), routes });
    await waitFor(() => expect(result.queryClient.isFetching()).toBe(0));
    return result;
}

it.each([
    [/Offangle Pro/, 'Pro'],
    [/aim_lab7/, 'EditProfile'],
    [/Linked accounts/, 'GameAccounts'],
    [/Passkeys/, 'Passkeys'],
    [/Notifications/, 'NotificationSettings'],
    [/Blocked players/, 'BlockedUsers'],
    [/Moderation queue/, 'ModerationQueue'],
    [/About/, 'About'],
    [/Delete account/, 'DeleteAccount']
])('navigates from %s to %s', async (name, expectedRoute) => {
    const { onNavigate } = await renderSettings({ role: 'moderator' });

    await pressButton(name);

    expect(onNavigate).toHaveBeenCalledWith(expectedRoute, undefined);
});

it('hides the moderation queue from a player', async () => {
    await renderSettings();

    expect(screen.queryByText('Moderation queue')).not.toBeOnTheScreen();
});

it('shows when Pro ends', async () => {
    await renderSettings({ is_pro: true, pro_until: '2099-03-04T12:00:00' });

    expect(screen.getByText('Yours through 4 Mar 2099')).toBeOnTheScreen();
});

it('points out an expired game account', async () => {
    await renderSettings({}, [buildGameAccount({ token_status: 'expired' })]);

    expect(await screen.findByText('Reconnect your game account')).toBeOnTheScreen();
});

it('asks before signing out', async () => {
    const { server } = await renderSettings();

    await pressButton('Sign out');

    expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
    expect(server.getRequests('DELETE /sessions/current')).toEqual([]);
});
