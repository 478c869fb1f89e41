import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, Text, Touchable } from 'UI/Primitives';
import { AuthorLine } from '../AuthorLine';
import { HiddenNotice } from '../HiddenNotice';
import { LfgCard } from '../LfgCard';
import { MatchCard } from '../MatchCard';
import { MediaGrid } from '../MediaGrid';
import { PostActions } from './PostActions';
import { styles } from './styles';

export { PostSkeletons } from './PostSkeletons';
export { usePostMenu } from './usePostMenu';

const MAX_LISTED_LINE_COUNT = 8;

/** @typedef {import('Api/schema').components['schemas']['PostRead']} Post */

/**
 * Keep the callbacks stable, so that a change to one post renders only its card.
 *
 * @param {object} props
 * @param {Post} props.post
 * @param {(post: Post) => void} [props.onOpen] Makes the content a button and truncates long text.
 * @param {(post: Post) => void} props.onOpenComments
 * @param {(post: Post) => void} props.onOpenMenu
 */
export const PostCard = memo(function PostCard({ post, onOpen, onOpenComments, onOpenMenu }) {
    const { t } = useTranslation();
    const Content = onOpen ? Touchable : View;
    const pressProps = onOpen && { onPress: () => onOpen(post), hasScale: false };

    return (
        <Card role='article' padding={0}>
            {/* The margins open the post too, since a post with only media has no other area that does. */}
            <Pressable
                testID='post-card'
                accessible={false}
                tabIndex={-1}
                onPress={pressProps?.onPress}
                style={styles.card}
            >
                <AuthorLine
                    author={post.author}
                    createdAt={post.created_at}
                    avatarSize={38}
                    menuLabel={t('posts.menu.post.open')}
                    onOpenMenu={() => onOpenMenu(post)}
                />
                <View style={styles.body}>
                    <HiddenNotice reason={post.hidden_reason} />
                    {post.text || post.lfg || post.match ? (
                        <Content style={styles.content} {...pressProps}>
                            {post.text ? (
                                <Text numberOfLines={onOpen ? MAX_LISTED_LINE_COUNT : undefined}>{post.text}</Text>
                            ) : null}
                            {post.match ? <MatchCard match={post.match} /> : null}
                            {post.lfg ? <LfgCard lfg={post.lfg} /> : null}
                        </Content>
                    ) : null}
                    <MediaGrid media={post.media} />
                </View>
                {/* The key resets pending likes and animations when a list recycles this card for another post. */}
                <PostActions key={post.id} post={post} onOpenComments={() => onOpenComments(post)} />
            </Pressable>
        </Card>
    );
});
