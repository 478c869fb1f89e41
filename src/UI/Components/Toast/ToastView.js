import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { DangerCircleIcon } from '@solar-icons/react-native/bold/danger-circle';
import { InfoCircleIcon } from '@solar-icons/react-native/bold/info-circle';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, spacing } from 'Assets/theme';
import { FadeIn, Icon, Text } from 'UI/Primitives';
import { styles } from './styles';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
    info: { icon: InfoCircleIcon, color: 'link' },
    success: { icon: CheckCircleIcon, color: 'success' },
    warning: { icon: DangerCircleIcon, color: 'warning' },
    error: { icon: DangerCircleIcon, color: 'error' }
};

export function ToastView({ message, tone }) {
    const top = useSafeAreaInsets().top + spacing.md;
    useAnnouncement(message);

    return (
        <FadeIn duration={motion.enterDuration} rise={-spacing.lg} style={[styles.container, { top }]}>
            <View accessible role='alert' style={styles.toast}>
                <Icon {...TONES[tone]} size={22} />
                <Text weight='medium' style={styles.message}>
                    {message}
                </Text>
            </View>
        </FadeIn>
    );
}
