import { WiFiOffIcon } from '@solar-icons/react-native/outline/wi-fi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { StatusBanner } from 'UI/Components';
import { formatLongAge } from 'Utils/time';

import { useNow } from '../RelativeTime';
import { styles } from './styles';

const AGE_UPDATE_INTERVAL_MS = 30000;

/**
 * Shown under a screen's header while offline. It has the screen's gutters.
 *
 * @param {object} props
 * @param {import('Utils/time').DateValue} [props.savedAt] When the data on screen was fetched.
 * @param {string} [props.message] What is paused.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function OfflineBanner(props) {
    return useIsOnline() ? null : <Banner {...props} />;
}

function Banner({ savedAt, message, style }) {
    const { t } = useTranslation();
    const now = useNow(AGE_UPDATE_INTERVAL_MS);
    const ageSentence = savedAt && t('app.offline.savedAt', { age: formatLongAge(savedAt, now) });

    return (
        <StatusBanner
            icon={WiFiOffIcon}
            title={t('app.offline.title')}
            message={[ageSentence, message].filter(Boolean).join(' ')}
            style={[styles.banner, style]}
        />
    );
}
