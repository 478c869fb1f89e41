import { UsersGroupRoundedIcon } from '@solar-icons/react-native/bold/users-group-rounded';
import { View } from 'react-native';

import { Icon } from 'UI/Primitives';
import { isRecentlyActive } from 'Utils/presence';

import { Avatar, getAvatarRadius } from '../Avatar';
import { styles } from './styles';

const MEMBER_SIZE_RATIO = 0.67;

/**
 * The other player of a direct chat, or two members of a group.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['ChatRead']} props.chat
 * @param {number} props.size Points.
 */
export function ChatAvatar({ chat, size }) {
    const [firstMember, secondMember] = chat.other_members;
    const dimensions = { width: size, height: size };
    const memberSize = Math.round(size * MEMBER_SIZE_RATIO);

    if (chat.kind === 'direct') {
        const isOnline = !chat.is_blocked && isRecentlyActive(firstMember.last_active_at);
        return <Avatar user={firstMember} size={size} isOnline={isOnline} />;
    }
    if (!secondMember) {
        return (
            <View aria-hidden style={[styles.iconTile, dimensions, { borderRadius: getAvatarRadius(size) }]}>
                <Icon icon={UsersGroupRoundedIcon} size={size / 2} color='link' />
            </View>
        );
    }
    return (
        <View style={dimensions}>
            <Avatar user={firstMember} size={memberSize} />
            <View style={[styles.frontMember, { borderRadius: getAvatarRadius(memberSize) + 2 }]}>
                <Avatar user={secondMember} size={memberSize} />
            </View>
        </View>
    );
}
