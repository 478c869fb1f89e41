import { View } from 'react-native';

import { ListGroup } from 'UI/Components';
import { Skeleton } from 'UI/Primitives';
import { getAvatarRadius } from 'UI/Widgets';

import { AVATAR_SIZE, styles } from './styles';

const PREVIEW_WIDTHS = ['70%', '85%', '55%', '75%', '60%'];

export function ChatsSkeleton() {
    return (
        <ListGroup>
            {PREVIEW_WIDTHS.map((width) => (
                <View key={width} style={styles.rowContent}>
                    <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={getAvatarRadius(AVATAR_SIZE)} />
                    <View style={styles.skeletonTexts}>
                        <Skeleton width='40%' height={14} />
                        <Skeleton width={width} />
                    </View>
                </View>
            ))}
        </ListGroup>
    );
}
