import { RestartIcon } from '@solar-icons/react-native/bold/restart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, IconTile, SectionTitle } from 'UI/Components';
import { Card, Text } from 'UI/Primitives';
import { formatQueue } from 'Utils/game';
import { formatRoundScore } from 'Utils/matches';
import { END_TYPE_ICONS } from './endTypes';
import { RoundTimeline } from './RoundTimeline';
import { styles } from './styles';

function RoundRow({ round, score, isFirst }) {
    const { t } = useTranslation();
    const winner = t(round.is_won ? 'matchDetail.rounds.won' : 'matchDetail.rounds.lost');
    const details = [
        t(`matchDetail.rounds.endTypes.${round.end_type}`),
        round.side && t(`matchDetail.rounds.sides.${round.side}`)
    ]
        .filter(Boolean)
        .join(' · ');

    return (
        <View
            accessible
            aria-label={t('matchDetail.rounds.rowLabel', { number: round.round_number, winner, details, score })}
            style={[styles.round, !isFirst && styles.divided]}
        >
            <Text variant='label' color='textMuted' align='center' style={styles.roundNumber}>
                {round.round_number}
            </Text>
            <IconTile
                isTinted
                icon={END_TYPE_ICONS[round.end_type]}
                color={round.is_won ? 'success' : 'error'}
                size={34}
            />
            <View style={styles.roundTexts}>
                <Text variant='label'>{winner}</Text>
                <Text variant='caption' color='textSecondary'>
                    {details}
                </Text>
            </View>
            <Text variant='label'>{score}</Text>
        </View>
    );
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['MatchDetailRead']} props.match
 */
export function Rounds({ match }) {
    const { t } = useTranslation();
    const { card, rounds } = match;

    if (rounds.length === 0) {
        return (
            <EmptyState
                icon={RestartIcon}
                title={t('matchDetail.rounds.emptyTitle')}
                message={
                    match.is_round_based
                        ? undefined
                        : t('matchDetail.rounds.respawnMessage', { queue: formatQueue(card.queue) })
                }
            />
        );
    }
    const surrenderKey = card.result === 'win' ? 'surrenderedByOpponents' : 'surrenderedByOwnTeam';

    return (
        <>
            <RoundTimeline rounds={rounds} />
            {card.is_surrendered ? (
                <Text variant='small' color='textSecondary'>
                    {t(`matchDetail.rounds.${surrenderKey}`, { number: rounds.at(-1).round_number })}
                </Text>
            ) : null}
            <SectionTitle
                title={t('matchDetail.rounds.listTitle')}
                trailing={t('matchDetail.rounds.count', { count: rounds.length })}
            />
            <Card padding={0}>
                {rounds.map((round, index) => (
                    <RoundRow
                        key={round.round_number}
                        round={round}
                        score={formatRoundScore(rounds.slice(0, index + 1))}
                        isFirst={index === 0}
                    />
                ))}
            </Card>
        </>
    );
}
