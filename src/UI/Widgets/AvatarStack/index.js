import { View } from 'react-native';

import { Avatar, getAvatarRadius } from '../Avatar';
import { OUTLINE_WIDTH, styles } from './styles';

const OVERLAP_RATIO = 0.3;
const CLUSTER_AVATAR_RATIO = 0.66;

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

/**
 * The first two users, set diagonally in the space of one avatar, as for a group chat.
 *
 * @param {object} props
 * @param {{ avatar?: string, avatar_url?: string | null }[]} props.users
 * @param {number} [props.size] Of the whole square. Defaults to 48.
 */
export function AvatarCluster({ users, size = 48 }) {
    if (users.length < 2) {
        return <Avatar user={users[0]} size={size} />;
    }
    const avatarSize = Math.round(size * CLUSTER_AVATAR_RATIO);

    return (
        <View style={{ width: size, height: size }}>
            <Avatar user={users[0]} size={avatarSize} />
            <OutlinedAvatar user={users[1]} size={avatarSize} style={styles.clusterFront} />
        </View>
    );
}
