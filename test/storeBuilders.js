import { addHours } from 'date-fns/addHours';

export const STORE_ROUTE = 'GET /game-accounts/{account_id}/store';

export function getTimeFromNow(hours) {
    return addHours(Date.now(), hours).toISOString();
}

/** @returns {import('Api/schema').components['schemas']['GameAccountRead']} */
export function buildGameAccount(overrides) {
    return {
        id: 'account-1',
        game_name: 'Halcyon',
        tag: '0707',
        shard: 'eu',
        is_primary: true,
        is_read_only: false,
        token_status: 'valid',
        rank_tier: 13,
        last_synced_at: null,
        ...overrides
    };
}

export function buildGameAccountList(items = [buildGameAccount()], overrides = {}) {
    return { items, link_limit: 1, is_linking_available: true, is_primary_choice_required: false, ...overrides };
}

/** @returns {import('Api/schema').components['schemas']['CatalogItem']} */
export function buildItem(overrides) {
    return {
        id: 'rifle_ember',
        type: 'skin',
        name: 'Cinderwake',
        weapon_name: 'Rifle',
        image_url: null,
        accent_color: null,
        ...overrides
    };
}

export function buildPrice(overrides) {
    return { currency: 'points', amount: 2175, base_amount: null, discount_percent: null, ...overrides };
}

export function buildOffer(overrides) {
    return { item: buildItem(), quantity: 1, price: buildPrice(), ...overrides };
}

export function buildSection(offers = [buildOffer()], expiresAt = getTimeFromNow(7)) {
    return { offers, expires_at: expiresAt };
}

export function buildBundleOffer(overrides) {
    return {
        ...buildSection([buildOffer({ item: buildItem({ id: 'knife_aurora', name: 'Veil Edge' }) })]),
        bundle: { id: 'bundle_aurora', name: 'Polar Veil', image_url: null },
        price: buildPrice({ amount: 7100 }),
        is_sold_whole_only: false,
        ...overrides
    };
}

/** @returns {import('Api/schema').components['schemas']['StoreRead']} */
export function buildStore(sections, overrides) {
    return {
        storefront: { daily: buildSection(), bundles: [], accessories: null, night_market: null, ...sections },
        fetched_at: getTimeFromNow(-2),
        failure: null,
        is_fetching: false,
        is_link_expired: false,
        next_manual_refresh_at: null,
        ...overrides
    };
}

export function buildWishlist(items = []) {
    return { items, item_limit: 200 };
}

/** The routes of a user with one game account and an empty wishlist. */
export function buildStoreRoutes(overrides) {
    return {
        'GET /game-accounts': buildGameAccountList(),
        [STORE_ROUTE]: buildStore(),
        'GET /wishlist': buildWishlist(),
        ...overrides
    };
}
