import { useNavigation } from '@react-navigation/native';
import { AddIcon } from '@solar-icons/react-native/outline/add';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from 'Queries/currentUser';
import { Button, ConfirmSheet, useToast } from 'UI/Components';

/**
 * @param {object} props
 * @param {boolean} props.isAtLimit The plan allows no further account, so a press starts no link.
 */
export function LinkAnotherButton({ isAtLimit }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { showToast } = useToast();
    const isPro = useCurrentUser().is_pro;
    const [isUpsellOpen, setIsUpsellOpen] = useState(false);

    function handlePress() {
        if (!isAtLimit) {
            navigation.navigate('LinkAccount');
        } else if (isPro) {
            showToast({ message: t('errors.link_limit_reached'), tone: 'warning' });
        } else {
            setIsUpsellOpen(true);
        }
    }

    return (
        <>
            <Button variant='outline' icon={AddIcon} label={t('gameAccounts.linkAnother')} onPress={handlePress} />
            <ConfirmSheet
                isOpen={isUpsellOpen}
                onClose={() => setIsUpsellOpen(false)}
                title={t('gameAccounts.upsell.title')}
                message={t('gameAccounts.upsell.message')}
                confirmLabel={t('gameAccounts.upsell.action')}
                cancelLabel={t('gameAccounts.upsell.dismiss')}
                onConfirm={() => navigation.navigate('Pro', { reason: 'accounts' })}
            />
        </>
    );
}
