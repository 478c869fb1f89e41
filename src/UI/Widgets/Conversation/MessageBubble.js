import { CopyIcon } from '@solar-icons/react-native/outline/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gradient, Icon, Text, Touchable } from 'UI/Primitives';
import { formatClockTime } from 'Utils/time';

import { styles } from './styles';
import { useCopyMessage } from './useCopyMessage';

// Extends a one-line bubble to a 44-point target.
const BUBBLE_HIT_SLOP = 3;

/**
 * @param {object} props
 * @param {object} props.message A stored message or an outbox entry.
 * @param {boolean} props.isOwn
 * @param {boolean} props.hasTail
 * @param {(message: object) => void} props.onOpenMenu
 */
export function MessageBubble({ message, isOwn, hasTail, onOpenMenu }) {
    const { t } = useTranslation();
    const copyMessage = useCopyMessage();
    const isFailed = message.status === 'failed';
    const isGameName = message.kind === 'game_name';
    const hasGradient = isOwn && !isFailed;
    const color = hasGradient ? 'background' : 'textPrimary';
    const label = t(`conversation.messageLabel.${message.kind}`, {
        sender: isOwn ? t('conversation.you') : message.sender.handle,
        body: message.body,
        time: formatClockTime(message.created_at)
    });

    function handlePress() {
        if (isFailed) {
            onOpenMenu(message);
        } else if (isGameName) {
            copyMessage(message);
        }
    }

    return (
        <Touchable
            aria-label={label}
            accessibilityActions={[{ name: 'longpress', label: t('conversation.options') }]}
            onAccessibilityAction={() => onOpenMenu(message)}
            onPress={handlePress}
            onLongPress={() => onOpenMenu(message)}
            hitSlop={BUBBLE_HIT_SLOP}
            hasScale={false}
            style={[styles.bubble, hasTail && (isOwn ? styles.ownTail : styles.tail), isFailed && styles.failedBubble]}
        >
            {hasGradient ? <Gradient gradient='sentMessage' /> : null}
            {isGameName ? (
                <View style={[styles.bubbleContent, styles.gameName]}>
                    <View style={styles.gameNameTexts}>
                        <Text variant='overline' color={hasGradient ? color : 'cyan'}>
                            {t('conversation.gameName.label')}
                        </Text>
                        <Text variant='subheading' color={color}>
                            {message.body}
                        </Text>
                    </View>
                    <Icon icon={CopyIcon} size={20} color={color} />
                </View>
            ) : (
                <Text color={color} weight={hasGradient ? 'medium' : undefined} style={styles.bubbleContent}>
                    {message.body}
                </Text>
            )}
        </Touchable>
    );
}
