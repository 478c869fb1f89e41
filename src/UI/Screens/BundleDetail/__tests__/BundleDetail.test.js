import { screen } from '@testing-library/react-native';

import { renderScreen } from 'Test/renderScreen';
import { buildBundleOffer, buildStore, buildStoreRoutes, STORE_ROUTE } from 'Test/storeBuilders';
import { BundleDetailScreen } from '..';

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
