import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { Card, Skeleton } from 'UI/Primitives';
import { styles } from './styles';

const ATTACHMENT_HEIGHTS = [88, 166, 88];

/**
 * @param {object} props
 * @param {number} [props.count] At most 3, the default.
 */
export function PostSkeletons({ count }) {
    return (
        <View style={styles.skeletons}>
            {ATTACHMENT_HEIGHTS.slice(0, count).map((height, index) => (
                <Card key={index} variant='inactive' style={styles.skeletons}>
                    <View style={styles.skeletonAuthor}>
                        <Skeleton width={38} height={38} radius={radii.row} />
                        <View style={styles.content}>
                            <Skeleton width={110} />
                            <Skeleton width={70} height={10} />
                        </View>
                    </View>
                    <Skeleton width='85%' />
                    <Skeleton height={height} radius={radii.row} />
                </Card>
            ))}
        </View>
    );
}
