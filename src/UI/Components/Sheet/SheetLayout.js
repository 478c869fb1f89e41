import { CloseIcon } from '@solar-icons/react-native/outline/close';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from 'Assets/theme';
import { Text } from 'UI/Primitives';
import { IconButton } from '../IconButton';
import { styles } from './styles';

export function SheetLayout({
    title,
    label = title,
    trailing,
    footer,
    isScrollable = true,
    isFullHeight = false,
    onClose,
    children
}) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const maxHeight = useSafeAreaFrame().height - insets.top - spacing.xxl;
    const keyboardHeight = useKeyboardState((state) => state.height);
    const paddingBottom = keyboardHeight > 0 ? keyboardHeight + spacing.lg : Math.max(insets.bottom, spacing.xl);

    return (
        <View
            role='dialog'
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[{ maxHeight, paddingBottom }, isFullHeight && { height: maxHeight }]}
        >
            <View style={styles.handle} />
            {title ? (
                <View style={styles.header}>
                    <Text role='heading' variant='heading' numberOfLines={3} style={styles.title}>
                        {title}
                    </Text>
                    {trailing ?? (
                        <IconButton
                            icon={CloseIcon}
                            color='textSecondary'
                            label={t('controls.close')}
                            onPress={onClose}
                        />
                    )}
                </View>
            ) : (
                <View style={styles.headerSpacer} />
            )}
            {isScrollable ? (
                <ScrollView
                    alwaysBounceVertical={false}
                    indicatorStyle='white'
                    keyboardShouldPersistTaps='handled'
                    style={styles.body}
                    contentContainerStyle={styles.content}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={styles.body}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
    );
}
