import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Skeleton } from 'UI/Primitives';
import { formatKda, formatNumber, formatPercent } from 'Utils/numbers';
import { StatTile } from '../StatTile';
import { styles } from './styles';

const TILE_INDEXES = [0, 1, 2];

/**
 * A row of the KDA, HS% and ACS tiles.
 *
 * @param {object} props
 * @param {Pick<import('Api/schema').components['schemas']['Figures'], 'kda' | 'headshot_percent' | 'acs'>} props.figures
 * @param {import('Api/schema').components['schemas']['Figures']} [props.changes] Since the previous act.
 */
export function KeyStats({ figures, changes }) {
    const { t } = useTranslation();

    return (
        <View style={styles.row}>
            <StatTile
                label={t('stats.figures.kda')}
                value={formatKda(figures.kda)}
                change={changes?.kda}
                changeFractionDigits={2}
            />
            <StatTile
                label={t('stats.figures.headshotPercent')}
                value={formatPercent(figures.headshot_percent)}
                change={changes?.headshot_percent}
                changeFractionDigits={1}
            />
            <StatTile label={t('stats.figures.acs')} value={formatNumber(figures.acs)} change={changes?.acs} />
        </View>
    );
}

/** The shape of a RankSummaryCard above KeyStats. */
export function RankAndKeyStatsSkeleton() {
    return (
        <View style={styles.column}>
            <Card variant='inactive' style={styles.rankSkeleton}>
                <Skeleton width={76} height={76} radius={38} />
                <View style={styles.rankLines}>
                    <Skeleton width='36%' height={10} />
                    <Skeleton width='58%' height={20} />
                    <Skeleton height={8} />
                </View>
            </Card>
            <View style={styles.row}>
                {TILE_INDEXES.map((index) => (
                    <Card key={index} variant='inactive' style={styles.tileSkeleton}>
                        <Skeleton width='62%' height={20} />
                        <Skeleton width='40%' height={10} />
                    </Card>
                ))}
            </View>
        </View>
    );
}
