import { View } from 'react-native';

import { Card, Skeleton } from 'UI/Primitives';
import { styles } from './styles';

export function StoreSkeleton() {
    const offerRow = (
        <View style={styles.skeletonRow}>
            <OfferSkeleton />
            <OfferSkeleton />
        </View>
    );

    return (
        <View style={styles.section}>
            <View style={styles.skeletonHeading}>
                <Skeleton width={104} />
                <Skeleton width={132} />
            </View>
            {offerRow}
            {offerRow}
            <Card variant='inactive'>
                <Skeleton height={114} />
            </Card>
        </View>
    );
}

function OfferSkeleton() {
    return (
        <Card variant='inactive' style={[styles.fill, styles.section]}>
            <Skeleton height={68} />
            <Skeleton width='65%' />
            <Skeleton width='40%' />
        </Card>
    );
}
