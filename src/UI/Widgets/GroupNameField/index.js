import { t } from 'i18next';
import { object, string } from 'yup';

import { MAX_GROUP_NAME_LENGTH } from 'Constants/chats';
import { TextField } from 'UI/Components';
import { buildMaxLengthTest } from 'Utils/text';

export const GROUP_NAME_SCHEMA = object({
    name: string()
        .trim()
        .required(() => t('chats.groupName.required'))
        .test(buildMaxLengthTest(MAX_GROUP_NAME_LENGTH, ({ max }) => t('chats.groupName.tooLong', { max })))
});

/**
 * The `name` field of a Formik form that validates with GROUP_NAME_SCHEMA. Other props go to TextField.
 *
 * @param {{ form: ReturnType<typeof import('formik').useFormik> }} props
 */
export function GroupNameField({ form, ...fieldProps }) {
    return (
        <TextField
            label={t('chats.groupName.label')}
            placeholder={t('chats.groupName.placeholder')}
            value={form.values.name}
            onChangeText={form.handleChange('name')}
            error={form.submitCount > 0 && form.errors.name}
            enterKeyHint='done'
            {...fieldProps}
        />
    );
}
