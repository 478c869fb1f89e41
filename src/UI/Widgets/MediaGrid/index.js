import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { MediaTile } from './MediaTile';
import { styles } from './styles';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2.2;
/** By item count. `columns` holds the items' indexes. */
const LAYOUTS = {
    1: { columns: [[0]] },
    2: { columns: [[0], [1]], aspectRatio: 16 / 9 },
    3: { columns: [[0], [1, 2]], aspectRatio: 3 / 2 },
    4: {
        columns: [
            [0, 2],
            [1, 3]
        ],
        aspectRatio: 3 / 2
    }
};

function getAspectRatio({ width, height }) {
    return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/**
 * A post's one to four images, or its video's poster. A press opens MediaViewer. Its height is known before any image
 * loads, so a list does not jump. Renders nothing without media.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['MediaRead'][]} props.media
 */
export const MediaGrid = memo(function MediaGrid({ media }) {
    const navigation = useNavigation();
    if (media.length === 0) {
        return null;
    }
    const { columns, aspectRatio = getAspectRatio(media[0]) } = LAYOUTS[media.length];

    return (
        <View style={[styles.grid, { aspectRatio }]}>
            {columns.map((indexes) => (
                <View key={indexes[0]} style={styles.column}>
                    {indexes.map((index) => (
                        <MediaTile
                            key={media[index].key}
                            item={media[index]}
                            position={index + 1}
                            total={media.length}
                            onPress={() => navigation.navigate('MediaViewer', { media, initialIndex: index })}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
});
