import { ChatRoundIcon } from '@solar-icons/react-native/bold/chat-round';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from 'Assets/theme';
import { useComments, useDeleteComment, useLastSentCommentId } from 'Queries/comments';
import { EmptyState, PagedList } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { AuthorLine } from '../AuthorLine';
import { useContentMenu } from '../ContentMenu';
import { HiddenNotice } from '../HiddenNotice';
import { QueryFallback } from '../QueryFallback';
import { EarlierCommentsButton } from './EarlierCommentsButton';
import { AVATAR_SIZE, styles } from './styles';

const CommentRow = memo(function CommentRow({ comment, onOpenMenu }) {
    const { t } = useTranslation();

    return (
        <View testID='comment'>
            <AuthorLine
                author={comment.author}
                createdAt={comment.created_at}
                avatarSize={AVATAR_SIZE}
                menuLabel={t('posts.menu.comment.open')}
                onOpenMenu={() => onOpenMenu(comment)}
            />
            <View style={styles.commentBody}>
                <Text>{comment.text}</Text>
                <HiddenNotice reason={comment.hidden_reason} />
            </View>
        </View>
    );
});

/**
 * A post's latest comments in the order they were written, so that a reply follows what it answers. Other
 * props go to PagedList.
 *
 * @param {object} props
 * @param {string} props.postId
 * @param {import('react').ReactElement} [props.header]
 * @param {() => void} [props.onRefreshPost] Enables pull to refresh, which also reloads the comments.
 */
export function CommentList({ postId, header, onRefreshPost, ...listProps }) {
    const { t } = useTranslation();
    const comments = useComments(postId);
    const oldestFirst = useMemo(() => [...comments.items].reverse(), [comments.items]);
    const { openMenu, menu } = useContentMenu({ contentType: 'comment', deletion: useDeleteComment() });
    const renderComment = useCallback(({ item }) => <CommentRow comment={item} onOpenMenu={openMenu} />, [openMenu]);

    const isMotionReduced = useReducedMotion();
    const listRef = useRef(null);
    const lastSentId = useLastSentCommentId(postId);
    const sentIdOnMountRef = useRef(lastSentId);
    useEffect(() => {
        if (lastSentId && lastSentId !== sentIdOnMountRef.current) {
            listRef.current.scrollToEnd({ animated: !isMotionReduced });
        }
    }, [lastSentId, isMotionReduced]);

    function refreshThread() {
        onRefreshPost();
        return comments.listProps.onRefresh();
    }

    return (
        <>
            <PagedList
                ref={listRef}
                data={oldestFirst}
                header={
                    <>
                        {header}
                        {comments.query.hasNextPage ? <EarlierCommentsButton comments={comments} /> : null}
                    </>
                }
                onRefresh={onRefreshPost && refreshThread}
                renderItem={renderComment}
                gap={spacing.lg}
                keyboardDismissMode='on-drag'
                empty={
                    <QueryFallback isCompact query={comments.query}>
                        <EmptyState
                            isCompact
                            icon={ChatRoundIcon}
                            title={t('comments.emptyTitle')}
                            message={t('comments.emptyMessage')}
                        />
                    </QueryFallback>
                }
                {...listProps}
            />
            {menu}
        </>
    );
}
