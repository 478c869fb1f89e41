import { Text } from 'UI/Primitives';
import { formatCountdown } from 'Utils/time';
import { styles } from './styles';
import { useSecondsUntil } from './useSecondsUntil';

export { useSecondsUntil };

/**
 * The time left until `endsAt`. Only this text re-renders each second. Other props go to Text, which defaults to a cyan
 * label.
 *
 * @example <Countdown endsAt={expiresAt} formatLabel={(time) => t('store.resetsIn', { time })} onExpire={refetch} />
 *
 * @param {object} props
 * @param {import('Utils/time').DateValue} props.endsAt
 * @param {() => void} [props.onExpire] Called once per `endsAt`, also for one that has already passed.
 * @param {(seconds: number) => string} [props.format] Defaults to `formatCountdown`: "07:42:18" or "9d 4h".
 * @param {(time: string) => string} [props.formatLabel] Places the time in a sentence.
 */
export function Countdown({ endsAt, onExpire, format = formatCountdown, formatLabel, style, ...textProps }) {
    const time = format(useSecondsUntil(endsAt, onExpire));

    return (
        <Text role='timer' variant='label' color='cyan' style={[styles.time, style]} {...textProps}>
            {formatLabel ? formatLabel(time) : time}
        </Text>
    );
}
