import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { listUnsentPurchases } from 'Queries/receipts';
import { buildBillingStatus, PLANS } from 'Test/billingBuilders';
import { buildCurrentUser } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { pressButton } from 'Test/pressButton';
import { renderScreen, setOnline } from 'Test/renderScreen';
import { Button } from 'UI/Components';
import { ProScreen } from '..';

const BUY_YEARLY = 'Get Pro for €29.99 a year';
const PRO_USER = buildCurrentUser({ is_pro: true, pro_until: '2099-03-04T12:00:00Z' });

function ReopenableProScreen(props) {
    const [openCount, setOpenCount] = useState(1);
    return (
        <>
            <ProScreen key={openCount} {...props} />
            <Button label='Reopen' onPress={() => setOpenCount(openCount + 1)} />
        </>
    );
}

async function renderPro({ Component = ProScreen, routes, billing, ...options } = {}) {
    const result = await renderScreen(Component, {
        routes: { 'GET /me/billing': buildBillingStatus(), 'POST /checkouts': null, ...routes },
        services: {
            billing: {
                listPlans: async () => PLANS,
                purchase: jest.fn(async (product) => ({ product, receipt: 'receipt-1' })),
                ...billing
            }
        },
        ...options
    });
    await screen.findByText('No ads');
    return result;
}

beforeEach(() => createAsyncStorage('unsent-receipts').clear());

it('shows the yearly plan with its monthly price and saving', async () => {
    await renderPro();

    expect(await screen.findByRole('radio', { name: 'Yearly, €29.99, €2.50 a month, Save 37%' })).toBeChecked();
});

it('buys the selected plan and shows the Pro state', async () => {
    const { server, services } = await renderPro({
        routes: { 'POST /purchases': { product: 'pro_month', status: 'paid' } }
    });
    fireEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));
    server.routes['GET /me'] = PRO_USER;

    await pressButton('Get Pro for €3.99 a month');

    expect(await screen.findByText('Welcome to Offangle Pro.')).toBeOnTheScreen();
    expect(screen.getByText(/^Active until 4 Mar 2099/)).toBeOnTheScreen();
    expect(services.billing.purchase.mock.calls).toEqual([['pro_month']]);
    expect(await listUnsentPurchases('user-1')).toEqual([]);
});

it('offers no second purchase while a payment is pending', async () => {
    await renderPro({ routes: { 'GET /me/billing': buildBillingStatus({ pendingProducts: ['pro_month'] }) } });

    expect(await screen.findByText('Waiting for your payment')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: BUY_YEARLY })).toBeDisabled();
});

it('opens the store once for a double tap', async () => {
    const { services } = await renderPro({ routes: { 'POST /purchases': { product: 'pro_year', status: 'failed' } } });
    const button = await screen.findByRole('button', { name: BUY_YEARLY });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Payment didn’t go through');
    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
});

describe('a checkout whose screen was closed and reopened', () => {
    let resolvePurchase;

    beforeEach(async () => {
        const storePurchase = new Promise((resolve) => (resolvePurchase = resolve));
        await renderPro({
            Component: ReopenableProScreen,
            billing: { purchase: () => storePurchase },
            routes: { 'POST /purchases': { product: 'boost_24h', status: 'paid' } }
        });
        await pressButton('Boost for €1.49');
        await pressButton('Reopen');
    });

    it('cannot be started a second time', async () => {
        expect(await screen.findByRole('button', { name: 'Boost for €1.49' })).toBeDisabled();
    });

    it('announces its payment', async () => {
        await act(async () => resolvePurchase({ product: 'boost_24h', receipt: 'receipt-1' }));

        expect(await screen.findByText('Boost purchased.')).toBeOnTheScreen();
    });
});

it('says that a payment failed', async () => {
    await renderPro({ routes: { 'POST /purchases': { product: 'pro_year', status: 'failed' } } });

    await pressButton(BUY_YEARLY);

    expect(await screen.findByText('Payment didn’t go through')).toBeOnTheScreen();
});

it('sends nothing when the purchase is cancelled', async () => {
    const { server } = await renderPro({ billing: { purchase: async () => null } });

    await pressButton(BUY_YEARLY);

    expect(await screen.findByText('Purchase cancelled')).toBeOnTheScreen();
    expect(server.getRequests('POST /purchases')).toEqual([]);
});

it('does not open the store when the server refuses the checkout', async () => {
    const { services } = await renderPro({ routes: { 'POST /checkouts': buildErrorResponse(409, 'boost_cooldown') } });

    await pressButton('Boost for €1.49');

    expect(await screen.findByText('You can boost again 24 hours after your last boost ended.')).toBeOnTheScreen();
    expect(services.billing.purchase).not.toHaveBeenCalled();
});

it.each([401, 429, 503])('keeps the receipt when the server answers %i', async (status) => {
    const { server } = await renderPro({ routes: { 'POST /purchases': buildErrorResponse(status, 'unknown') } });

    await pressButton(BUY_YEARLY);

    await waitFor(() => expect(server.getRequests('POST /purchases')).toHaveLength(1));
    await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
    expect(await listUnsentPurchases('user-1')).toEqual([{ product: 'pro_year', receipt: 'receipt-1' }]);
});

it('says that purchases are unavailable when the store lists no plans', async () => {
    await renderPro({ billing: { listPlans: async () => [] } });

    expect(await screen.findByText('Purchases aren’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Get Pro/ })).toBeNull();
});

it('disables buying while offline', async () => {
    await renderPro();
    await screen.findByRole('button', { name: BUY_YEARLY });

    await setOnline(false);

    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeDisabled();
});

it('replaces the last outcome with the offline notice', async () => {
    await renderPro({ billing: { purchase: async () => null } });
    await pressButton(BUY_YEARLY);
    await screen.findByText('Purchase cancelled');

    await setOnline(false);

    expect(screen.getByText('Reconnect to buy or restore.')).toBeOnTheScreen();
});

it('restores the accepted purchases although another is refused', async () => {
    await renderPro({
        billing: { restore: async () => ['other', 'own'].map((receipt) => ({ product: 'pro_year', receipt })) },
        routes: {
            'POST /purchases': ({ body }) =>
                body.receipt === 'own'
                    ? { product: 'pro_year', status: 'paid' }
                    : buildErrorResponse(409, 'receipt_already_used')
        }
    });

    await pressButton('Restore');

    expect(await screen.findByText('Your purchases are up to date.')).toBeOnTheScreen();
    expect(await listUnsentPurchases('user-1')).toEqual([]);
});

it('says when the restored purchase belongs to another account', async () => {
    await renderPro({
        billing: { restore: async () => [{ product: 'pro_year', receipt: 'other' }] },
        routes: { 'POST /purchases': buildErrorResponse(409, 'receipt_already_used') }
    });

    await pressButton('Restore');

    expect(await screen.findByText('This purchase belongs to another Offangle account.')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
    await renderPro();

    await pressButton('Restore');

    expect(await screen.findByText(/^No purchases to restore/)).toBeOnTheScreen();
});
