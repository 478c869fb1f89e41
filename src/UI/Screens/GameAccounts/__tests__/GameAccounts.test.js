import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from 'Test/builders';
import { pressButton } from 'Test/pressButton';
import { renderScreen } from 'Test/renderScreen';
import { buildGameAccount, buildGameAccountList } from 'Test/storeBuilders';
import { GameAccountsScreen } from '..';

const UNLINK_ROUTE = 'DELETE /game-accounts/{account_id}';

function renderAsPro(accounts, routes) {
    return renderScreen(GameAccountsScreen, {
        user: buildCurrentUser({ is_pro: true }),
        routes: { 'GET /game-accounts': buildGameAccountList(accounts, { link_limit: 5 }), ...routes }
    });
}

it('leads a free user from Link another to Pro', async () => {
    const { onNavigate } = await renderScreen(GameAccountsScreen, {
        routes: { 'GET /game-accounts': buildGameAccountList() }
    });

    await pressButton('Link another');
    await pressButton('See Pro plans');

    expect(onNavigate.mock.calls).toEqual([['Pro', { reason: 'accounts' }]]);
});

it('lets a Pro user link another account', async () => {
    const { onNavigate } = await renderAsPro([buildGameAccount()]);

    await pressButton('Link another');

    expect(onNavigate).toHaveBeenCalledWith('LinkAccount', undefined);
});

it('tells a Pro user with five accounts to unlink one', async () => {
    await renderAsPro(['1', '2', '3', '4', '5'].map((id) => buildGameAccount({ id })));

    await pressButton('Link another');

    expect(screen.getByText(/Unlink one to add another/)).toBeOnTheScreen();
});

it('makes another account primary', async () => {
    const accounts = [buildGameAccount(), buildGameAccount({ id: 'account-2', tag: '0002', is_primary: false })];
    const { server } = await renderAsPro(accounts, { 'PUT /game-accounts/primary': buildGameAccountList(accounts) });

    await pressButton('Options for Halcyon#0002');
    await pressButton('Make primary');

    await screen.findByText('Halcyon#0002 is now your primary account.');
    expect(server.getRequests('PUT /game-accounts/primary')[0].body).toEqual({ account_id: 'account-2' });
});

it('unlinks nothing when the confirmation is cancelled', async () => {
    const { server } = await renderAsPro([buildGameAccount()]);

    await pressButton('Options for Halcyon#0707');
    await pressButton('Unlink');
    await screen.findByText('Unlink Halcyon#0707?');
    await pressButton('Cancel');

    expect(server.getRequests(UNLINK_ROUTE)).toEqual([]);
});
