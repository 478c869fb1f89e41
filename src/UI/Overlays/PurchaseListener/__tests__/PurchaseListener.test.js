import { act, screen, waitFor } from '@testing-library/react-native';

import { createNetworkError } from 'Api/ApiError';
import { listUnsentPurchases, submitPurchase } from 'Queries/receipts';
import { buildCurrentUser } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { renderScreen } from 'Test/renderScreen';
import { Ad, ProPromotion } from 'UI/Widgets';
import { PurchaseListener } from '..';

function ListenerWithAd() {
    return (
        <>
            <PurchaseListener />
            <Ad placement='store' />
        </>
    );
}

it('sends a receipt that an earlier launch could not, for the signed-in user only', async () => {
    const unreachableApi = { post: () => Promise.reject(createNetworkError('offline')) };
    await submitPurchase(unreachableApi, 'user-1', { product: 'boost_24h', receipt: 'own' });
    await submitPurchase(unreachableApi, 'user-2', { product: 'pro_year', receipt: 'other' });

    const { server } = await renderScreen(PurchaseListener, {
        routes: { 'POST /purchases': { product: 'boost_24h', status: 'paid' } }
    });

    expect(await screen.findByText('Boost purchased.')).toBeOnTheScreen();
    expect(server.getRequests('POST /purchases').map(({ body }) => body)).toEqual([{ receipt: 'own' }]);
    expect(await listUnsentPurchases('user-1')).toEqual([]);
});

it('removes the ad when a pending payment for Pro settles', async () => {
    const { server, socket } = await renderScreen(ListenerWithAd, { services: { AdSlot: ProPromotion } });
    await screen.findByLabelText('Ad from Offangle Pro: Check up to 5 stores');
    server.routes['GET /me'] = buildCurrentUser({ is_pro: true, pro_until: '2099-01-01T00:00:00Z' });

    await socket.emit({ type: 'billing_changed', updated_purchases: [{ product: 'pro_year', status: 'paid' }] });

    await waitFor(() => expect(screen.queryByText('Ad')).toBeNull());
    expect(screen.getByText('Welcome to Offangle Pro.')).toBeOnTheScreen();
});

describe('when Pro expires with the app open', () => {
    const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
    let server;

    beforeEach(async () => {
        jest.useFakeTimers({ now: new Date('2030-01-01T12:00:00Z') });
        const user = buildCurrentUser({ is_pro: true, pro_until: '2030-01-01T12:01:00Z' });
        const result = await renderScreen(ListenerWithAd, { user, services: { AdSlot: ProPromotion } });
        server = result.server;
        // A reconnection refetches the user too.
        await result.socket.disconnect();
        await advanceTime(1000);
    });

    afterEach(() => jest.useRealTimers());

    it('shows the ad again', async () => {
        server.routes['GET /me'] = buildCurrentUser();
        await advanceTime(50000);
        expect(screen.queryByText('Ad')).toBeNull();

        await advanceTime(10000);

        expect(await screen.findByText('Ad')).toBeOnTheScreen();
    });

    it('asks the server again after a failed refetch', async () => {
        server.routes['GET /me'] = buildErrorResponse(503, 'unknown');
        await advanceTime(65000);
        server.routes['GET /me'] = buildCurrentUser();

        await advanceTime(30000);

        expect(await screen.findByText('Ad')).toBeOnTheScreen();
    });
});
