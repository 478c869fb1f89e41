import { Logout2Icon } from '@solar-icons/react-native/bold/logout-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from 'Queries/currentUser';
import { useSignOut } from 'Queries/session';
import { ConfirmSheet, ListRow } from 'UI/Components';

export function SignOutRow() {
    const { t } = useTranslation();
    const { email } = useCurrentUser();
    const signOut = useSignOut();
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <ListRow
                icon={Logout2Icon}
                title={t('app.signOut')}
                hasChevron={false}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmSheet
                isOpen={isConfirming}
                onClose={() => setIsConfirming(false)}
                title={t('settings.signOutTitle')}
                message={t('settings.signOutMessage', { email })}
                confirmLabel={t('app.signOut')}
                isDestructive
                isPending={signOut.isPending}
                onConfirm={signOut.mutate}
            />
        </>
    );
}
