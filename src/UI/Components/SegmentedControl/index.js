import { View } from 'react-native';

import { MAX_FONT_SCALE, radii, spacing } from 'Assets/theme';
import { Gradient, Icon, Text, Touchable } from 'UI/Primitives';
import { ScrollRow } from '../ScrollRow';
import { styles } from './styles';

/**
 * A row of pills with one selected. Each has the role `tab`.
 *
 * @template Value
 * @param {object} props
 * @param {{ value: Value, label: string, icon?: import('react').ComponentType }[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onChange Not called for the selected option.
 * @param {string} [props.label] The group's accessible name.
 * @param {boolean} [props.isScrollable] Sizes pills by label and scrolls to the screen's edges, as `ScrollRow` does.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function SegmentedControl({ options, value, onChange, label, isScrollable = false, style }) {
    const segments = options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'background' : 'textPrimary';

        return (
            <Touchable
                key={String(option.value)}
                role='tab'
                aria-selected={isSelected}
                onPress={isSelected ? undefined : () => onChange(option.value)}
                style={[styles.target, isScrollable ? styles.scrollableTarget : styles.equalTarget]}
            >
                {isSelected ? (
                    <Gradient gradient='selection' radius={radii.round} style={styles.pill} />
                ) : (
                    <View style={[styles.pill, styles.idlePill]} />
                )}
                <View style={[styles.content, isScrollable && styles.scrollableContent]}>
                    {option.icon ? <Icon icon={option.icon} size={16} color={color} /> : null}
                    <Text
                        variant='label'
                        color={color}
                        numberOfLines={1}
                        adjustsFontSizeToFit={!isScrollable}
                        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                        style={styles.label}
                    >
                        {option.label}
                    </Text>
                </View>
            </Touchable>
        );
    });

    return isScrollable ? (
        <ScrollRow role='tablist' aria-label={label} gap={spacing.md} style={style}>
            {segments}
        </ScrollRow>
    ) : (
        <View role='tablist' aria-label={label} style={[styles.row, style]}>
            {segments}
        </View>
    );
}
