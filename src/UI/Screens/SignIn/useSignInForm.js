import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useRequestSignInCode } from 'Queries/signIn';
import { getCodeRequestErrorMessage } from 'Utils/signInErrors';

// Yup's email rule refuses international addresses and accepts a domain without a dot. The server has the full rule.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const SIGN_IN_SCHEMA = object({
    email: string().trim().required('signIn.emailRequired').matches(EMAIL_PATTERN, 'signIn.emailInvalid')
});

export function useSignInForm() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const codeRequest = useRequestSignInCode();
    const form = useFormik({
        initialValues: { email: '' },
        validationSchema: SIGN_IN_SCHEMA,
        onSubmit: (values) => {
            const email = values.email.trim();
            codeRequest.mutate(email, { onSuccess: () => navigation.navigate('VerifyCode', { email }) });
        }
    });
    const validationError = form.touched.email && form.errors.email && t(form.errors.email);

    function setEmail(email) {
        if (codeRequest.isError) {
            codeRequest.reset();
        }
        form.setFieldValue('email', email);
    }

    function submit() {
        if (!codeRequest.isPending) {
            form.submitForm();
        }
    }

    return {
        email: form.values.email,
        setEmail,
        error: validationError || (codeRequest.error && getCodeRequestErrorMessage(codeRequest.error)),
        isPending: codeRequest.isPending,
        submit
    };
}
