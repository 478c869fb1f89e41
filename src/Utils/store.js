import { t } from 'i18next';

import { formatNumber } from './numbers';
import { getSecondsUntil } from './time';

/** The first `expires_at` among a storefront's sections and bundles, in epoch milliseconds. */
export function getEarliestExpiry({ daily, night_market: nightMarket, accessories, bundles }) {
    const sections = [daily, nightMarket, accessories, ...bundles].filter(Boolean);
    return Math.min(...sections.map((section) => new Date(section.expires_at).getTime()));
}

export function isSectionActive(section) {
    return Boolean(section) && getSecondsUntil(section.expires_at) > 0;
}

/** The percentage on an offer's badge, or null. A free item has no badge, since its price already says so. */
export function getBadgePercent(price) {
    return price?.amount ? price.discount_percent : null;
}

export function formatItemName(item) {
    return item.name ?? t('storeItem.unknownName');
}

/** "Rifle skin", "Charm". */
export function formatItemType(item) {
    return item.weapon_name
        ? t('storeItem.weaponSkin', { weapon: item.weapon_name })
        : t(`storeItem.types.${item.type}`);
}

/** "Cinderwake, Rifle skin": one name can cover several weapons. */
export function formatItemLabel(item) {
    return `${formatItemName(item)}, ${formatItemType(item)}`;
}

/** For screen readers: "2,306 points, down from 4,350". */
export function formatPriceLabel(price) {
    if (!price) {
        return t('storeItem.noPrice');
    }
    const label = t(`storeItem.currencies.${price.currency}`, { amount: formatNumber(price.amount) });
    return price.base_amount
        ? t('storeItem.discountedPrice', { price: label, base: formatNumber(price.base_amount) })
        : label;
}
