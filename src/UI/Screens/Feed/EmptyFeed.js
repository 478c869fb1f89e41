import { useNavigation } from '@react-navigation/native';
import { FireIcon } from '@solar-icons/react-native/bold/fire';
import { UsersGroupRoundedIcon } from '@solar-icons/react-native/bold/users-group-rounded';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { EmptyState } from 'UI/Components';
import { NoAccountState } from 'UI/Widgets';

const EMPTY_STATES = {
    latest: { icon: FireIcon, routeName: 'Composer' },
    following: { icon: UsersGroupRoundedIcon, routeName: 'FindDuo' }
};

export function EmptyFeed({ feed, needsAccount }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();

    if (needsAccount && feed === 'latest') {
        return <NoAccountState art='stats' title={t('feed.latest.emptyTitle')} message={t('feed.noAccountMessage')} />;
    }
    return (
        <EmptyState
            icon={EMPTY_STATES[feed].icon}
            title={t(`feed.${feed}.emptyTitle`)}
            message={t(`feed.${feed}.emptyMessage`)}
            actionLabel={t(`feed.${feed}.emptyAction`)}
            isActionDisabled={!isOnline}
            onAction={() => navigation.navigate(EMPTY_STATES[feed].routeName)}
        />
    );
}
