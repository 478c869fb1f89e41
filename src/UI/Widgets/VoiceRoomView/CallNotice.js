import { SmartphoneIcon } from '@solar-icons/react-native/outline/smartphone';
import { VolumeCrossIcon } from '@solar-icons/react-native/outline/volume-cross';
import { WiFiOffIcon } from '@solar-icons/react-native/outline/wi-fi-off';
import { useTranslation } from 'react-i18next';

import { MicrophoneOffIcon } from 'Assets/icons';
import { useServices } from 'Services';
import { StatusBanner } from 'UI/Components';

import { useErrorToast } from '../ErrorToast';

/**
 * Shows the most serious limit of the call, if it has one.
 *
 * @param {{ callState: ReturnType<typeof import('Queries/call').useCall> }} props
 */
export function CallNotice({ callState: { call, status, isListenOnly, isMutedByOwner } }) {
    const { t } = useTranslation();
    const { permissions } = useServices();
    const showErrorToast = useErrorToast();

    const openSettings = () => permissions.openSettings().catch(showErrorToast);
    const notice = [
        status === 'replaced' && { name: 'replaced', icon: SmartphoneIcon, onAction: call.reconnect },
        status === 'unavailable' && { name: 'unavailable', icon: VolumeCrossIcon, onAction: call.reconnect },
        status === 'reconnecting' && { name: 'reconnecting', icon: WiFiOffIcon },
        isMutedByOwner && { name: 'mutedByOwner', icon: MicrophoneOffIcon },
        isListenOnly && { name: 'listenOnly', icon: MicrophoneOffIcon, onAction: openSettings }
    ].find(Boolean);

    return notice ? (
        <StatusBanner
            icon={notice.icon}
            title={t(`voice.notices.${notice.name}.title`)}
            message={t(`voice.notices.${notice.name}.message`)}
            actionLabel={notice.onAction && t(`voice.notices.${notice.name}.action`)}
            onAction={notice.onAction}
        />
    ) : null;
}
