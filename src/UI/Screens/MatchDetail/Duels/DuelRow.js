import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from 'UI/Primitives';
import { AgentTile } from 'UI/Widgets';
import { formatAgent } from 'Utils/game';
import { describeKillLine, formatParticipant } from 'Utils/matches';
import { styles } from './styles';

// With more duels, one segment each would be too thin to see.
const MAX_SEGMENT_COUNT = 14;
const HIGHLIGHT_COLORS = { best: 'success', toughest: 'error' };

/** Filled segments are kills and outlined ones are deaths, so color is not the only signal. */
function DuelBar({ kills, deaths }) {
    const isSegmented = kills + deaths <= MAX_SEGMENT_COUNT;

    function renderSegments(count, style) {
        const weights = isSegmented ? Array(count).fill(1) : [count].filter(Boolean);
        return weights.map((flex, index) => <View key={index} style={[styles.segment, style, { flex }]} />);
    }

    return (
        <View style={styles.bar}>
            {renderSegments(kills, styles.killSegment)}
            {renderSegments(deaths, styles.deathSegment)}
            {kills + deaths === 0 ? <View style={[styles.segment, styles.emptySegment]} /> : null}
        </View>
    );
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['DuelRead']} props.duel
 * @param {'best' | 'toughest' | null} props.highlight
 */
export function DuelRow({ duel, highlight }) {
    const { t } = useTranslation();
    const { kills, deaths } = duel;
    const name = formatParticipant(duel);
    const agent = formatAgent(duel.agent_name);

    return (
        <Card
            accessible
            aria-label={t('matchDetail.duels.rowLabel', { name, agent, killLine: describeKillLine(duel) })}
            style={styles.row}
        >
            <AgentTile agent={duel.agent_name} agentRole={duel.agent_role} size={46} />
            <View style={styles.texts}>
                <View style={styles.line}>
                    <Text variant='strong' numberOfLines={1} style={styles.name}>
                        {name}
                    </Text>
                    <Text variant='caption' color='textSecondary' numberOfLines={1} style={styles.agent}>
                        {name === agent ? '' : agent}
                    </Text>
                    {highlight ? (
                        <Text variant='overline' color={HIGHLIGHT_COLORS[highlight]}>
                            {t(`matchDetail.duels.${highlight}`)}
                        </Text>
                    ) : null}
                </View>
                <View style={styles.line}>
                    <Text variant='subheading' color='success' style={styles.count}>
                        {kills}
                    </Text>
                    <DuelBar kills={kills} deaths={deaths} />
                    <Text variant='subheading' color='error' align='right' style={styles.count}>
                        {deaths}
                    </Text>
                </View>
            </View>
        </Card>
    );
}
