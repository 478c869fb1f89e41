import { View } from 'react-native';

import { Avatar, getAvatarRadius } from '../Avatar';
import { OUTLINE_WIDTH, styles } from './styles';

const OVERLAP_RATIO = 0.3;

function OutlinedAvatar({ user, size, style }) {
    return (
        <View style={[styles.outline, { borderRadius: getAvatarRadius(size) + OUTLINE_WIDTH }, style]}>
            <Avatar user={user} size={size} />
        </View>
    );
}

/**
 * A row of overlapping avatars, as on a room's card.
 *
 * @param {object} props
 * @param {{ id: string, avatar?: string, avatar_url?: string | null }[]} props.users
 * @param {number} [props.size] Of each avatar. Defaults to 26.
 * @param {number} [props.maxCount] Defaults to 4.
 */
export function AvatarStack({ users, size = 26, maxCount = 4 }) {
    const overlapStyle = { marginLeft: -size * OVERLAP_RATIO };

    return (
        <View style={styles.row}>
            {users.slice(0, maxCount).map((user, index) => (
                <OutlinedAvatar key={user.id} user={user} size={size} style={index > 0 && overlapStyle} />
            ))}
        </View>
    );
}
