import { linkFakeAccount } from './stats';

export { setProviderSwitch } from './stats';

/** Links an account of the fake provider without its matches, which the Store does not need. */
export function linkStoreAccount(api, player, options) {
    return linkFakeAccount(api, player, { isSynced: false, ...options });
}

export function clickButton(page, name) {
    return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

/** Presses `buttonName`, and returns the provider's consent page that it opens. */
export async function openConsentPage(page, buttonName) {
    const [consentPage] = await Promise.all([page.waitForEvent('popup'), clickButton(page, buttonName)]);
    return consentPage;
}
