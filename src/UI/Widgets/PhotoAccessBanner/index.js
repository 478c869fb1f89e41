import { GalleryIcon } from '@solar-icons/react-native/outline/gallery';
import { useTranslation } from 'react-i18next';

import { useServices } from 'Services';
import { StatusBanner } from 'UI/Components';

import { useErrorToast } from '../ErrorToast';

export { useMediaPicker } from './useMediaPicker';

/** Shown while `useMediaPicker().isDenied`. It links to the system's settings. */
export function PhotoAccessBanner() {
    const { t } = useTranslation();
    const { permissions } = useServices();
    const showErrorToast = useErrorToast();

    return (
        <StatusBanner
            icon={GalleryIcon}
            title={t('media.accessDenied.title')}
            message={t('media.accessDenied.message')}
            actionLabel={t('media.accessDenied.action')}
            onAction={() => permissions.openSettings().catch(showErrorToast)}
        />
    );
}
