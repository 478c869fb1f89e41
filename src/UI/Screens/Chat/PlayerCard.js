import { useNavigation } from '@react-navigation/native';
import { AltArrowRightIcon } from '@solar-icons/react-native/outline/alt-arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from 'UI/Primitives';
import { Flag, PlayerTags, RankEmblem } from 'UI/Widgets';
import { formatTier } from 'Utils/ranks';

import { styles } from './styles';

const MAX_AGENT_TAG_COUNT = 2;

/** @param {{ player: import('Api/schema').components['schemas']['UserProfile'] }} props The chat's other member. */
export function PlayerCard({ player }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const rank = formatTier(player.rank_tier);

    return (
        <Card
            aria-label={t('chats.playerCardLabel', { handle: player.handle, rank })}
            onPress={() => navigation.navigate('PlayerProfile', { userId: player.id })}
            style={styles.card}
        >
            <RankEmblem tier={player.rank_tier} size={52} />
            <View style={styles.details}>
                <View style={styles.rankRow}>
                    <Text variant='button'>{rank}</Text>
                    <Flag country={player.country} />
                    <Text variant='small' weight='semiBold' color='textSecondary'>
                        {player.country}
                    </Text>
                </View>
                <PlayerTags agents={player.main_agents.slice(0, MAX_AGENT_TAG_COUNT)} playstyle={player.playstyle} />
            </View>
            <Icon icon={AltArrowRightIcon} size={20} color='textMuted' />
        </Card>
    );
}
