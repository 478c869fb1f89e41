import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { useIsOnline } from 'Queries/connectivity';
import { useMatches, useStats } from 'Queries/stats';
import { useStatsSync } from 'Queries/statsSync';
import { isAccountExpired } from 'Utils/gameAccounts';

const DEFAULT_FILTER = {};

/** @param {import('Queries/gameAccounts').GameAccount} account */
export function useAccountStats(account) {
    const [filter, setFilter] = useState(DEFAULT_FILTER);
    // The default filter's response lists the acts, also when the chosen filter cannot load.
    const defaultQuery = useStats(account.id, DEFAULT_FILTER);
    const statsQuery = useStats(account.id, filter);
    const matches = useMatches(account.id, filter);
    const { sync, startSync } = useStatsSync(account.id);
    const isSyncable = !isAccountExpired(account) && !account.is_read_only;
    const canSync = useIsOnline() && isSyncable;

    // Opening the tab, or returning to the app on it, looks for new matches. That also reveals an expired link.
    useFocusEffect(
        useCallback(() => {
            if (!canSync) {
                return undefined;
            }
            startSync();
            return focusManager.subscribe((isAppActive) => isAppActive && startSync());
        }, [canSync, startSync])
    );

    function refreshAll() {
        if (canSync) {
            startSync();
        }
        statsQuery.refetch();
        return matches.listProps.onRefresh();
    }

    return { filter, setFilter, defaultQuery, statsQuery, matches, sync, isSyncable, canSync, refreshAll };
}
