import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Tag } from 'UI/Components';
import { Text, Touchable } from 'UI/Primitives';
import { getErrorMessage } from 'Utils/errors';
import { formatClockTime, formatDay } from 'Utils/time';

import { Avatar } from '../Avatar';
import { RankEmblem } from '../RankEmblem';
import { MessageBubble } from './MessageBubble';
import { AVATAR_SIZE, styles } from './styles';

const AVATAR_HIT_SLOP = 8;

function SenderAvatar({ sender }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Touchable
            role='button'
            aria-label={t('conversation.senderProfile', { handle: sender.handle })}
            hitSlop={AVATAR_HIT_SLOP}
            onPress={() => navigation.navigate('PlayerProfile', { userId: sender.id })}
        >
            <Avatar user={sender} size={AVATAR_SIZE} />
        </Touchable>
    );
}

function FailureNotice({ message, onRetry }) {
    const { t } = useTranslation();
    const { errorCode } = message;
    const reason = errorCode && errorCode !== 'network' ? getErrorMessage({ code: errorCode }) : null;
    return (
        <View style={styles.failure}>
            <Text role='alert' variant='caption' color='error' align='right' style={styles.failureText}>
                {reason ? t('conversation.notSentWithReason', { reason }) : t('conversation.notSent')}
            </Text>
            <Button
                variant='text'
                isCompact
                label={t('conversation.retry')}
                disabled={!onRetry}
                onPress={() => onRetry(message)}
            />
        </View>
    );
}

/**
 * A row of `buildRows`.
 *
 * @param {object} props
 * @param {boolean} props.isOwn
 * @param {boolean} props.hasSenderName
 * @param {(message: object) => void} props.onOpenMenu
 * @param {((message: object) => void) | null} props.onRetry Null while the user cannot send.
 */
export const MessageRow = memo(function MessageRow({
    message,
    isFirstOfDay,
    isFirstOfGroup,
    isLastOfGroup,
    isOwn,
    hasSenderName,
    onOpenMenu,
    onRetry
}) {
    const { t } = useTranslation();
    const { sender, status } = message;

    return (
        <View style={isFirstOfGroup ? styles.firstRowOfGroup : styles.row}>
            {isFirstOfDay ? <Tag label={formatDay(message.created_at)} style={styles.day} /> : null}
            {hasSenderName && isFirstOfGroup && !isOwn ? (
                <View aria-hidden style={styles.senderName}>
                    <Text variant='caption' weight='semiBold' color='link' numberOfLines={1}>
                        {sender.handle}
                    </Text>
                    {sender.rank_tier > 0 ? <RankEmblem tier={sender.rank_tier} size={16} hasPips={false} /> : null}
                </View>
            ) : null}
            <View style={[styles.line, isOwn && styles.ownLine]}>
                {isOwn ? null : (
                    <View style={styles.avatar}>{isLastOfGroup ? <SenderAvatar sender={sender} /> : null}</View>
                )}
                <MessageBubble message={message} isOwn={isOwn} hasTail={isLastOfGroup} onOpenMenu={onOpenMenu} />
            </View>
            {status === 'failed' ? <FailureNotice message={message} onRetry={onRetry} /> : null}
            {status !== 'failed' && isLastOfGroup ? (
                <Text
                    aria-hidden={!status}
                    variant='caption'
                    color='textMuted'
                    style={isOwn ? styles.ownTime : styles.time}
                >
                    {status === 'sending' ? t('conversation.sending') : formatClockTime(message.created_at)}
                </Text>
            ) : null}
        </View>
    );
});
