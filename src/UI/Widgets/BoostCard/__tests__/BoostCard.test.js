import { screen } from '@testing-library/react-native';

import { buildBillingStatus } from 'Test/billingBuilders';
import { buildCurrentUser } from 'Test/builders';
import { renderScreen } from 'Test/renderScreen';
import { BoostCard } from '..';

function renderBoostCard(status, options) {
    return renderScreen(() => <BoostCard onPress={jest.fn()} />, {
        routes: { 'GET /me/billing': buildBillingStatus(status) },
        ...options
    });
}

it('shows the time left and the hours that an extension gains', async () => {
    await renderBoostCard({ state: 'active', minutesLeft: 290, gainedHours: 19 });

    expect(await screen.findByText('4h 50m left')).toBeOnTheScreen();
    expect(screen.getByText('Extending adds 19 hours')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Extend' })).toBeEnabled();
});

it.each([
    [{ state: 'cooldown', minutesLeft: 130, gainedHours: 0 }, 'Boost again in 2h 10m'],
    [{ state: 'scheduled', minutesLeft: 130, gainedHours: 0 }, 'Starts in 2h 10m, after the cooldown'],
    [{ pendingProducts: ['boost_24h'] }, 'Waiting for your payment'],
    [{ state: 'active', minutesLeft: 290, gainedHours: 19, pendingProducts: ['boost_24h'] }, 'Waiting for your payment']
])('offers no purchase for %j', async (status, expectedText) => {
    await renderBoostCard(status);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
});

it('offers no boost to a banned player', async () => {
    await renderBoostCard({}, { user: buildCurrentUser({ is_banned: true }) });

    expect(await screen.findByText('Banned accounts don’t appear in Find Duo')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
});
