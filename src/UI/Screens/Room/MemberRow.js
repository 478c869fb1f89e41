import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from 'Queries/currentUser';
import { ListRow, Tag } from 'UI/Components';
import { Avatar, RankEmblem } from 'UI/Widgets';
import { formatTier } from 'Utils/ranks';

import { styles } from './styles';

/** Returns the room's members with the owner first. */
export function sortMembers({ members, owner_id: ownerId }) {
    return [...members].sort((first, second) => (second.user.id === ownerId) - (first.user.id === ownerId));
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['RoomMemberRead']} props.member
 * @param {string} props.ownerId
 * @param {() => void} props.onPress
 */
export function MemberRow({ member: { user, is_muted_by_owner: isMuted }, ownerId, onPress }) {
    const { t } = useTranslation();
    const isSelf = useCurrentUser().id === user.id;

    return (
        <ListRow
            leading={<Avatar user={user} />}
            title={user.handle}
            subtitle={[formatTier(user.rank_tier), isSelf && t('room.members.you')].filter(Boolean).join(' · ')}
            trailing={
                <View style={styles.inlineRow}>
                    {user.id === ownerId ? <Tag label={t('room.members.host')} color='cyan' /> : null}
                    {isMuted ? <Tag label={t('room.members.muted')} color='error' /> : null}
                    <RankEmblem tier={user.rank_tier} size={30} />
                </View>
            }
            hasChevron={false}
            onPress={onPress}
        />
    );
}
