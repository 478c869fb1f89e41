import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { colors, MAX_FONT_SCALE } from 'Assets/theme';
import { Icon, Text } from 'UI/Primitives';
import { FieldError } from '../FieldError';
import { FieldLabel } from '../FieldLabel';
import { styles } from './styles';

/**
 * The length of a text in Unicode code points, as the server counts it. Red past the limit.
 *
 * @param {object} props
 * @param {string} props.value
 * @param {number} props.limit
 * @param {import('react-native').StyleProp<import('react-native').TextStyle>} [props.style]
 */
export function CharacterCounter({ value, limit, style }) {
    const { t } = useTranslation();
    const { length } = Array.from(value);

    return (
        <Text variant='caption' color={length > limit ? 'error' : 'textMuted'} align='right' style={style}>
            {t('controls.characterCount', { length, limit })}
        </Text>
    );
}

/**
 * A text input, on a screen or in a sheet. Other props (`ref`, `placeholder`, `keyboardType`, `onBlur`) go to TextInput.
 *
 * @param {object} props
 * @param {string} props.value
 * @param {(value: string) => void} props.onChangeText
 * @param {string} [props.label] Shown above, and the accessible name. Without one, pass `aria-label`.
 * @param {import('react').ReactNode} [props.hint] Shown at the right of the label.
 * @param {string | false} [props.error] Shown below.
 * @param {import('react').ComponentType} [props.icon] Drawn before the text.
 * @param {import('react').ReactNode} [props.leading] A node before the text.
 * @param {import('react').ReactNode} [props.trailing] A node after the text.
 * @param {boolean} [props.multiline]
 * @param {number} [props.characterLimit] Shows a counter. The text is never truncated: validate it in the form.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style] The outer container.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.boxStyle] The bordered box.
 * @param {import('react-native').StyleProp<import('react-native').TextStyle>} [props.inputStyle]
 */
export function TextField({
    value,
    onChangeText,
    label,
    hint,
    error,
    icon,
    leading,
    trailing,
    multiline = false,
    characterLimit,
    style,
    boxStyle,
    inputStyle,
    onFocus,
    onBlur,
    ...inputProps
}) {
    const [isFocused, setIsFocused] = useState(false);
    // In a sheet's portal, `value` arrives one commit late. Showing the typed text for that commit keeps the cursor still.
    const [typedText, setTypedText] = useState(null);
    useEffect(() => setTypedText((latestText) => (latestText === typedText ? null : latestText)), [typedText]);

    function handleChangeText(text) {
        setTypedText(text);
        onChangeText(text);
    }

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={[styles.field, style]}>
            {label ? <FieldLabel label={label} hint={hint} /> : null}
            <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox, boxStyle]}>
                {icon ? <Icon icon={icon} size={22} color='textMuted' /> : leading}
                <TextInput
                    aria-label={label}
                    value={typedText ?? value}
                    onChangeText={handleChangeText}
                    multiline={multiline}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    keyboardAppearance='dark'
                    placeholderTextColor={colors.textMuted}
                    selectionColor={colors.lavender}
                    cursorColor={colors.cyan}
                    maxFontSizeMultiplier={MAX_FONT_SCALE.body}
                    style={[styles.input, multiline && styles.multilineInput, inputStyle]}
                    {...inputProps}
                />
                {trailing}
            </View>
            {error || characterLimit ? (
                <View style={styles.messages}>
                    <FieldError message={error} style={styles.error} />
                    {characterLimit ? <CharacterCounter value={value} limit={characterLimit} /> : null}
                </View>
            ) : null}
        </View>
    );
}
