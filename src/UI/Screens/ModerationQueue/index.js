import { ShieldCheckIcon } from '@solar-icons/react-native/bold/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useModerationCases } from 'Queries/moderation';
import { EmptyState, PagedList, Screen, ScreenHeader, SegmentedControl } from 'UI/Components';
import { OfflineBanner, QueryFallback } from 'UI/Widgets';
import { CaseCard } from './CaseCard';
import { styles } from './styles';
import { useDecisionSheet } from './useDecisionSheet';

const STATUSES = ['open', 'resolved'];

export function ModerationQueueScreen() {
    const { t } = useTranslation();
    const [status, setStatus] = useState('open');
    const { query, listProps } = useModerationCases(status);
    const { openDecisionSheet, decisionSheet } = useDecisionSheet();

    return (
        <Screen>
            <ScreenHeader title={t('moderationQueue.title')} />
            <OfflineBanner message={t('moderationQueue.offline')} />
            <SegmentedControl
                options={STATUSES.map((value) => ({ value, label: t(`moderationQueue.statuses.${value}`) }))}
                value={status}
                onChange={setStatus}
                style={styles.statuses}
            />
            <PagedList
                key={status}
                {...listProps}
                renderItem={({ item }) => (
                    <CaseCard moderationCase={item} onResolve={(resolution) => openDecisionSheet(item, resolution)} />
                )}
                empty={
                    <QueryFallback query={query}>
                        <EmptyState
                            icon={ShieldCheckIcon}
                            title={t(`moderationQueue.empty.${status}.title`)}
                            message={t(`moderationQueue.empty.${status}.message`)}
                        />
                    </QueryFallback>
                }
            />
            {decisionSheet}
        </Screen>
    );
}
