import { screen } from '@testing-library/react-native';

import { renderScreen } from 'Test/renderScreen';
import {
    buildBundleOffer,
    buildItem,
    buildOffer,
    buildPrice,
    buildStore,
    buildStoreRoutes,
    STORE_ROUTE
} from 'Test/storeBuilders';
import { BundleDetailScreen } from '..';

const DISCOUNTED_BUNDLE = buildBundleOffer({
    offers: [
        buildOffer({ item: buildItem({ id: 'rifle', name: 'Veil Rifle' }), price: buildPrice({ amount: 2175 }) }),
        buildOffer({
            item: buildItem({ id: 'knife', name: 'Veil Edge' }),
            price: buildPrice({ amount: 0, base_amount: 4350, discount_percent: 100 })
        })
    ]
});

function renderBundle(bundles) {
    const routes = buildStoreRoutes({ [STORE_ROUTE]: buildStore({ bundles }) });
    return renderScreen(BundleDetailScreen, { params: { bundleId: 'bundle_aurora' }, routes });
}

it('lists the items of a bundle that is sold only whole', async () => {
    await renderBundle([buildBundleOffer({ is_sold_whole_only: true })]);

    expect(await screen.findByText('Veil Edge')).toBeVisible();
    expect(screen.getByText('Sold only as a bundle')).toBeVisible();
});

it('says that a bundle has left the store', async () => {
    await renderBundle([]);

    expect(await screen.findByText('This bundle has left the store')).toBeOnTheScreen();
});

it('lists the item with the highest full price first', async () => {
    await renderBundle([DISCOUNTED_BUNDLE]);

    const names = await screen.findAllByText(/^Veil /);

    expect(names.map((name) => name.props.children)).toEqual(['Veil Edge', 'Veil Rifle']);
});

it('says that discounted prices need the whole bundle', async () => {
    await renderBundle([DISCOUNTED_BUNDLE]);

    expect(await screen.findByText('Prices with the whole bundle')).toBeVisible();
});

it('shows no discount badge on a free item', async () => {
    await renderBundle([DISCOUNTED_BUNDLE]);

    await screen.findByText('Free');

    expect(screen.queryByText('−100%')).toBeNull();
});
