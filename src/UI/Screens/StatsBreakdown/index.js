import { ChartSquareIcon } from '@solar-icons/react-native/bold/chart-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStats } from 'Queries/stats';
import { EmptyState, Screen, ScreenHeader, ScreenScrollView, SegmentedControl } from 'UI/Components';
import { QueryFallback } from 'UI/Widgets';
import { formatStatsAct, formatStatsBasis } from 'Utils/matches';
import { AgentRows, MapRows } from './BreakdownRows';
import { Overview } from './Overview';
import { styles } from './styles';

const TAB_COMPONENTS = { overview: Overview, agents: AgentRows, maps: MapRows };

/** Route params: `accountId`, and the `filter` that is chosen on Stats. */
export function StatsBreakdownScreen({ route }) {
    const { t } = useTranslation();
    const [tab, setTab] = useState('overview');
    const query = useStats(route.params.accountId, route.params.filter);
    const stats = query.data;
    const TabContent = TAB_COMPONENTS[tab];

    return (
        <Screen>
            <ScreenHeader
                title={t('statsBreakdown.title')}
                subtitle={stats && `${formatStatsAct(stats)} · ${formatStatsBasis(stats)}`}
            />
            <SegmentedControl
                label={t('statsBreakdown.tabsLabel')}
                options={Object.keys(TAB_COMPONENTS).map((value) => ({
                    value,
                    label: t(`statsBreakdown.tabs.${value}`)
                }))}
                value={tab}
                onChange={setTab}
                style={styles.tabs}
            />
            <ScreenScrollView key={tab}>
                <QueryFallback query={query}>
                    {stats?.match_count > 0 ? (
                        <TabContent stats={stats} />
                    ) : (
                        <EmptyState
                            icon={ChartSquareIcon}
                            title={t('statsBreakdown.empty.title')}
                            message={t('statsBreakdown.empty.message')}
                        />
                    )}
                </QueryFallback>
            </ScreenScrollView>
        </Screen>
    );
}
