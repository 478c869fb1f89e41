import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceError, useServices } from 'Services';
import { useToast } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';

/**
 * @typedef {object} ShareContent
 * @property {'daily' | 'night_market'} kind
 * @property {import('Queries/store').Offer[]} offers
 * @property {string} date
 *
 * @typedef {ReturnType<typeof useStoreSharing>} StoreSharing
 */

/** `share` sets `pendingContent`. The caller then mounts a `ShareImage` of it, which calls `captureImage`. */
export function useStoreSharing() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { showToast } = useToast();
    const { permissions, photoLibrary, sharing, viewCapture } = useServices();
    const [request, setRequest] = useState(null);
    const [menuContent, setMenuContent] = useState(null);
    const [isPermissionDenied, setIsPermissionDenied] = useState(false);

    async function saveToPhotos(imageFile) {
        if ((await permissions.request('savePhotos')) === 'denied') {
            setIsPermissionDenied(true);
            return;
        }
        await photoLibrary.saveImage(imageFile);
        showToast({ message: t('store.share.saved'), tone: 'success' });
    }

    const destinations = {
        feed: (imageFile) => navigation.navigate('Composer', { imageFile }),
        photos: saveToPhotos,
        system: (imageFile) => sharing.shareImage(imageFile)
    };

    async function captureImage(viewRef) {
        try {
            const imageFile = await viewCapture.captureImage(viewRef).finally(() => setRequest(null));
            await destinations[request.destination](imageFile);
        } catch (error) {
            const message = error instanceof ServiceError ? getErrorMessage(error) : t('store.share.failed');
            showToast({ message, tone: 'error' });
        }
    }

    return {
        /** @type {(content: ShareContent, destination: keyof typeof destinations) => void} */
        share: (content, destination) => setRequest((currentRequest) => currentRequest ?? { content, destination }),
        pendingContent: request?.content ?? null,
        captureImage,
        menuContent,
        openMenu: setMenuContent,
        closeMenu: () => setMenuContent(null),
        isPermissionDenied,
        dismissPermissionNotice: () => setIsPermissionDenied(false)
    };
}
