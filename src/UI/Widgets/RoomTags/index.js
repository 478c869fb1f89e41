import { HashtagIcon } from '@solar-icons/react-native/outline/hashtag';
import { SoundwaveIcon } from '@solar-icons/react-native/outline/soundwave';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HIGHEST_TIER, UNRANKED_TIER } from 'Constants/ranks';
import { Tag } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { getLanguageName } from 'Utils/languages';
import { formatRank, formatRankRange, getRank } from 'Utils/ranks';

import { RankEmblem } from '../RankEmblem';
import { styles } from './styles';

/** Props for an `IconTile`, by room type. */
export const ROOM_TYPE_ICONS = {
    voice: { icon: SoundwaveIcon, color: 'cyan' },
    text: { icon: HashtagIcon, color: 'pink' }
};

function RankLabel({ tier, label }) {
    return (
        <>
            <RankEmblem tier={tier} size={22} hasPips={false} />
            <Text variant='caption' color='textSecondary' numberOfLines={1} style={styles.label}>
                {label}
            </Text>
        </>
    );
}

/** @param {{ room: import('Utils/rooms').Room }} props */
export function RoomRankRange({ room: { min_tier: minTier, max_tier: maxTier } }) {
    const label = formatRankRange(minTier, maxTier);
    const isAnyRank = minTier === UNRANKED_TIER && maxTier === HIGHEST_TIER;

    return (
        <View accessible aria-label={label} style={styles.rankRange}>
            {isAnyRank || getRank(minTier) === getRank(maxTier) ? (
                <RankLabel tier={minTier} label={label} />
            ) : (
                <>
                    <RankLabel tier={minTier} label={`${formatRank(minTier)} –`} />
                    <RankLabel tier={maxTier} label={formatRank(maxTier)} />
                </>
            )}
        </View>
    );
}

/**
 * A room's topic, rank range, region and language.
 *
 * @param {object} props
 * @param {import('Utils/rooms').Room} props.room
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function RoomTags({ room, style }) {
    const { t } = useTranslation();

    return (
        <View style={[styles.tags, style]}>
            <Tag label={t(`rooms.topics.${room.topic}`)} />
            <Tag>
                <RoomRankRange room={room} />
            </Tag>
            <Tag label={room.region} />
            <Tag label={getLanguageName(room.language)} />
        </View>
    );
}
