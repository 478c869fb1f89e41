import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Icon, Text } from 'UI/Primitives';
import { formatRoundScore } from 'Utils/matches';
import { END_TYPE_ICONS } from './endTypes';
import { styles } from './styles';

const COLUMN_COUNT = 12;
const HALVES = ['first', 'second', 'overtime'];

/** Splits `rounds` into lines of `COLUMN_COUNT` entries. The last line is padded with undefined. */
function splitIntoLines(rounds) {
    return Array.from({ length: Math.ceil(rounds.length / COLUMN_COUNT) }, (_line, lineIndex) =>
        Array.from({ length: COLUMN_COUNT }, (_column, columnIndex) => rounds[lineIndex * COLUMN_COUNT + columnIndex])
    );
}

// The grid has fixed cells. The list below it repeats the rounds at any text size.
function GridLabel(textProps) {
    return <Text variant='caption' color='textSecondary' allowFontScaling={false} {...textProps} />;
}

function RoundCell({ round, isOwnTeam }) {
    const isWinner = round.is_won === isOwnTeam;

    return (
        <View style={[styles.cell, isWinner && (isOwnTeam ? styles.wonCell : styles.lostCell)]}>
            {isWinner ? <Icon icon={END_TYPE_ICONS[round.end_type]} size={14} color='background' /> : null}
        </View>
    );
}

function RoundGrid({ rounds }) {
    const { t } = useTranslation();

    return (
        <View aria-hidden style={styles.grid}>
            <View style={styles.teamLabels}>
                <GridLabel style={styles.teamLabel}>{t('matchDetail.rounds.you')}</GridLabel>
                <GridLabel style={styles.teamLabel}>{t('matchDetail.rounds.them')}</GridLabel>
            </View>
            {rounds.map((round, index) => (
                <View key={index} style={styles.column}>
                    {round ? (
                        <>
                            <RoundCell round={round} isOwnTeam />
                            <RoundCell round={round} isOwnTeam={false} />
                            <GridLabel color='textMuted' align='center'>
                                {round.round_number}
                            </GridLabel>
                        </>
                    ) : null}
                </View>
            ))}
        </View>
    );
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['RoundRead'][]} props.rounds
 */
export function RoundTimeline({ rounds }) {
    const { t } = useTranslation();
    const halves = HALVES.map((half) => rounds.filter((round) => round.half === half)).filter(
        ({ length }) => length > 0
    );
    const endTypes = Object.keys(END_TYPE_ICONS).filter((type) => rounds.some((round) => round.end_type === type));

    return (
        <Card style={styles.timeline}>
            {halves.map((halfRounds) => (
                <View key={halfRounds[0].half} style={styles.half}>
                    <View accessible style={styles.halfTitle}>
                        <Text variant='label'>{t(`matchDetail.rounds.halves.${halfRounds[0].half}`)}</Text>
                        <Text variant='label'>{formatRoundScore(halfRounds)}</Text>
                    </View>
                    {splitIntoLines(halfRounds).map((line) => (
                        <RoundGrid key={line[0].round_number} rounds={line} />
                    ))}
                </View>
            ))}
            <Divider />
            <View aria-hidden style={styles.legend}>
                {endTypes.map((endType) => (
                    <View key={endType} style={styles.legendEntry}>
                        <Icon icon={END_TYPE_ICONS[endType]} size={14} color='textSecondary' />
                        <Text variant='caption' color='textSecondary'>
                            {t(`matchDetail.rounds.endTypes.${endType}`)}
                        </Text>
                    </View>
                ))}
            </View>
        </Card>
    );
}
