import { useNavigation } from '@react-navigation/native';
import { MagnifierIcon } from '@solar-icons/react-native/bold/magnifier';
import { UsersGroupRoundedIcon } from '@solar-icons/react-native/bold/users-group-rounded';
import { useTranslation } from 'react-i18next';

import { EmptyState } from 'UI/Components';

/**
 * @param {object} props
 * @param {string} props.handle The searched text, or an empty string.
 * @param {boolean} props.hasFilters
 * @param {() => void} props.onClearFilters
 */
export function NoPlayersState({ handle, hasFilters, onClearFilters }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    if (handle) {
        return (
            <EmptyState
                isCompact
                icon={MagnifierIcon}
                title={t('findDuo.search.emptyTitle')}
                message={t('findDuo.search.emptyMessage', { handle })}
            />
        );
    }
    const section = hasFilters ? 'findDuo.noMatches' : 'findDuo.noPlayers';
    return (
        <EmptyState
            icon={UsersGroupRoundedIcon}
            title={t(`${section}.title`)}
            message={t(`${section}.message`)}
            actionLabel={t(`${section}.action`)}
            onAction={hasFilters ? onClearFilters : () => navigation.navigate('Composer')}
        />
    );
}
