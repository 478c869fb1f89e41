import { useNavigation } from '@react-navigation/native';
import { ShopIcon } from '@solar-icons/react-native/bold/shop';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from 'UI/Components';
import { QueryFallback } from 'UI/Widgets';
import { StoreSkeleton } from './StoreSkeleton';

/**
 * Says why an account has no storefront yet.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult<import('Queries/store').Store>} props.query
 * @param {ReturnType<typeof import('./useManualRefresh').useManualRefresh>} props.refresh
 */
export function MissingStore({ query, refresh }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const store = query.data;

    if (store.failure === 'unsupported') {
        return (
            <EmptyState
                icon={ShopIcon}
                title={t('store.unavailable.title')}
                message={t('store.unavailable.message')}
                actionLabel={t('store.unavailable.action')}
                actionVariant='outline'
                onAction={() => navigation.navigate('Stats')}
            />
        );
    }
    if (store.failure) {
        return (
            <ErrorState
                title={t('store.failed.emptyTitle')}
                message={t('store.failed.emptyMessage')}
                isRetrying={refresh.isRefreshing}
                isActionDisabled={refresh.isDisabled}
                onRetry={refresh.refreshStore}
            />
        );
    }
    if (store.is_fetching) {
        return <QueryFallback query={{ ...query, data: undefined }} skeleton={<StoreSkeleton />} />;
    }
    return <EmptyState icon={ShopIcon} title={t('store.unsaved.title')} message={t('store.unsaved.message')} />;
}
