import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSaveProfile } from 'Queries/ownProfile';
import { getErrorMessage } from 'Utils/errors';
import { PROFILE_SCHEMA } from './profileSchema';
import { useHandleStatus } from './useHandleStatus';

const DEFAULT_VALUES = {
    handle: '',
    country: null,
    region: null,
    languages: ['en'],
    main_agents: [],
    playstyle: null,
    bio: '',
    avatar: 'visor',
    banner: 'skyline'
};

function buildInitialValues(profile) {
    return Object.fromEntries(Object.entries(DEFAULT_VALUES).map(([name, value]) => [name, profile?.[name] ?? value]));
}

/**
 * The state of the form that Create Profile and Edit Profile share. Its values are a ProfileWrite.
 *
 * @param {import('Api/schema').components['schemas']['UserProfile'] | null} profile Null for a new user.
 * @param {() => void} [onSaved]
 */
export function useProfileForm(profile, onSaved) {
    const { t } = useTranslation();
    const saveProfile = useSaveProfile();
    const formik = useFormik({
        initialValues: buildInitialValues(profile),
        validationSchema: PROFILE_SCHEMA,
        onSubmit: (values, { resetForm }) =>
            saveProfile.mutate(
                { ...values, bio: values.bio.trim() },
                {
                    onSuccess: () => {
                        resetForm({ values });
                        onSaved?.();
                    }
                }
            )
    });
    const { values, errors, touched } = formik;

    const checkedStatus = useHandleStatus(values.handle, profile?.handle);
    const isConflict = saveProfile.error?.code === 'handle_taken';
    const handleStatus = isConflict && saveProfile.variables.handle === values.handle ? 'taken' : checkedStatus;

    function getError(name) {
        if (name === 'handle' && handleStatus === 'taken') {
            return t('errors.handle_taken');
        }
        return touched[name] && errors[name];
    }

    // Shown beside the submit button, since an invalid field can be scrolled out of view.
    function getFormError() {
        if (formik.submitCount > 0 && Object.keys(values).some(getError)) {
            return t('profileForm.checkFields');
        }
        return saveProfile.isError && !isConflict && getErrorMessage(saveProfile.error);
    }

    function submit() {
        Keyboard.dismiss();
        formik.submitForm();
    }

    return {
        values,
        setValue: formik.setFieldValue,
        setTouched: formik.setFieldTouched,
        getError,
        handleStatus,
        formError: getFormError(),
        isDirty: formik.dirty,
        isSaving: saveProfile.isPending,
        submit
    };
}

/** @typedef {ReturnType<typeof useProfileForm>} ProfileForm */
