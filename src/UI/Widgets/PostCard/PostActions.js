import { AltArrowRightIcon } from '@solar-icons/react-native/outline/alt-arrow-right';
import { ChatRoundIcon } from '@solar-icons/react-native/outline/chat-round';
import { ShareIcon } from '@solar-icons/react-native/outline/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { IconButton } from 'UI/Components';
import { Icon, Text, Touchable } from 'UI/Primitives';
import { formatCount } from 'Utils/numbers';
import { useOpenDirectChat } from '../OpenDirectChat';
import { LikeButton } from './LikeButton';
import { styles } from './styles';
import { useSharePost } from './useSharePost';

function InviteButton({ player }) {
    const { t } = useTranslation();
    const { openDirectChat, isPending } = useOpenDirectChat();
    const isDisabled = !useIsOnline() || isPending;
    const color = isDisabled ? 'textMuted' : 'cyan';

    return (
        <Touchable
            role='button'
            aria-label={t('posts.invitePlayer', { handle: player.handle })}
            disabled={isDisabled}
            onPress={() => openDirectChat(player.id)}
            style={[styles.action, styles.lastAction]}
        >
            <Text variant='label' color={color}>
                {t('posts.invite')}
            </Text>
            <Icon icon={AltArrowRightIcon} size={16} color={color} />
        </Touchable>
    );
}

export function PostActions({ post, onOpenComments }) {
    const { t } = useTranslation();
    const sharePost = useSharePost();
    const userId = useCurrentUser().id;
    const canInvite = post.lfg !== null && post.author.id !== userId;

    return (
        <View style={styles.actions}>
            <LikeButton post={post} />
            <Touchable
                role='button'
                aria-label={t('posts.commentsButton', { count: post.comment_count })}
                onPress={onOpenComments}
                style={styles.action}
            >
                <Icon icon={ChatRoundIcon} size={21} color='textSecondary' />
                <Text variant='label' color='textSecondary'>
                    {formatCount(post.comment_count)}
                </Text>
            </Touchable>
            {canInvite ? <InviteButton player={post.author} /> : null}
            {canInvite || post.hidden_reason ? null : (
                <IconButton
                    icon={ShareIcon}
                    iconSize={20}
                    color='textSecondary'
                    label={t('posts.share')}
                    onPress={() => sharePost(post)}
                    style={styles.lastAction}
                />
            )}
        </View>
    );
}
