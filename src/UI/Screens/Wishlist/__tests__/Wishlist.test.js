import { screen } from '@testing-library/react-native';

import { renderScreen } from 'Test/renderScreen';
import { buildGameAccountList, buildItem, buildStoreRoutes, buildWishlist, getTimeFromNow } from 'Test/storeBuilders';
import { WishlistScreen } from '..';

const WISHLIST = buildWishlist([
    { item: buildItem({ id: 'past' }), appearance: { last_seen_at: '2020-03-04T12:00:00Z', is_offered_now: false } },
    { item: buildItem({ id: 'current' }), appearance: { last_seen_at: getTimeFromNow(0), is_offered_now: true } }
]);

it('lists items in the store first, and dates the others', async () => {
    await renderScreen(WishlistScreen, { routes: buildStoreRoutes({ 'GET /wishlist': WISHLIST }) });

    const labels = await screen.findAllByText(/In your store now|Last seen/);

    expect(labels.map((label) => label.props.children)).toEqual(['In your store now', 'Last seen: 4 Mar 2020']);
});

it('says that alerts need a linked account', async () => {
    await renderScreen(WishlistScreen, {
        routes: { 'GET /wishlist': WISHLIST, 'GET /game-accounts': buildGameAccountList([]) }
    });

    expect(await screen.findByText('Link one so we can check its store.')).toBeOnTheScreen();
});
