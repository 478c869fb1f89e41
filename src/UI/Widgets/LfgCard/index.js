import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Glow, Text } from 'UI/Primitives';
import { getCountryName } from 'Utils/countries';
import { formatQueue } from 'Utils/game';
import { formatTier, getRank } from 'Utils/ranks';
import { PlayerTags } from '../AgentTag';
import { Flag } from '../Flag';
import { RankEmblem } from '../RankEmblem';
import { styles } from './styles';

/**
 * A looking-for-group card. The composer's preview and the published post both draw it.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['LfgCardRead']} props.lfg
 */
export function LfgCard({ lfg }) {
    const { t } = useTranslation();
    const headline = t(`lfgCard.lookingFor.${lfg.looking_for}`, { mode: formatQueue(lfg.mode) });
    const tier = formatTier(lfg.rank_tier);

    return (
        <Card
            accessible
            testID='lfg-card'
            variant='accent'
            padding={10}
            aria-label={[headline, tier, getCountryName(lfg.country), ...lfg.agents].join(', ')}
            style={styles.card}
        >
            <Glow size={150} color={getRank(lfg.rank_tier).color} opacity={0.26} x={44} />
            <RankEmblem tier={lfg.rank_tier} size={64} />
            <View style={styles.details}>
                <Text variant='overline' color='cyan'>
                    {headline}
                </Text>
                <View style={styles.identity}>
                    <Text variant='heading'>{tier}</Text>
                    <View style={styles.country}>
                        <Flag country={lfg.country} />
                        <Text variant='label' color='textSecondary'>
                            {lfg.country}
                        </Text>
                    </View>
                </View>
                <PlayerTags agents={lfg.agents} />
            </View>
        </Card>
    );
}
