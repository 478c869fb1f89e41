import { SmartphoneIcon } from '@solar-icons/react-native/outline/smartphone';
import { UserBlockRoundedIcon } from '@solar-icons/react-native/outline/user-block-rounded';
import { VolumeCrossIcon } from '@solar-icons/react-native/outline/volume-cross';
import { WiFiOffIcon } from '@solar-icons/react-native/outline/wi-fi-off';
import { useTranslation } from 'react-i18next';

import { MicrophoneOffIcon } from 'Assets/icons';
import { useServices } from 'Services';
import { StatusBanner } from 'UI/Components';

import { useErrorToast } from '../ErrorToast';

const ICONS = {
    replaced: SmartphoneIcon,
    unavailable: VolumeCrossIcon,
    reconnecting: WiFiOffIcon,
    mutedByOwner: MicrophoneOffIcon,
    listenOnly: MicrophoneOffIcon,
    blockedMember: UserBlockRoundedIcon
};

/**
 * Returns the most serious limit of the call, or null when it has none.
 *
 * @param {ReturnType<typeof import('Queries/call').useCall>} callState
 */
export function getNoticeName({ status, isListenOnly, isMutedByOwner }) {
    if (status in ICONS) {
        return status;
    }
    if (isMutedByOwner) {
        return 'mutedByOwner';
    }
    return isListenOnly ? 'listenOnly' : null;
}

/**
 * @param {object} props
 * @param {keyof typeof ICONS} props.name
 * @param {() => void} [props.onReconnect]
 */
export function CallNotice({ name, onReconnect }) {
    const { t } = useTranslation();
    const { permissions } = useServices();
    const showErrorToast = useErrorToast();

    const openSettings = () => permissions.openSettings().catch(showErrorToast);
    const onAction = { replaced: onReconnect, unavailable: onReconnect, listenOnly: openSettings }[name];

    return (
        <StatusBanner
            icon={ICONS[name]}
            title={t(`voice.notices.${name}.title`)}
            message={t(`voice.notices.${name}.message`)}
            actionLabel={onAction && t(`voice.notices.${name}.action`)}
            onAction={onAction}
        />
    );
}
