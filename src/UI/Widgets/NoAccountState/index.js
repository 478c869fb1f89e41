import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from 'UI/Components';
import { PrivacyNote } from '../PrivacyNote';
import { CardFan } from './CardFan';

/**
 * Prompts the user to link a game account.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.message
 * @param {'store' | 'stats'} [props.art] Weapon skins, the default, or rank emblems.
 */
export function NoAccountState({ title, message, art = 'store' }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <EmptyState
            illustration={<CardFan art={art} />}
            title={title}
            message={message}
            actionLabel={t('gameAccounts.link')}
            onAction={() => navigation.navigate('LinkAccount')}
        >
            <PrivacyNote text={t('gameAccounts.passwordNote')} />
        </EmptyState>
    );
}
