import { ChatRoundIcon } from '@solar-icons/react-native/outline/chat-round';
import { ShareIcon } from '@solar-icons/react-native/outline/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from 'UI/Components';
import { Icon, Text, Touchable } from 'UI/Primitives';
import { formatCount } from 'Utils/numbers';
import { LikeButton } from './LikeButton';
import { styles } from './styles';
import { useSharePost } from './useSharePost';

export function PostActions({ post, onOpenComments }) {
    const { t } = useTranslation();
    const sharePost = useSharePost();

    return (
        <View style={styles.actions}>
            <LikeButton post={post} />
            <Touchable
                role='button'
                aria-label={t('posts.commentsButton', { count: post.comment_count })}
                onPress={onOpenComments}
                style={styles.counter}
            >
                <Icon icon={ChatRoundIcon} size={21} color='textSecondary' />
                <Text variant='label' color='textSecondary'>
                    {formatCount(post.comment_count)}
                </Text>
            </Touchable>
            {post.hidden_reason ? null : (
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
