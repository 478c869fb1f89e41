import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { useRenameGroup } from 'Queries/chats';
import { Button, FieldError, Sheet } from 'UI/Components';
import { GROUP_NAME_SCHEMA, GroupNameField } from 'UI/Widgets';
import { getErrorMessage } from 'Utils/errors';

/** @param {{ chat: import('Api/schema').components['schemas']['ChatRead'], onClose: () => void }} props */
export function RenameSheet({ chat, onClose }) {
    const { t } = useTranslation();
    const renameGroup = useRenameGroup(chat.id);
    const form = useFormik({
        initialValues: { name: chat.name },
        validationSchema: GROUP_NAME_SCHEMA,
        onSubmit: ({ name }) => renameGroup.mutate(name.trim(), { onSuccess: onClose })
    });
    const submitForm = () => form.handleSubmit();

    return (
        <Sheet
            isOpen
            onClose={onClose}
            title={t('chats.details.rename')}
            isDismissible={!renameGroup.isPending}
            footer={<Button label={t('chats.details.save')} isLoading={renameGroup.isPending} onPress={submitForm} />}
        >
            <GroupNameField form={form} onSubmitEditing={submitForm} />
            <FieldError message={renameGroup.error && getErrorMessage(renameGroup.error)} />
        </Sheet>
    );
}
