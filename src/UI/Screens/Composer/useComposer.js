import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { useCreatePost } from 'Queries/posts';
import { useToast } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';

import {
    buildPostBody,
    FIELDS_SCHEMA,
    getAttachmentConflict,
    hasContent,
    isPostOfBody,
    openDraft,
    restartUpload
} from './draft';

/**
 * Edits, stores and publishes the draft.
 *
 * @param {object} options
 * @param {import('./draft').Draft | null} options.storedDraft Read on mount only.
 * @param {(draft: import('./draft').Draft | null) => void} options.saveDraft
 * @param {object} [options.params] The route's params, read on mount only.
 */
export function useComposer({ storedDraft, saveDraft, params }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const user = useCurrentUser();
    const isOnline = useIsOnline();
    const { showToast } = useToast();
    const createPost = useCreatePost();
    const [isRestored] = useState(storedDraft !== null);
    const [{ attachments: initialAttachments, ...initialValues }] = useState(() =>
        openDraft(storedDraft, user.profile, params)
    );
    // Outside Formik, whose setters lose one of two uploads that finish before the next render.
    const [attachments, setAttachments] = useState(initialAttachments);
    const form = useFormik({
        initialValues,
        validationSchema: FIELDS_SCHEMA,
        validateOnMount: true,
        onSubmit: publish
    });
    const draft = useMemo(() => ({ ...form.values, attachments }), [form.values, attachments]);
    const isDeletedRef = useRef(false);

    useEffect(() => {
        if (!isDeletedRef.current) {
            saveDraft(hasContent(draft) ? draft : null);
        }
    }, [draft, saveDraft]);

    function deleteDraft() {
        isDeletedRef.current = true;
        saveDraft(null);
    }

    function restartUploads() {
        setAttachments((current) => current.map(restartUpload));
    }

    async function publish() {
        const body = buildPostBody(draft);
        form.setStatus(null);
        let post;
        try {
            post = await createPost.mutateAsync(body);
        } catch (error) {
            form.setStatus(getErrorMessage(error));
            if (error.code === 'media_unavailable') {
                restartUploads();
            }
            return;
        }
        if (!isPostOfBody(post, body)) {
            form.setFieldValue('clientId', generateUuid());
            form.setStatus(t('composer.alreadyPublished'));
            restartUploads();
            return;
        }
        deleteDraft();
        showToast({ message: t('composer.published'), tone: 'success' });
        if (navigation.isFocused()) {
            navigation.popTo('Home', { screen: 'Feed' });
        }
    }

    const areAttachmentsReady = attachments.every(({ media }) => media) && !getAttachmentConflict(attachments);
    return {
        form,
        draft,
        isRestored,
        setAttachments,
        deleteDraft,
        canPublish: isOnline && !user.is_banned && form.isValid && hasContent(draft) && areAttachmentsReady
    };
}
