import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCurrentUser } from 'Test/builders';
import { buildErrorResponse } from 'Test/fakeServer';
import { pressButton } from 'Test/pressButton';
import { renderScreen, setOnline } from 'Test/renderScreen';
import {
    buildBundleOffer,
    buildGameAccount,
    buildGameAccountList,
    buildItem,
    buildOffer,
    buildPrice,
    buildSection,
    buildStore,
    buildStoreRoutes,
    buildWishlist,
    getTimeFromNow,
    STORE_ROUTE
} from 'Test/storeBuilders';
import { StoreScreen } from '..';

const REFRESH_ROUTE = 'POST /game-accounts/{account_id}/store/refreshes';
const SECOND_ACCOUNT = { id: 'account-2', game_name: 'Afterblink', is_primary: false };
const NEXT_STORE = buildStore({ daily: buildSection([buildOffer({ item: buildItem({ name: 'Hoarfrost' }) })]) });

function renderStore(routes, options) {
    return renderScreen(StoreScreen, { routes: buildStoreRoutes(routes), ...options });
}

function renderOffer(overrides) {
    return renderStore({ [STORE_ROUTE]: buildStore({ daily: buildSection([buildOffer(overrides)]) }) });
}

function respondInSequence(...responses) {
    return () => (responses.length > 1 ? responses.shift() : responses[0]);
}

describe('offers', () => {
    it('shows a dash for a missing price', async () => {
        await renderOffer({ price: null });

        expect(await screen.findByLabelText('No price')).toHaveTextContent('–');
    });

    it('shows a price of zero as free', async () => {
        await renderOffer({ price: buildPrice({ amount: 0 }) });

        expect(await screen.findByText('Free')).toBeVisible();
    });

    it('keeps the card of an item that the catalog does not list', async () => {
        await renderOffer({ item: buildItem({ name: null, weapon_name: null }) });

        expect(await screen.findByText('Unknown item')).toBeVisible();
    });

    it('explains why an item has no name', async () => {
        await renderOffer({ item: buildItem({ name: null }) });

        expect(await screen.findByText(/^Some names and pictures haven’t reached us yet/)).toBeVisible();
    });

    it('names the currency and the amount before a discount', async () => {
        await renderOffer({
            price: buildPrice({ currency: 'credits', amount: 2306, base_amount: 4350, discount_percent: 47 })
        });

        expect(await screen.findByLabelText('2,306 credits, down from 4,350')).toBeVisible();
    });

    it('hides a cached Night Market and bundle that have ended', async () => {
        const expiresAt = getTimeFromNow(-1);
        await renderStore({
            [STORE_ROUTE]: buildStore({
                night_market: buildSection([buildOffer()], expiresAt),
                bundles: [buildBundleOffer({ expires_at: expiresAt })]
            })
        });

        await screen.findByText('Cinderwake');

        expect(screen.queryByText(/Night Market|Polar Veil/)).toBeNull();
    });
});

describe('freshness', () => {
    it('polls until the first fetch has finished', async () => {
        await renderStore({
            [STORE_ROUTE]: respondInSequence(buildStore({}, { storefront: null, is_fetching: true }), NEXT_STORE)
        });

        expect(await screen.findByText('Hoarfrost')).toBeVisible();
    });

    it('loads the next offers when the countdown reaches zero', async () => {
        const { server } = await renderStore({
            [STORE_ROUTE]: () =>
                buildStore({ daily: buildSection([buildOffer()], new Date(Date.now() + 1000).toISOString()) })
        });
        await screen.findByText('Cinderwake');

        server.routes[STORE_ROUTE] = NEXT_STORE;

        expect(await screen.findByText('Hoarfrost')).toBeVisible();
    });

    it('says that an expired cache is outdated', async () => {
        await renderStore({ [STORE_ROUTE]: buildStore({ daily: buildSection([buildOffer()], getTimeFromNow(-1)) }) });

        expect(await screen.findByRole('alert')).toHaveTextContent(
            'Some offers have endedThis is your store from 2 hours ago.'
        );
    });

    it('says how long to wait after a refresh that came too soon', async () => {
        await renderStore({
            [REFRESH_ROUTE]: buildErrorResponse(429, 'store_refresh_too_soon', { 'Retry-After': '42' })
        });

        await pressButton('Refresh store');

        expect(await screen.findByText('You can refresh again in 42 s.')).toBeOnTheScreen();
    });

    it('keeps the offers and disables refresh while offline', async () => {
        await renderStore();
        await screen.findByText('Cinderwake');

        await setOnline(false);

        expect(screen.getByText('Saved 2 hours ago.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Refresh store' })).toBeDisabled();
    });

    it('offers Stats when the provider has no store', async () => {
        const { onNavigate } = await renderStore({
            [STORE_ROUTE]: buildStore({}, { storefront: null, failure: 'unsupported' })
        });

        await pressButton('Open Stats');

        expect(onNavigate).toHaveBeenCalledWith('Stats', undefined);
    });
});

