import { FlagIcon } from '@solar-icons/react-native/bold/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenScrollView, SegmentedControl } from 'UI/Components';
import { Duels } from './Duels';
import { Rounds } from './Rounds';
import { Scoreboard } from './Scoreboard';
import { styles } from './styles';

const TAB_COMPONENTS = { scoreboard: Scoreboard, rounds: Rounds, duels: Duels };

/**
 * @param {object} props
 * @param {import('Api/schema').components['schemas']['MatchDetailRead']} props.match
 */
export function MatchTabs({ match }) {
    const { t } = useTranslation();
    const [tab, setTab] = useState('scoreboard');
    const TabContent = TAB_COMPONENTS[tab];

    if (match.scoreboard.length === 0) {
        return (
            <ScreenScrollView>
                <EmptyState
                    icon={FlagIcon}
                    title={t('matchDetail.incomplete.title')}
                    message={t('matchDetail.incomplete.message')}
                />
            </ScreenScrollView>
        );
    }
    return (
        <>
            <SegmentedControl
                label={t('matchDetail.tabsLabel')}
                options={Object.keys(TAB_COMPONENTS).map((value) => ({ value, label: t(`matchDetail.tabs.${value}`) }))}
                value={tab}
                onChange={setTab}
                style={styles.tabs}
            />
            <ScreenScrollView key={tab}>
                <TabContent match={match} />
            </ScreenScrollView>
        </>
    );
}
