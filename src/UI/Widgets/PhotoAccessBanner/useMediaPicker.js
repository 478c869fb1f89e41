import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from 'Services';

import { useErrorToast } from '../ErrorToast';

const PERMISSION_KEY = ['photoPermission'];

/**
 * The system picker behind the photo permission. `pickFiles` resolves to no files when the user cancels, denies the
 * permission, or the picker fails, which it shows as a toast.
 *
 * @returns {{
 *     isDenied: boolean,
 *     isPicking: boolean,
 *     pickFiles: (kind: 'image' | 'video', limit?: number) => Promise<import('Services/interfaces').LocalFile[]>
 * }} `isPicking` stays true while the system exports or downloads the files.
 */
export function useMediaPicker() {
    const { mediaPicker, permissions } = useServices();
    const queryClient = useQueryClient();
    const showErrorToast = useErrorToast();
    const [isPicking, setIsPicking] = useState(false);
    // Always stale, so that it is checked again when the user returns from the system's settings.
    const { data: permission } = useQuery({
        queryKey: PERMISSION_KEY,
        queryFn: () => permissions.check('photos'),
        networkMode: 'always',
        staleTime: 0
    });

    async function pickFiles(kind, limit = 1) {
        setIsPicking(true);
        try {
            const requestedPermission = await permissions.request('photos');
            queryClient.setQueryData(PERMISSION_KEY, requestedPermission);
            if (requestedPermission === 'denied') {
                return [];
            }
            return kind === 'image'
                ? await mediaPicker.pickImages({ limit })
                : [await mediaPicker.pickVideo()].filter(Boolean);
        } catch (error) {
            showErrorToast(error);
            return [];
        } finally {
            setIsPicking(false);
        }
    }

    return { isDenied: permission === 'denied', isPicking, pickFiles };
}