describe('accounts', () => {
    it('asks to reconnect above the saved store once the link has expired', async () => {
        await renderStore({
            'GET /game-accounts': respondInSequence(
                buildGameAccountList(),
                buildGameAccountList([buildGameAccount({ token_status: 'expired' })])
            ),
            [STORE_ROUTE]: buildStore({}, { is_link_expired: true })
        });

        expect(await screen.findByText('Reconnect your game account')).toBeVisible();
        expect(screen.getByText('Saved store')).toBeOnTheScreen();
    });

    it('shows the store of the account chosen in the switcher', async () => {
        await renderStore(
            {
                'GET /game-accounts': buildGameAccountList([buildGameAccount(), buildGameAccount(SECOND_ACCOUNT)]),
                [STORE_ROUTE]: ({ pathname }) => (pathname.includes('account-2') ? NEXT_STORE : buildStore())
            },
            { user: buildCurrentUser({ is_pro: true }) }
        );

        await pressButton('Switch account, Halcyon#0707');
        fireEvent.press(screen.getByRole('radio', { name: /Afterblink/ }));

        expect(await screen.findByText('Hoarfrost')).toBeVisible();
    });

    it('shows the store of the account that a link names', async () => {
        await renderStore(
            {
                'GET /game-accounts': buildGameAccountList([buildGameAccount(), buildGameAccount(SECOND_ACCOUNT)]),
                [STORE_ROUTE]: ({ pathname }) => (pathname.includes('account-2') ? NEXT_STORE : buildStore())
            },
            { user: buildCurrentUser({ is_pro: true }), params: { accountId: 'account-2' } }
        );

        expect(await screen.findByText('Hoarfrost')).toBeVisible();
    });

    it('opens the Night Market when a link names it', async () => {
        await renderStore(
            { [STORE_ROUTE]: buildStore({ night_market: NEXT_STORE.storefront.daily }) },
            { params: { section: 'night_market' } }
        );

        expect(await screen.findByText('Hoarfrost')).toBeVisible();
    });

    it('asks for a primary account after Pro has lapsed', async () => {
        const accounts = [buildGameAccount(), buildGameAccount({ ...SECOND_ACCOUNT, is_read_only: true })];
        const { server } = await renderStore({
            'GET /game-accounts': buildGameAccountList(accounts, { is_primary_choice_required: true }),
            'PUT /game-accounts/primary': buildGameAccountList(accounts)
        });

        await pressButton('Choose');
        fireEvent.press(screen.getByRole('radio', { name: /Afterblink/ }));

        await screen.findByRole('button', { name: 'Switch account, Afterblink#0707' });
        expect(server.getRequests('PUT /game-accounts/primary')[0].body).toEqual({ account_id: 'account-2' });
    });
});

describe('hearts', () => {
    it('adds an offer to the wishlist', async () => {
        const { server } = await renderStore({
            'PUT /wishlist/{item_id}': () => {
                server.routes['GET /wishlist'] = buildWishlist([{ item: buildItem(), appearance: null }]);
                return null;
            }
        });

        await pressButton('Add Cinderwake, Rifle skin to wishlist');

        expect(
            await screen.findByRole('button', { name: 'Remove Cinderwake, Rifle skin from wishlist' })
        ).toBeVisible();
    });

    it('reverts a heart that the server refuses', async () => {
        await renderStore({ 'PUT /wishlist/{item_id}': buildErrorResponse(409, 'wishlist_full') });

        await pressButton('Add Cinderwake, Rifle skin to wishlist');

        await screen.findByText('Your wishlist is full. Remove an item to add another.');
        await waitFor(() => expect(screen.getByRole('button', { name: /^Add Cinderwake/ })).toBeVisible());
    });
});
