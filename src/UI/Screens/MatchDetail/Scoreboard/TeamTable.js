import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { colors, MAX_FONT_SCALE, resolveColor } from 'Assets/theme';
import { Badge } from 'UI/Components';
import { Card, Gradient, Text } from 'UI/Primitives';
import { AgentTile } from 'UI/Widgets';
import { formatAgent } from 'Utils/game';
import { describeKillLine, formatKillLine, formatParticipant } from 'Utils/matches';
import { formatNumber, formatPercent } from 'Utils/numbers';
import { styles } from './styles';

// Below this width, in points divided by the text scale, names need the agent tile's space.
const MIN_WIDTH_FOR_TILE = 350;
const OWN_ROW_GRADIENT = {
    angle: 90,
    stops: [
        { color: colors.lavender, opacity: 0.24 },
        { color: colors.cyan, opacity: 0.1 }
    ]
};

function Cell(textProps) {
    return (
        <Text
            variant='label'
            align='center'
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            {...textProps}
        />
    );
}

function PlayerLine({ row, hasAcs, hasTile }) {
    const { t } = useTranslation();
    const name = formatParticipant(row);
    const agent = formatAgent(row.agent_name);
    const acs = formatNumber(row.acs);
    const headshotPercent = formatPercent(row.headshot_percent, 0);
    const label = [
        row.placement && t('matches.placement', { count: row.placement, ordinal: true }),
        row.is_self && t('matchDetail.scoreboard.you'),
        name,
        name !== agent && agent,
        hasAcs && t('matchDetail.scoreboard.acsLabel', { acs }),
        describeKillLine(row),
        row.headshot_percent !== null && t('matchDetail.scoreboard.headshotsLabel', { headshotPercent })
    ];

    return (
        <View accessible aria-label={label.filter(Boolean).join(', ')} style={styles.playerLine}>
            {row.is_self ? <Gradient gradient={OWN_ROW_GRADIENT} /> : null}
            <View style={styles.columns}>
                {row.placement ? (
                    <Cell color='textMuted' style={styles.placement}>
                        {row.placement}
                    </Cell>
                ) : null}
                <View style={styles.player}>
                    {hasTile ? <AgentTile agent={row.agent_name} agentRole={row.agent_role} size={34} /> : null}
                    <View style={styles.names}>
                        <View style={styles.nameLine}>
                            <Text variant='label' numberOfLines={1} style={styles.name}>
                                {name}
                            </Text>
                            {row.is_self ? <Badge label={t('matchDetail.scoreboard.you')} /> : null}
                        </View>
                        {name === agent ? null : (
                            <Text variant='caption' color='textSecondary' numberOfLines={1}>
                                {agent}
                            </Text>
                        )}
                    </View>
                </View>
                {hasAcs ? (
                    <Cell variant='strong' color={row.is_self ? 'cyan' : 'textPrimary'} style={styles.acs}>
                        {acs}
                    </Cell>
                ) : null}
                <Cell style={styles.killLine}>{formatKillLine(row)}</Cell>
                <Cell color='textSecondary' align='right' style={styles.headshots}>
                    {headshotPercent}
                </Cell>
            </View>
        </View>
    );
}

/**
 * @param {object} props
 * @param {string} props.title
 * @param {import('Assets/theme/colors').ThemeColor} props.color
 * @param {import('Api/schema').components['schemas']['ScoreboardRow'][]} props.rows
 * @param {boolean} props.hasAcs False in respawn modes.
 */
export function TeamTable({ title, color, rows, hasAcs }) {
    const { t } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    const isWide = width / fontScale >= MIN_WIDTH_FOR_TILE;
    const headingProps = { variant: 'caption', color: 'textSecondary', 'aria-hidden': true };

    return (
        <Card padding={0}>
            <View style={[styles.columns, styles.header]}>
                {isWide ? <View style={[styles.marker, { backgroundColor: resolveColor(color) }]} /> : null}
                <Text role='heading' variant='label' color={color} style={styles.names}>
                    {title}
                </Text>
                {hasAcs ? (
                    <Cell {...headingProps} style={styles.acs}>
                        {t('stats.figures.acs')}
                    </Cell>
                ) : null}
                <Cell {...headingProps} style={styles.killLine}>
                    {t('matches.killLineLabel')}
                </Cell>
                <Cell {...headingProps} align='right' style={styles.headshots}>
                    {t('stats.figures.headshotPercent')}
                </Cell>
            </View>
            {rows.map((row, index) => (
                <PlayerLine key={index} row={row} hasAcs={hasAcs} hasTile={isWide} />
            ))}
        </Card>
    );
}
