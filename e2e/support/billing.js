export const BUY_YEARLY = 'Get Pro for €29.99 a year';

export async function setCheckoutOutcome(api, outcome) {
    await api.post('/dev/billing/outcome', { data: { outcome } });
}

/** A negative `hoursLeft` gives a boost that has ended. */
export async function setBoost(api, player, hoursLeft) {
    await api.post('/dev/billing/boosts', { data: { handle: player.handle, hours_left: hoursLeft } });
}

export async function setLatestPurchaseStatus(api, status) {
    const [purchase] = await (await api.get('/dev/billing/purchases')).json();
    await api.post(`/dev/billing/purchases/${purchase.id}/status`, { data: { status } });
}

export function getAds(page) {
    return page.getByRole('button', { name: 'Remove ads' });
}
