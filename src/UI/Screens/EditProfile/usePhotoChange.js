import { useState } from 'react';

import { useRemoveAvatar, useUploadAvatar } from 'Queries/media';

/**
 * Holds a new or removed avatar photo until the user saves.
 *
 * @param {string | null} savedUrl The profile's `avatar_url`.
 */
export function usePhotoChange(savedUrl) {
    const upload = useUploadAvatar();
    const removal = useRemoveAvatar();
    // Undefined keeps the saved photo, null removes it, and a LocalFile replaces it.
    const [file, setFile] = useState();
    const url = file === undefined ? savedUrl : (file?.uri ?? null);
    const isChanged = url !== savedUrl;
    const mutation = file ? upload : removal;

    function selectFile(nextFile) {
        mutation.reset();
        setFile(nextFile);
    }

    function saveChange(onSuccess) {
        if (isChanged) {
            mutation.mutate(file, { onSuccess });
        } else {
            onSuccess();
        }
    }

    return { url, isChanged, selectFile, saveChange, isSaving: mutation.isPending, error: mutation.error };
}
