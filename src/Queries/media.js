import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from 'Api/ApiContext';
import { sendFile } from 'Api/sendFile';
import { MAX_FILE_BYTES, MAX_VIDEO_SECONDS } from 'Constants/media';
import { ServiceError, useServices } from 'Services';

import { CURRENT_USER_KEY } from './currentUser';

/** Refuses at once what the server would refuse after the whole upload. */
function requireFileLimits({ kind, sizeBytes, durationSeconds }) {
    if (durationSeconds > MAX_VIDEO_SECONDS) {
        throw new ServiceError('video_too_long', `durationSeconds=${durationSeconds} exceeds ${MAX_VIDEO_SECONDS}`);
    }
    if (sizeBytes > MAX_FILE_BYTES[kind]) {
        throw new ServiceError(`${kind}_too_large`, `sizeBytes=${sizeBytes} exceeds ${MAX_FILE_BYTES[kind]}`);
    }
}

function useSendLocalFile() {
    const api = useApi();
    const { mediaPicker } = useServices();
    return useCallback(
        async (file, options) => {
            requireFileLimits(file);
            return sendFile(api, { ...options, formPart: await mediaPicker.createFormPart(file) });
        },
        [api, mediaPicker]
    );
}

/**
 * @returns {(
 *     file: import('Services/interfaces').LocalFile,
 *     options: { onProgress?: (fraction: number) => void, signal?: AbortSignal }
 * ) => Promise<import('Api/schema').components['schemas']['MediaRead']>} A stable function.
 */
export function useUploadMedia() {
    const sendLocalFile = useSendLocalFile();
    return useCallback(
        (file, options) => sendLocalFile(file, { method: 'POST', path: `/media?kind=${file.kind}`, ...options }),
        [sendLocalFile]
    );
}

function useAvatarMutation(mutationFn) {
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn,
        onSuccess: (user) => {
            queryClient.setQueryData(CURRENT_USER_KEY, user);
            // Cached posts, profiles and chats hold the previous URL, which is no longer served.
            queryClient.invalidateQueries();
        }
    });
}

/** The mutation takes a LocalFile, which the server crops to a square. */
export function useUploadAvatar() {
    const sendLocalFile = useSendLocalFile();
    return useAvatarMutation((file) => sendLocalFile(file, { method: 'PUT', path: '/me/avatar' }));
}

export function useRemoveAvatar() {
    const api = useApi();
    return useAvatarMutation(() => api.delete('/me/avatar'));
}
