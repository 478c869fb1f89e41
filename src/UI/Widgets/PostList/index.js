import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { PagedList } from 'UI/Components';
import { CommentsSheet } from '../Comments';
import { PostCard, PostSkeletons, usePostMenu } from '../PostCard';
import { QueryFallback } from '../QueryFallback';

// A recycled card is cheapest to update when its new post has the same attachments.
const getPostType = (post) => [post.media.length, Boolean(post.lfg), Boolean(post.match)].join();

/**
 * A paged list of posts with their menus and comments. Other props go to PagedList.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('Queries/posts').useFeed>} props.posts
 * @param {import('react').ReactElement} props.empty Shown when the list has loaded and has no posts.
 * @param {boolean} [props.isCompact] Smaller loading and error states, for a list under a tall header.
 * @param {(postIndex: number) => import('react').ReactNode} [props.renderAfterPost] Must keep its identity.
 */
export function PostList({ posts, empty, isCompact, renderAfterPost, ...listProps }) {
    const navigation = useNavigation();
    const { openMenu, menu } = usePostMenu();
    const [commentedPost, setCommentedPost] = useState(null);

    const openPost = useCallback((post) => navigation.navigate('PostDetail', { postId: post.id }), [navigation]);
    const renderPost = useCallback(
        ({ item, index }) => (
            <>
                <PostCard post={item} onOpen={openPost} onOpenComments={setCommentedPost} onOpenMenu={openMenu} />
                {renderAfterPost?.(index)}
            </>
        ),
        [openPost, openMenu, renderAfterPost]
    );

    return (
        <>
            <PagedList
                {...posts.listProps}
                renderItem={renderPost}
                getItemType={getPostType}
                empty={
                    <QueryFallback query={posts.query} skeleton={<PostSkeletons />} isCompact={isCompact}>
                        {empty}
                    </QueryFallback>
                }
                {...listProps}
            />
            {menu}
            {commentedPost ? <CommentsSheet post={commentedPost} onClose={() => setCommentedPost(null)} /> : null}
        </>
    );
}
