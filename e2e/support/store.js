/** Links an account of the fake provider without its matches, which the Store does not need. */
export async function linkStoreAccount(api, player, options = {}) {
    const path = `/dev/players/${player.id}/game-accounts?is_synced=false`;
    return (await api.post(path, { data: { tag: '0707', ...options } })).json();
}

export function setProviderSwitch(api, name, isEnabled) {
    return api.put(`/dev/provider/switches/${name}`, { data: { is_enabled: isEnabled } });
}

export function clickButton(page, name) {
    return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

/** Presses `buttonName`, and returns the provider's consent page that it opens. */
export async function openConsentPage(page, buttonName) {
    const [consentPage] = await Promise.all([page.waitForEvent('popup'), clickButton(page, buttonName)]);
    return consentPage;
}
