import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from 'UI/Primitives';
import { styles } from './styles';
import { CODE_LENGTH } from './useVerifyCode';

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** Six boxes under one invisible input, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ value, onChangeText, isInvalid, isEditable }) {
    const { t } = useTranslation();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View>
            <View aria-hidden style={styles.digits}>
                {DIGIT_INDEXES.map((index) => {
                    const isActive = isFocused && index === value.length;
                    return (
                        <View
                            key={index}
                            style={[styles.digit, isActive && styles.activeDigit, isInvalid && styles.invalidDigit]}
                        >
                            {isActive ? (
                                <View style={styles.caret} />
                            ) : (
                                <Text variant='title' color={isEditable ? 'textPrimary' : 'textMuted'}>
                                    {value[index]}
                                </Text>
                            )}
                        </View>
                    );
                })}
            </View>
            <TextInput
                // A new input takes the focus again once a fresh code has been sent.
                key={isEditable}
                accessible
                aria-label={t('verifyCode.code')}
                autoFocus={isEditable}
                readOnly={!isEditable}
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                inputMode='numeric'
                autoComplete='one-time-code'
                keyboardAppearance='dark'
                caretHidden
                style={styles.input}
            />
        </View>
    );
}
