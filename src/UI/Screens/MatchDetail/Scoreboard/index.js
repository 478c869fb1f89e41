import { useTranslation } from 'react-i18next';

import { TeamTable } from './TeamTable';

const appendScore = (title, score) => (score === null ? title : `${title} · ${score}`);

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['MatchDetailRead']} props.match
 */
export function Scoreboard({ match }) {
    const { t } = useTranslation();
    const { card, scoreboard, is_round_based: hasAcs } = match;

    if (card.result === 'placement') {
        return (
            <TeamTable title={t('matchDetail.scoreboard.everyone')} color='link' rows={scoreboard} hasAcs={hasAcs} />
        );
    }
    const opponents = scoreboard.filter((row) => !row.is_own_team);

    return (
        <>
            <TeamTable
                title={appendScore(t('matchDetail.scoreboard.ownTeam'), card.team_score)}
                color='success'
                rows={scoreboard.filter((row) => row.is_own_team)}
                hasAcs={hasAcs}
            />
            {opponents.length > 0 ? (
                <TeamTable
                    title={appendScore(t('matchDetail.scoreboard.opponents'), card.opponent_score)}
                    color='error'
                    rows={opponents}
                    hasAcs={hasAcs}
                />
            ) : null}
        </>
    );
}
