import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE } from 'Assets/theme';
import { Card, Text } from 'UI/Primitives';
import { getCountryName } from 'Utils/countries';
import { formatPlaystyle } from 'Utils/game';
import { isRecentlyActive } from 'Utils/presence';
import { formatTier } from 'Utils/ranks';
import { formatAge } from 'Utils/time';
import { PlayerTags } from '../AgentTag';
import { Avatar } from '../Avatar';
import { Flag } from '../Flag';
import { RankEmblem } from '../RankEmblem';
import { styles } from './styles';

// Three tags fit on one line when their labels total this many characters, in a window at least this wide.
const MAX_TAG_CHARACTER_COUNT = 16;
const MIN_WINDOW_WIDTH_FOR_THREE_TAGS = 385;
// In a narrower window, the activity would leave the handle only a few characters.
const MIN_WINDOW_WIDTH_FOR_ACTIVITY = 360;

/** Returns the one or two agents whose tags fit beside the playstyle's. */
function selectTaggedAgents(agents, playstyleLabel, windowWidth) {
    const firstTwo = agents.slice(0, 2);
    const characterCount = [...firstTwo, playstyleLabel].join('').length;
    const hasRoom = windowWidth >= MIN_WINDOW_WIDTH_FOR_THREE_TAGS && characterCount <= MAX_TAG_CHARACTER_COUNT;
    return hasRoom ? firstTwo : agents.slice(0, 1);
}

/**
 * An emblem above the tier's name.
 *
 * @param {object} props
 * @param {number | null} [props.tier]
 * @param {number} [props.size] Of the emblem. Defaults to 38.
 */
export function RankBadge({ tier, size = 38 }) {
    return (
        <View style={styles.rankBadge}>
            <RankEmblem tier={tier} size={size} />
            <Text variant='caption' color='textSecondary' maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                {formatTier(tier)}
            </Text>
        </View>
    );
}

/**
 * A player's card in a list, which a screen reader reads as one element that starts with the handle.
 *
 * @param {object} props
 * @param {Partial<import('Api/schema').components['schemas']['UserProfile']>} props.player A profile, or a summary, which
 *     has no tags or activity.
 * @param {(player: object) => void} [props.onPress] Makes the card a button.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export const PlayerRow = memo(function PlayerRow({ player, onPress, style }) {
    const { t } = useTranslation();
    const { handle, country, playstyle, main_agents: agents = [], last_active_at: lastActiveAt } = player;
    const { width: windowWidth } = useWindowDimensions();
    const playstyleLabel = playstyle && formatPlaystyle(playstyle);
    const isOnline = isRecentlyActive(lastActiveAt);
    const activity = isOnline ? t('playerRow.online') : lastActiveAt && formatAge(lastActiveAt);
    const summary = [
        handle,
        formatTier(player.rank_tier),
        country && getCountryName(country),
        ...agents,
        playstyleLabel,
        activity
    ];

    return (
        <Card
            accessible
            aria-label={summary.filter(Boolean).join(', ')}
            onPress={onPress && (() => onPress(player))}
            padding={9}
            style={[styles.card, style]}
        >
            <Avatar user={player} size={46} isOnline={isOnline} style={styles.avatar} />
            <View style={styles.details}>
                <View style={styles.nameRow}>
                    <Text variant='strong' numberOfLines={1} style={styles.handle}>
                        {handle}
                    </Text>
                    <Flag country={country} />
                    {activity && windowWidth >= MIN_WINDOW_WIDTH_FOR_ACTIVITY ? (
                        <Text
                            variant='caption'
                            color={isOnline ? 'success' : 'textMuted'}
                            style={styles.activity}
                            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                        >
                            {activity}
                        </Text>
                    ) : null}
                </View>
                <PlayerTags agents={selectTaggedAgents(agents, playstyleLabel, windowWidth)} playstyle={playstyle} />
            </View>
            <RankBadge tier={player.rank_tier} />
        </Card>
    );
});
