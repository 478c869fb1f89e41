import { expect, openTab } from './fixtures';

/** Links a fake account and returns `{ id, player_id }`. `options` are the fake provider's account options. */
export async function linkFakeAccount(api, player, { isSynced = true, ...options } = {}) {
    const response = await api.post(`/dev/players/${player.id}/game-accounts`, {
        params: { is_synced: isSynced },
        data: { tag: '0707', ...options },
        timeout: 60000
    });
    return response.json();
}

export async function setProviderSwitch(api, name, isEnabled) {
    await api.put(`/dev/provider/switches/${name}`, { data: { is_enabled: isEnabled } });
}

export async function openStats(openApp, player) {
    const page = await openApp(player);
    await openTab(page, 'Stats');
    return page;
}

export function getMatchRows(page) {
    return page.getByRole('button', { name: /, (Win|Loss|Draw|Place|Unfinished)\b/ });
}

export async function openFirstMatch(page) {
    await getMatchRows(page).first().click();
    await expect(page.getByRole('tab', { name: 'Scoreboard' })).toBeVisible();
}

export async function chooseQueue(page, name) {
    await page.getByRole('button', { name: /^Filter by mode/ }).click();
    await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
}
