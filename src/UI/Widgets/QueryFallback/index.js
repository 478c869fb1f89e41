import { WiFiOffIcon } from '@solar-icons/react-native/bold/wi-fi-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from 'Assets/theme';
import { useIsOnline } from 'Queries/connectivity';
import { EmptyState, ErrorState } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';

import { styles } from './styles';

/**
 * Draws the offline, error or loading state of a query that has no data, and `children` once it has.
 * As a list's `empty` element, its children are the empty state.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {import('react').ReactNode} [props.skeleton] Defaults to a spinner.
 * @param {boolean} [props.isCompact] Smaller, for a section of a screen.
 * @param {import('react').ReactNode} [props.children]
 */
export function QueryFallback({ query, skeleton, isCompact, children }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    if (query.data !== undefined) {
        return children;
    }
    if (!isOnline) {
        return (
            <EmptyState
                icon={WiFiOffIcon}
                iconColor='warning'
                title={t('app.offline.title')}
                message={t('app.offline.noData')}
                isCompact={isCompact}
            />
        );
    }
    if (query.isError) {
        return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} isCompact={isCompact} />;
    }
    return (
        <View accessible role='progressbar' aria-label={t('app.loading')} style={!skeleton && styles.spinner}>
            {skeleton ?? <ActivityIndicator color={colors.link} />}
        </View>
    );
}
