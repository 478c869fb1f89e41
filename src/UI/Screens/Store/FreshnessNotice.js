import { HistoryIcon } from '@solar-icons/react-native/outline/history';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { SectionTitle, StatusBanner } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { useNow, useSecondsUntil } from 'UI/Widgets';
import { getEarliestExpiry } from 'Utils/store';
import { formatLongAge } from 'Utils/time';

const AGE_UPDATE_INTERVAL_MS = 30000;

/** Returns the string keys of the notice's title and message, or null when the offers are current. */
function getNoticeKeys({ store, isOutdated, canUpdate }) {
    if (canUpdate && store.failure === 'unsupported') {
        return ['store.unavailable.title', 'store.unavailable.savedMessage'];
    }
    if (canUpdate && store.failure) {
        return ['store.failed.title', 'store.failed.message'];
    }
    if (isOutdated) {
        return [
            'store.outdated.title',
            canUpdate && store.is_fetching ? 'store.outdated.fetching' : 'store.outdated.message'
        ];
    }
    return null;
}

/**
 * Labels a store that is not current with the reason and its age.
 *
 * @param {object} props
 * @param {import('Queries/store').Store} props.store
 * @param {boolean} props.canUpdate False while offline, expired or read-only.
 * @param {() => void} props.onExpire
 */
export function FreshnessNotice({ store, canUpdate, onExpire }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const now = useNow(AGE_UPDATE_INTERVAL_MS);
    const isOutdated = useSecondsUntil(getEarliestExpiry(store.storefront), onExpire) === 0;
    const [titleKey, messageKey] = getNoticeKeys({ store, isOutdated, canUpdate }) ?? [];
    const age = formatLongAge(store.fetched_at, now);

    if (titleKey) {
        return <StatusBanner icon={HistoryIcon} title={t(titleKey)} message={t(messageKey, { age })} />;
    }
    // The offline banner already gives the age.
    if (canUpdate || !isOnline) {
        return null;
    }
    return (
        <SectionTitle
            title={t('store.saved')}
            trailing={
                <Text variant='caption' color='warning'>
                    {t('store.updated', { age })}
                </Text>
            }
        />
    );
}
