import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from 'UI/Primitives';
import { formatAgent } from 'Utils/game';
import { describeMatch, formatKillLine } from 'Utils/matches';
import { formatNumber, formatPercent } from 'Utils/numbers';
import { AgentTile } from '../AgentTile';
import { FigureColumn } from '../FigureColumn';
import { MatchBanner } from '../MatchBanner';
import { styles } from './styles';

/**
 * A player's own line in a match, as the composer previews it and a post shows it.
 *
 * @param {object} props
 * @param {import('Utils/matches').MatchCard} props.match
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function MatchCard({ match, style }) {
    const { t } = useTranslation();

    return (
        <View accessible aria-label={describeMatch(match)} style={[styles.card, style]}>
            <MatchBanner isCompact match={match} style={styles.banner} />
            <View style={styles.line}>
                <View style={styles.agent}>
                    <AgentTile agent={match.agent_name} agentRole={match.agent_role} size={32} />
                    <Text variant='label' numberOfLines={1} style={styles.agentName}>
                        {formatAgent(match.agent_name)}
                    </Text>
                </View>
                <FigureColumn value={formatKillLine(match)} label={t('matches.killLineLabel')} />
                {match.acs === null ? null : (
                    <FigureColumn value={formatNumber(match.acs)} label={t('stats.figures.acs')} color='cyan' />
                )}
                {match.headshot_percent === null ? null : (
                    <FigureColumn
                        value={formatPercent(match.headshot_percent, 0)}
                        label={t('stats.figures.headshotPercent')}
                    />
                )}
            </View>
        </View>
    );
}
