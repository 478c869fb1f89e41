import { ClockCircleIcon } from '@solar-icons/react-native/outline/clock-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from 'UI/Primitives';
import { formatCountdown } from 'Utils/time';
import { useSecondsUntil } from '../Countdown';
import { styles } from './styles';

/**
 * A store section's countdown, which reads "Ended" at zero.
 *
 * @param {object} props
 * @param {string} props.endsAt
 * @param {string} [props.labelKey] A sentence with `{{time}}`. Defaults to "3d 7h left".
 * @param {boolean} [props.isProminent]
 */
export function TimeLeft({ endsAt, labelKey = 'store.timeLeft', isProminent = false }) {
    const { t } = useTranslation();
    const seconds = useSecondsUntil(endsAt);
    const activeColor = isProminent ? 'cyan' : 'textSecondary';
    const color = seconds > 0 ? activeColor : 'warning';

    return (
        <View style={styles.row}>
            <Icon icon={ClockCircleIcon} size={14} color={color} />
            <Text role='timer' variant={isProminent ? 'label' : 'caption'} color={color} style={styles.text}>
                {seconds > 0 ? t(labelKey, { time: formatCountdown(seconds) }) : t('store.ended')}
            </Text>
        </View>
    );
}
