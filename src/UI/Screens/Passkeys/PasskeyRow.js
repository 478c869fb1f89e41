import { KeyIcon } from '@solar-icons/react-native/bold/key';
import { MenuDotsIcon } from '@solar-icons/react-native/bold/menu-dots';
import { PenIcon } from '@solar-icons/react-native/bold/pen';
import { TrashBinTrashIcon } from '@solar-icons/react-native/bold/trash-bin-trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { ActionSheet, IconButton, ListRow } from 'UI/Components';
import { formatDate, formatLongAge } from 'Utils/time';
import { RemovePasskeySheet, RenamePasskeySheet } from './PasskeySheets';

/** @param {{ passkey: import('Api/schema').components['schemas']['PasskeyRead'] }} props */
export function PasskeyRow({ passkey }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    const lastUse = passkey.last_used_at
        ? t('passkeys.lastUsed', { age: formatLongAge(passkey.last_used_at) })
        : t('passkeys.neverUsed');

    return (
        <>
            <ListRow
                icon={KeyIcon}
                iconColor='cyan'
                title={passkey.name}
                subtitle={`${t('passkeys.addedOn', { date: formatDate(passkey.created_at) })}\n${lastUse}`}
                trailing={
                    <IconButton
                        icon={MenuDotsIcon}
                        label={t('passkeys.options', { name: passkey.name })}
                        disabled={!isOnline}
                        onPress={() => setIsMenuOpen(true)}
                    />
                }
            />
            <ActionSheet
                isOpen={isMenuOpen}
                onClose={() => setIsMenuOpen(false)}
                title={passkey.name}
                actions={[
                    { icon: PenIcon, label: t('passkeys.rename'), onPress: () => setOpenSheet('rename') },
                    {
                        icon: TrashBinTrashIcon,
                        label: t('passkeys.remove'),
                        isDestructive: true,
                        onPress: () => setOpenSheet('remove')
                    }
                ]}
            />
            {openSheet === 'rename' ? <RenamePasskeySheet passkey={passkey} onClose={closeSheet} /> : null}
            {openSheet === 'remove' ? <RemovePasskeySheet passkey={passkey} onClose={closeSheet} /> : null}
        </>
    );
}
