import { useTranslation } from 'react-i18next';

import { SectionTitle } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { formatQueue } from 'Utils/game';

const SEPARATOR = ' · ';

/**
 * The title of the match list, with the wins and losses of the matches in it.
 *
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['StatsRead']} props.stats
 * @param {string} [props.queue]
 */
export function MatchListTitle({ stats, queue }) {
    const { t } = useTranslation();
    const listedQueues = stats.queues.filter((row) => !queue || row.queue === queue);
    const wins = listedQueues.reduce((sum, row) => sum + row.wins, 0);
    const losses = listedQueues.reduce((sum, row) => sum + row.losses, 0);
    const record = (
        <Text variant='caption' color='textMuted'>
            <Text variant='caption' weight='semiBold' color='success'>
                {t('stats.won', { count: wins })}
            </Text>
            {SEPARATOR}
            <Text variant='caption' weight='semiBold' color='error'>
                {t('stats.lost', { count: losses })}
            </Text>
        </Text>
    );

    return (
        <SectionTitle
            title={queue ? formatQueue(queue) : t('stats.matches')}
            trailing={wins + losses > 0 ? record : null}
        />
    );
}
