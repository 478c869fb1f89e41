import { Text } from 'UI/Primitives';
import { formatAge } from 'Utils/time';
import { useNow } from './useNow';

export { useNow };

const UPDATE_INTERVAL_MS = 30000;

/**
 * An age that keeps itself current. Other props go to Text, which defaults to a muted caption.
 *
 * @example <RelativeTime date={fetchedAt} format={formatLongAge} formatLabel={(age) => t('stats.updated', { age })} />
 *
 * @param {object} props
 * @param {import('Utils/time').DateValue} props.date
 * @param {(date: import('Utils/time').DateValue, now: number) => string} [props.format] Defaults to `formatAge`.
 * @param {(age: string) => string} [props.formatLabel] Places the age in a sentence.
 */
export function RelativeTime({ date, format = formatAge, formatLabel, ...textProps }) {
    const age = format(date, useNow(UPDATE_INTERVAL_MS));

    return (
        <Text variant='caption' color='textMuted' {...textProps}>
            {formatLabel ? formatLabel(age) : age}
        </Text>
    );
}
