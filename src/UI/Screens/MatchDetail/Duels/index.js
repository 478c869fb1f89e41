import { TargetIcon } from '@solar-icons/react-native/bold/target';
import { useTranslation } from 'react-i18next';

import { EmptyState, SectionTitle } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { DuelRow } from './DuelRow';
import { DuelSummary } from './DuelSummary';

const LEGEND_SEPARATOR = ' / ';

/** `duels` is ordered from the best matchup to the worst. */
function getHighlight(duels, index) {
    const { kills, deaths } = duels[index];
    if (duels.length > 1 && index === 0 && kills > deaths) {
        return 'best';
    }
    return duels.length > 1 && index === duels.length - 1 && deaths > kills ? 'toughest' : null;
}

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['MatchDetailRead']} props.match
 */
export function Duels({ match: { duels } }) {
    const { t } = useTranslation();
    const kills = duels.reduce((sum, duel) => sum + duel.kills, 0);
    const deaths = duels.reduce((sum, duel) => sum + duel.deaths, 0);

    if (kills + deaths === 0) {
        return (
            <EmptyState
                icon={TargetIcon}
                title={t('matchDetail.duels.emptyTitle')}
                message={t('matchDetail.duels.emptyMessage')}
            />
        );
    }
    const legend = (
        <Text variant='caption' color='textMuted'>
            <Text variant='caption' color='success'>
                {t('matchDetail.duels.kills')}
            </Text>
            {LEGEND_SEPARATOR}
            <Text variant='caption' color='error'>
                {t('matchDetail.duels.deaths')}
            </Text>
        </Text>
    );

    return (
        <>
            <DuelSummary kills={kills} deaths={deaths} />
            <SectionTitle title={t('matchDetail.duels.listTitle')} trailing={legend} />
            {duels.map((duel, index) => (
                <DuelRow key={index} duel={duel} highlight={getHighlight(duels, index)} />
            ))}
        </>
    );
}
