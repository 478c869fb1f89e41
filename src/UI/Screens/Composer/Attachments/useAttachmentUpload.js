import { useEffect, useState } from 'react';

import { useIsOnline } from 'Queries/connectivity';
import { useUploadMedia } from 'Queries/media';

// These refuse the file itself, so sending it again cannot succeed.
const FILE_REFUSAL_STATUSES = [413, 422];

function isRetryable(error) {
    return error.status !== undefined && !FILE_REFUSAL_STATUSES.includes(error.status);
}

/**
 * Uploads a pending attachment while online, and cancels the upload on unmount. Returns the progress from 0 to 1.
 *
 * @param {import('../draft').Attachment} attachment
 * @param {(id: string, changes: Partial<import('../draft').Attachment>) => void} onUpdate Must keep its identity.
 */
export function useAttachmentUpload({ id, file, media, error }, onUpdate) {
    const uploadMedia = useUploadMedia();
    const shouldUpload = useIsOnline() && !media && !error;
    const [progress, setProgress] = useState(0);

    useEffect(() => {
        if (!shouldUpload) {
            return undefined;
        }
        const controller = new AbortController();
        uploadMedia(file, { signal: controller.signal, onProgress: setProgress }).then(
            (uploadedMedia) => onUpdate(id, { media: uploadedMedia, uploadedAt: Date.now() }),
            (failure) => {
                if (!controller.signal.aborted) {
                    onUpdate(id, { error: { code: failure.code, isRetryable: isRetryable(failure) } });
                }
            }
        );
        return () => controller.abort();
    }, [file, id, onUpdate, shouldUpload, uploadMedia]);

    return shouldUpload ? progress : 0;
}
