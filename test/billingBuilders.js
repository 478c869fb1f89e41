export const PLANS = [
    { product: 'pro_month', displayPrice: '€3.99', price: 3.99, currencyCode: 'EUR' },
    { product: 'pro_year', displayPrice: '€29.99', price: 29.99, currencyCode: 'EUR' },
    { product: 'boost_24h', displayPrice: '€1.49', price: 1.49, currencyCode: 'EUR' }
];

/** @returns {import('Api/schema').components['schemas']['BillingStatusRead']} */
export function buildBillingStatus({ state = 'available', minutesLeft, gainedHours = 24, pendingProducts = [] } = {}) {
    // The extra seconds keep the displayed minute from changing during a test.
    const stateEndsAt = minutesLeft ? new Date(Date.now() + minutesLeft * 60000 + 55000).toISOString() : null;
    return {
        boost: { state, state_ends_at: stateEndsAt, gained_hours: gainedHours },
        pending_products: pendingProducts
    };
}
