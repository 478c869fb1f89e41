import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { Skeleton } from 'UI/Primitives';

import { styles } from './styles';

const BUBBLES = [
    { width: '55%', isOwn: false },
    { width: '38%', isOwn: false },
    { width: '62%', isOwn: true },
    { width: '45%', isOwn: false }
];

export function ConversationSkeleton() {
    return (
        <View style={styles.skeleton}>
            {BUBBLES.map(({ width, isOwn }) => (
                <Skeleton
                    key={width}
                    width={width}
                    height={39}
                    radius={radii.bubble}
                    style={isOwn && styles.ownSkeleton}
                />
            ))}
        </View>
    );
}
