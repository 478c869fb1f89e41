import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useCreateReport } from 'Queries/moderation';
import { buildMaxLengthTest } from 'Utils/text';

export const MAX_NOTE_LENGTH = 500;

export function useReportForm({ targetType, targetId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const creation = useCreateReport();
    const [pendingExit, setPendingExit] = useState(null);
    const form = useFormik({
        initialValues: { reason: null, note: '' },
        validationSchema: object({
            reason: string().required(),
            note: string().test(
                buildMaxLengthTest(MAX_NOTE_LENGTH, t('report.noteTooLong', { limit: MAX_NOTE_LENGTH }))
            )
        }),
        onSubmit: (values) => creation.mutate({ target_type: targetType, target_id: targetId, ...values })
    });

    const hasUnsentNote = form.values.note.trim() !== '' && !creation.isSuccess;
    usePreventRemove(hasUnsentNote, ({ data }) => setPendingExit(data.action));

    return {
        form,
        creation,
        discardSheetProps: {
            isOpen: pendingExit !== null,
            onClose: () => setPendingExit(null),
            onConfirm: () => navigation.dispatch(pendingExit)
        }
    };
}
