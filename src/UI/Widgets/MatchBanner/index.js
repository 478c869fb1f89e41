import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from 'Assets/theme';
import { Gradient, Text } from 'UI/Primitives';
import { formatQueue } from 'Utils/game';
import { formatMap, formatMatchScore, getResultColor } from 'Utils/matches';
import { formatDayAndTime } from 'Utils/time';
import { MapImage } from '../MapImage';
import { styles } from './styles';

const SCORE_SEPARATOR = ' : ';

function createScrim(color) {
    const stops = [
        { color, opacity: 0, offset: 0.36 },
        { color, opacity: 0.78, offset: 0.68 },
        { color, opacity: 1, offset: 1 }
    ];
    return { angle: 180, stops };
}

const SCREEN_SCRIM = createScrim(colors.background);
// Blends the scrim's lower edge into the screen's glow.
const SCREEN_BLEND = { angle: 180, stops: [{ color: colors.background }, { color: colors.background, opacity: 0 }] };
const CARD_SCRIM = createScrim(colors.sheetBackground);

function Score({ match, variant }) {
    const color = getResultColor(match);

    if (match.result === 'incomplete') {
        return null;
    }
    if (match.result === 'placement') {
        return (
            <Text variant={variant} color={color}>
                {formatMatchScore(match)}
            </Text>
        );
    }
    return (
        <Text variant={variant} color={color} aria-label={formatMatchScore(match)}>
            {match.team_score}
            <Text variant={variant} color='textMuted'>
                {SCORE_SEPARATOR}
            </Text>
            <Text variant={variant}>{match.opponent_score}</Text>
        </Text>
    );
}

/**
 * The map, mode, date and result of a match over the map's picture.
 *
 * @param {object} props
 * @param {import('Utils/matches').MatchCard} props.match
 * @param {boolean} [props.isCompact] The size for a card.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style] Sets the space above the text.
 */
export function MatchBanner({ match, isCompact = false, style }) {
    const { t } = useTranslation();
    const headline = t(`matches.headlines.${match.result}`);
    const isLongScore = Math.max(match.team_score, match.opponent_score) >= 100;
    const screenScoreVariant = isLongScore ? 'display' : 'hero';

    return (
        <View style={style}>
            <MapImage name={match.map_name} imageUrl={match.map_image_url} style={styles.image} />
            <Gradient gradient={isCompact ? CARD_SCRIM : SCREEN_SCRIM} />
            {isCompact ? null : <Gradient gradient={SCREEN_BLEND} style={styles.blend} />}
            <View style={[styles.content, isCompact && styles.compactContent]}>
                <View style={styles.titles}>
                    <Text
                        role='heading'
                        variant={isCompact ? 'heading' : 'display'}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {formatMap(match.map_name)}
                    </Text>
                    <Text variant='small' weight='medium'>
                        {`${formatQueue(match.queue)} · ${formatDayAndTime(match.started_at)}`}
                    </Text>
                </View>
                <View style={styles.result}>
                    <Text variant={isCompact ? 'overline' : 'section'} color={getResultColor(match)}>
                        {headline}
                    </Text>
                    <Score match={match} variant={isCompact ? 'title' : screenScoreVariant} />
                    {match.is_surrendered ? (
                        <Text variant='caption' color='textSecondary'>
                            {t('matches.surrendered')}
                        </Text>
                    ) : null}
                </View>
            </View>
        </View>
    );
}
