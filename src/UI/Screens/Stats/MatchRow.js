import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, radii, resolveColor, spacing, withOpacity } from 'Assets/theme';
import { Card, Text } from 'UI/Primitives';
import { AgentGlyph, MapImage, RelativeTime } from 'UI/Widgets';
import { formatAgent, formatQueue } from 'Utils/game';
import { describeMatch, formatKillLine, formatMap, formatMatchScore, getResultColor } from 'Utils/matches';
import { formatAge } from 'Utils/time';
import { styles } from './styles';

// Below this width, in points divided by the text scale, the text needs the picture's space.
const MIN_WIDTH_FOR_IMAGE = 350;

function ResultBadge({ match }) {
    const { t } = useTranslation();
    const color = getResultColor(match);
    const textProps = { color, maxFontSizeMultiplier: MAX_FONT_SCALE.compact };

    return (
        <View style={[styles.badge, { backgroundColor: withOpacity(resolveColor(color), 0.14) }]}>
            {match.result === 'incomplete' ? null : (
                <Text variant='strong' weight='bold' {...textProps}>
                    {formatMatchScore(match)}
                </Text>
            )}
            <Text variant='overline' {...textProps}>
                {t(`matches.results.${match.result}`)}
            </Text>
        </View>
    );
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['MatchRead']} props.match
 * @param {() => void} props.onPress
 */
export function MatchRow({ match, onPress }) {
    const { t } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    const queue = formatQueue(match.queue);

    return (
        <Card
            aria-label={`${describeMatch(match)}, ${formatAge(match.started_at)}`}
            onPress={onPress}
            padding={spacing.md}
            radius={radii.row}
            style={styles.match}
        >
            {width / fontScale >= MIN_WIDTH_FOR_IMAGE ? (
                <MapImage name={match.map_name} imageUrl={match.map_image_url} style={styles.mapImage} />
            ) : null}
            <View style={styles.matchTexts}>
                <View style={styles.spacedRow}>
                    <Text variant='strong' numberOfLines={1} style={styles.flexibleText}>
                        {formatMap(match.map_name)}
                    </Text>
                    {match.kills === null ? null : <Text variant='strong'>{formatKillLine(match)}</Text>}
                </View>
                <View style={styles.matchDetails}>
                    <View style={styles.inlineRow}>
                        <AgentGlyph agent={match.agent_name} agentRole={match.agent_role} />
                        <RelativeTime
                            date={match.started_at}
                            formatLabel={(age) => `${formatAgent(match.agent_name)} · ${age}`}
                            color='textSecondary'
                            style={styles.flexibleText}
                        />
                    </View>
                    <Text variant='caption' color='textMuted'>
                        {match.is_surrendered ? `${queue} · ${t('matches.surrendered')}` : queue}
                    </Text>
                </View>
            </View>
            <ResultBadge match={match} />
        </Card>
    );
}
