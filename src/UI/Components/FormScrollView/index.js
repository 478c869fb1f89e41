import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from 'Assets/theme';
import { useBottomInset } from '../Screen';
import { styles } from './styles';

/**
 * A form's scrolling content, with gutters. It keeps the focused field visible and the footer above the keyboard.
 * Render it as the last child of `Screen`. Other props go to KeyboardAwareScrollView.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.footer] Pinned to the bottom, usually the submit button.
 * @param {number} [props.gap] Points between children. Defaults to 16.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.contentContainerStyle]
 * @param {import('react').ReactNode} props.children
 */
export function FormScrollView({ footer, gap = spacing.xl, contentContainerStyle, ...scrollViewProps }) {
    const bottomInset = useBottomInset();
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    const [footerHeight, setFooterHeight] = useState(0);
    const paddingBottom = footer ? spacing.md : bottomInset + spacing.xl;

    return (
        <>
            <KeyboardAwareScrollView
                // Leaves room for the error message under the focused field.
                bottomOffset={footerHeight + spacing.xxl * 2}
                indicatorStyle='white'
                keyboardDismissMode='interactive'
                keyboardShouldPersistTaps='handled'
                style={styles.scrollView}
                contentContainerStyle={[styles.content, { gap, paddingBottom }, contentContainerStyle]}
                {...scrollViewProps}
            />
            {footer ? (
                <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
                    <View
                        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                        style={[styles.footer, isKeyboardVisible && styles.raisedFooter]}
                    >
                        {footer}
                    </View>
                </KeyboardStickyView>
            ) : null}
        </>
    );
}
