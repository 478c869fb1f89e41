import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from 'Assets/theme';
import { Card, Text } from 'UI/Primitives';
import { formatNumber } from 'Utils/numbers';
import { styles } from './styles';

/**
 * A small triangle and the size of a change, green for a rise and red for a fall.
 *
 * @param {object} props
 * @param {number} props.change
 * @param {number} [props.fractionDigits]
 */
export function StatChange({ change, fractionDigits }) {
    const isIncrease = change > 0;

    return (
        <View style={styles.change}>
            <View style={[styles.arrow, isIncrease ? styles.increaseArrow : styles.decreaseArrow]} />
            <Text variant='caption' color={isIncrease ? 'success' : 'error'}>
                {formatNumber(Math.abs(change), fractionDigits)}
            </Text>
        </View>
    );
}

/**
 * One figure with its label. Tiles in a row share its width.
 *
 * @param {object} props
 * @param {string} props.value Formatted, such as `formatKda(kda)`.
 * @param {string} props.label
 * @param {number | null} [props.change] Since the previous period. Hidden when missing or when it rounds to zero.
 * @param {number} [props.changeFractionDigits] Defaults to 0.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function StatTile({ value, label, change, changeFractionDigits = 0, style }) {
    const { t } = useTranslation();
    const hasChange = Number(change?.toFixed(changeFractionDigits) ?? 0) !== 0;
    const direction = change > 0 ? 'increase' : 'decrease';
    const summary = t('statTile.summary', {
        label,
        value,
        context: hasChange ? direction : undefined,
        change: formatNumber(Math.abs(change), changeFractionDigits)
    });

    return (
        <Card accessible aria-label={summary} padding={spacing.xs} style={[styles.tile, style]}>
            <Text variant='title' numberOfLines={1} adjustsFontSizeToFit>
                {value}
            </Text>
            <View style={styles.caption}>
                <Text variant='caption' color='textSecondary'>
                    {label}
                </Text>
                {hasChange ? <StatChange change={change} fractionDigits={changeFractionDigits} /> : null}
            </View>
        </Card>
    );
}
