import { BoltIcon } from '@solar-icons/react-native/bold/bolt';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from 'UI/Components';
import { Card, Glow, Text } from 'UI/Primitives';
import { Avatar, Flag, PlayerTags, RankBadge } from 'UI/Widgets';
import { formatPlaystyle } from 'Utils/game';
import { formatLanguages } from 'Utils/languages';
import { isRecentlyActive } from 'Utils/presence';
import { formatTier, getRank } from 'Utils/ranks';
import { formatAge } from 'Utils/time';

import { styles } from './styles';

const TAGGED_AGENT_COUNT = 2;
const MIN_HANDLE_FONT_SCALE = 0.75;

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['ListedPlayerRead']} props.player
 * @param {(player: object) => void} props.onPress
 */
export const BoostedCard = memo(function BoostedCard({ player, onPress }) {
    const { t } = useTranslation();
    const isOnline = isRecentlyActive(player.last_active_at);
    const activity = isOnline ? t('playerRow.online') : formatAge(player.last_active_at);
    const details = `${player.region} · ${formatLanguages(player.languages)}`;
    const summary = [
        player.handle,
        t('findDuo.sections.boosted'),
        formatTier(player.rank_tier),
        details,
        ...player.main_agents,
        formatPlaystyle(player.playstyle),
        activity,
        player.bio
    ];

    return (
        <Card
            variant='accent'
            aria-label={summary.filter(Boolean).join(', ')}
            onPress={() => onPress(player)}
            style={styles.boostedCard}
        >
            <Glow size={170} color={getRank(player.rank_tier).color} opacity={0.24} x='86%' y={36} />
            <View style={styles.boostedHeader}>
                <Avatar user={player} size={52} isOnline={isOnline} />
                <View style={styles.boostedIdentity}>
                    <View style={styles.inlineRow}>
                        <Text
                            variant='subheading'
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            minimumFontScale={MIN_HANDLE_FONT_SCALE}
                            style={styles.shrinkable}
                        >
                            {player.handle}
                        </Text>
                        <Flag country={player.country} />
                    </View>
                    <Text variant='small' color='textSecondary' numberOfLines={1}>
                        {isOnline ? details : `${activity} · ${details}`}
                    </Text>
                </View>
                <RankBadge tier={player.rank_tier} size={42} />
            </View>
            {player.bio ? <Text numberOfLines={2}>{player.bio}</Text> : null}
            <View style={styles.inlineRow}>
                <PlayerTags
                    agents={player.main_agents.slice(0, TAGGED_AGENT_COUNT)}
                    playstyle={player.playstyle}
                    style={styles.boostedTags}
                />
                <Badge icon={BoltIcon} label={t('findDuo.sections.boosted')} style={styles.boostedBadge} />
            </View>
        </Card>
    );
});
