import { DangerCircleIcon } from '@solar-icons/react-native/outline/danger-circle';
import { HourglassIcon } from '@solar-icons/react-native/outline/hourglass';
import { WiFiOffIcon } from '@solar-icons/react-native/outline/wi-fi-off';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';
import { styles } from './styles';

const ICONS = {
    pending: HourglassIcon,
    unsent: HourglassIcon,
    failed: DangerCircleIcon,
    error: DangerCircleIcon,
    offline: WiFiOffIcon
};

/**
 * @param {object} props
 * @param {keyof typeof ICONS | 'cancelled' | null} props.notice
 * @param {Error | null} props.error The cause of the `error` notice.
 */
export function PurchaseNotice({ notice, error }) {
    const { t } = useTranslation();
    return notice ? (
        <StatusBanner
            icon={ICONS[notice]}
            title={t(`pro.notices.${notice}.title`)}
            message={notice === 'error' ? getErrorMessage(error) : t(`pro.notices.${notice}.message`)}
            style={styles.notice}
        />
    ) : null;
}
