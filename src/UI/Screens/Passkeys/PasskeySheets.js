import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useDeletePasskey, useRenamePasskey } from 'Queries/passkeys';
import { Button, ConfirmSheet, Sheet, TextField } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';
import { buildMaxLengthTest } from 'Utils/text';

/** @typedef {{ passkey: import('Api/schema').components['schemas']['PasskeyRead'], onClose: () => void }} SheetProps */

const MAX_NAME_LENGTH = 40;
const NAME_SCHEMA = object({
    name: string()
        .trim()
        .required('passkeys.nameRequired')
        .test(buildMaxLengthTest(MAX_NAME_LENGTH, 'passkeys.nameTooLong'))
});

/** @param {SheetProps} props */
export function RenamePasskeySheet({ passkey, onClose }) {
    const { t } = useTranslation();
    const { mutate, isPending, error } = useRenamePasskey(passkey.id);
    const { values, errors, handleChange, submitForm } = useFormik({
        initialValues: { name: passkey.name },
        validationSchema: NAME_SCHEMA,
        onSubmit: ({ name }) => mutate(name.trim(), { onSuccess: onClose })
    });

    return (
        <Sheet
            isOpen
            onClose={onClose}
            title={t('passkeys.renameTitle')}
            isDismissible={!isPending}
            footer={<Button label={t('passkeys.save')} isLoading={isPending} onPress={submitForm} />}
        >
            <TextField
                label={t('passkeys.name')}
                value={values.name}
                onChangeText={handleChange('name')}
                onSubmitEditing={submitForm}
                characterLimit={MAX_NAME_LENGTH}
                enterKeyHint='done'
                error={errors.name ? t(errors.name) : error && getErrorMessage(error)}
            />
        </Sheet>
    );
}

/** @param {SheetProps} props */
export function RemovePasskeySheet({ passkey, onClose }) {
    const { t } = useTranslation();
    const { mutate, isPending, error } = useDeletePasskey(passkey.id);

    return (
        <ConfirmSheet
            isOpen
            onClose={onClose}
            title={t('passkeys.removeTitle')}
            message={t('passkeys.removeMessage', { name: passkey.name })}
            confirmLabel={t('passkeys.removeConfirm')}
            isDestructive
            isPending={isPending}
            error={error && getErrorMessage(error)}
            onConfirm={() => mutate(undefined, { onSuccess: onClose })}
        />
    );
}
