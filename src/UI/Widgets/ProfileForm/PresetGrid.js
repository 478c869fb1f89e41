import { useWindowDimensions, View } from 'react-native';

import { spacing } from 'Assets/theme';
import { Touchable } from 'UI/Primitives';
import { RING_INSET, styles } from './styles';

const COLUMN_COUNT = 4;
const MAX_PRESET_WIDTH = 96;

/** Returns the width of a picture in a PresetGrid that spans the screen between its gutters. */
export function usePresetWidth() {
    const gridWidth = useWindowDimensions().width - 2 * spacing.gutter;
    return Math.min(Math.floor(gridWidth / COLUMN_COUNT) - 2 * RING_INSET - spacing.xs, MAX_PRESET_WIDTH);
}

/**
 * Pictures with the role `radio`, four to a row.
 *
 * @param {object} props
 * @param {string} props.label The group's accessible name.
 * @param {string[]} props.presets
 * @param {string | null} props.value
 * @param {(preset: string) => void} props.onChange
 * @param {(preset: string) => string} props.getLabel
 * @param {(preset: string) => import('react').ReactNode} props.renderPreset
 * @param {number} props.radius The corner radius of a picture.
 */
export function PresetGrid({ label, presets, value, onChange, getLabel, renderPreset, radius }) {
    return (
        <View role='radiogroup' aria-label={label} style={styles.presets}>
            {presets.map((preset) => (
                <Touchable
                    key={preset}
                    role='radio'
                    aria-label={getLabel(preset)}
                    aria-checked={preset === value}
                    style={styles.presetCell}
                    onPress={() => onChange(preset)}
                >
                    <View
                        style={[
                            styles.presetRing,
                            preset === value && styles.selectedRing,
                            { borderRadius: radius + RING_INSET }
                        ]}
                    >
                        {renderPreset(preset)}
                    </View>
                </Touchable>
            ))}
        </View>
    );
}
