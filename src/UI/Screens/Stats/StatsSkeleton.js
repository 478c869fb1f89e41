import { View } from 'react-native';

import { radii, spacing } from 'Assets/theme';
import { Card, Skeleton } from 'UI/Primitives';
import { RankAndKeyStatsSkeleton } from 'UI/Widgets';
import { styles } from './styles';

const BAR_HEIGHTS = [30, 42, 26, 50, 58, 40, 52, 68, 48, 62, 34, 76];
const ROW_OPACITIES = [1, 0.8, 0.5, 0.25];

export function MatchListSkeleton() {
    return (
        <View style={styles.matchSkeletons}>
            {ROW_OPACITIES.map((opacity) => (
                <Card
                    key={opacity}
                    variant='inactive'
                    padding={spacing.md}
                    radius={radii.row}
                    style={[styles.match, { opacity }]}
                >
                    <Skeleton width={64} height={44} />
                    <View style={[styles.matchTexts, styles.matchSkeletons]}>
                        <Skeleton width='40%' />
                        <Skeleton width='58%' height={10} />
                    </View>
                    <Skeleton width={58} height={44} />
                </Card>
            ))}
        </View>
    );
}

export function StatsSkeleton() {
    return (
        <View style={styles.column}>
            <RankAndKeyStatsSkeleton />
            <Card variant='inactive' style={styles.column}>
                <Skeleton width={80} />
                <View style={styles.barSkeletons}>
                    {BAR_HEIGHTS.map((height) => (
                        <Skeleton key={height} width='6%' height={height} radius={radii.badge} />
                    ))}
                </View>
            </Card>
            <MatchListSkeleton />
        </View>
    );
}
