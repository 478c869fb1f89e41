import { FireIcon } from '@solar-icons/react-native/bold/fire';
import { GalleryDownloadIcon } from '@solar-icons/react-native/bold/gallery-download';
import { ShareIcon } from '@solar-icons/react-native/bold/share';
import { useTranslation } from 'react-i18next';

import { useServices } from 'Services';
import { ActionSheet, ConfirmSheet } from 'UI/Components';

const DESTINATIONS = [
    { destination: 'feed', icon: FireIcon, labelKey: 'store.share.toFeed' },
    { destination: 'photos', icon: GalleryDownloadIcon, labelKey: 'store.share.toPhotos' },
    { destination: 'system', icon: ShareIcon, labelKey: 'store.share.toSystem' }
];

/**
 * @param {object} props
 * @param {import('./useStoreSharing').StoreSharing} props.sharing
 */
export function ShareSheets({ sharing }) {
    const { t } = useTranslation();
    const { permissions } = useServices();
    const { menuContent } = sharing;

    function openSettings() {
        sharing.dismissPermissionNotice();
        permissions.openSettings();
    }

    return (
        <>
            <ActionSheet
                isOpen={menuContent !== null}
                onClose={sharing.closeMenu}
                title={t(menuContent?.kind === 'night_market' ? 'store.share.nightMarket' : 'store.share.title')}
                actions={DESTINATIONS.map(({ destination, icon, labelKey }) => ({
                    icon,
                    label: t(labelKey),
                    onPress: () => sharing.share(menuContent, destination)
                }))}
            />
            <ConfirmSheet
                isOpen={sharing.isPermissionDenied}
                onClose={sharing.dismissPermissionNotice}
                title={t('store.share.permissionTitle')}
                message={t('store.share.permissionMessage')}
                confirmLabel={t('store.share.openSettings')}
                onConfirm={openSettings}
            />
        </>
    );
}
