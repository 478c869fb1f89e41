import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from 'Queries/accountDeletion';
import { ConfirmSheet, TextField, useToast } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';

/** @param {{ onClose: () => void }} props */
export function DeletionSheet({ onClose }) {
    const { t } = useTranslation();
    const { showToast } = useToast();
    const [typedWord, setTypedWord] = useState('');
    const { mutate, isPending, error } = useDeleteAccount({
        onDeleted: () => showToast({ message: t('deleteAccount.deleted') }),
        onUnconfirmed: () => showToast({ message: t('deleteAccount.unconfirmed'), tone: 'error' })
    });
    const word = t('deleteAccount.confirmWord');

    return (
        <ConfirmSheet
            isOpen
            onClose={onClose}
            title={t('deleteAccount.confirmTitle')}
            message={t('deleteAccount.confirmMessage')}
            confirmLabel={t('deleteAccount.confirm')}
            cancelLabel={t('deleteAccount.cancel')}
            isDestructive
            isConfirmDisabled={typedWord.trim().toUpperCase() !== word}
            isPending={isPending}
            error={error && getErrorMessage(error)}
            onConfirm={mutate}
        >
            <TextField
                label={t('deleteAccount.confirmLabel', { word })}
                value={typedWord}
                onChangeText={setTypedWord}
                autoCapitalize='characters'
                autoCorrect={false}
                enterKeyHint='done'
            />
        </ConfirmSheet>
    );
}
