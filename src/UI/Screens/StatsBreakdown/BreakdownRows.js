import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { Card, Text } from 'UI/Primitives';
import { AgentTile, FigureColumn, MapImage, PercentBar } from 'UI/Widgets';
import { formatAgent } from 'Utils/game';
import { formatMap } from 'Utils/matches';
import { formatKda, formatNumber, formatPercent } from 'Utils/numbers';
import { styles } from './styles';

function BreakdownRow({ row, name, picture }) {
    const { t } = useTranslation();
    const winPercent = row.figures.win_percent;
    const matches = t('stats.matchCount', { count: row.match_count });
    const values = {
        kda: formatKda(row.figures.kda),
        acs: formatNumber(row.figures.acs),
        winPercent: formatPercent(winPercent, 0)
    };

    return (
        <Card
            accessible
            aria-label={t('statsBreakdown.rowLabel', { name, matches, ...values })}
            radius={radii.row}
            style={styles.breakdown}
        >
            <View style={styles.row}>
                {picture}
                <View style={styles.rowTitles}>
                    <Text variant='strong' numberOfLines={1}>
                        {name}
                    </Text>
                    <Text variant='caption' color='textSecondary'>
                        {matches}
                    </Text>
                </View>
                {Object.entries(values).map(([figure, value]) => (
                    <FigureColumn
                        key={figure}
                        value={value}
                        label={t(`stats.figures.${figure}`)}
                        color={figure === 'winPercent' ? 'cyan' : undefined}
                        style={styles.figure}
                    />
                ))}
            </View>
            {winPercent === null ? null : <PercentBar percent={winPercent} />}
        </Card>
    );
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['StatsRead']} props.stats
 */
export function AgentRows({ stats }) {
    return stats.agents.map((row) => (
        <BreakdownRow
            key={row.id}
            row={row}
            name={formatAgent(row.name)}
            picture={<AgentTile agent={row.name} agentRole={row.agent_role} />}
        />
    ));
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['StatsRead']} props.stats
 */
export function MapRows({ stats }) {
    return stats.maps.map((row) => (
        <BreakdownRow
            key={row.id}
            row={row}
            name={formatMap(row.name)}
            picture={<MapImage name={row.name} imageUrl={row.map_image_url} style={styles.mapImage} />}
        />
    ));
}
