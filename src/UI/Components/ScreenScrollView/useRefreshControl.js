import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from 'Assets/theme';

/**
 * The spinner shows only for a pull, so a background refetch never moves the content.
 *
 * @param {(() => Promise<unknown> | void) | undefined} onRefresh
 * @returns {import('react').ReactElement | undefined} The value for a scroll view's `refreshControl` prop.
 */
export function useRefreshControl(onRefresh) {
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        try {
            await onRefresh();
        } finally {
            setIsRefreshing(false);
        }
    }

    if (!onRefresh) {
        return undefined;
    }
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.link}
            colors={[colors.link]}
            progressBackgroundColor={colors.surfaceElevated}
        />
    );
}
