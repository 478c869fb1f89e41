import { View } from 'react-native';

import { radii, sizes } from 'Assets/theme';
import { Skeleton } from 'UI/Primitives';
import { styles } from './styles';

export function MatchSkeleton() {
    return (
        <View style={styles.skeleton}>
            <Skeleton width='40%' height={32} />
            <Skeleton width='56%' />
            <Skeleton height={sizes.segment} radius={radii.round} />
            <Skeleton height={260} radius={radii.card} />
            <Skeleton height={260} radius={radii.card} />
        </View>
    );
}
