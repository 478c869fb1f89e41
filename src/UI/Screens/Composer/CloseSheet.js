import { DisketteIcon } from '@solar-icons/react-native/bold/diskette';
import { TrashBinTrashIcon } from '@solar-icons/react-native/bold/trash-bin-trash';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from 'UI/Components';

export function CloseSheet({ isOpen, onClose, onKeep, onDiscard }) {
    const { t } = useTranslation();
    const actions = [
        {
            label: t('composer.close.keep'),
            subtitle: t('composer.close.keepHint'),
            icon: DisketteIcon,
            onPress: onKeep
        },
        { label: t('composer.close.discard'), icon: TrashBinTrashIcon, isDestructive: true, onPress: onDiscard }
    ];

    return <ActionSheet isOpen={isOpen} onClose={onClose} title={t('composer.close.title')} actions={actions} />;
}
