import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from 'Test/builders';
import { renderScreen } from 'Test/renderScreen';
import { buildItem, buildStoreRoutes } from 'Test/storeBuilders';
import { CatalogScreen } from '..';

it('searches by the typed text and the chosen type', async () => {
    const searchItems = ({ query }) =>
        buildPage(
            query.query === 'orbit' && query.item_type === 'charm'
                ? [{ item: buildItem({ name: 'Small Orbit' }), appearance: null }]
                : []
        );
    await renderScreen(CatalogScreen, { routes: buildStoreRoutes({ 'GET /store-items': searchItems }) });

    fireEvent.changeText(await screen.findByRole('searchbox'), ' orbit ');
    fireEvent.press(screen.getByRole('radio', { name: 'Charms' }));

    expect(await screen.findByText('Small Orbit')).toBeOnTheScreen();
});

it('says so when the provider has no catalog', async () => {
    await renderScreen(CatalogScreen, { routes: buildStoreRoutes({ 'GET /store-items': buildPage([]) }) });

    expect(await screen.findByText('The item list isn’t available')).toBeOnTheScreen();
});
