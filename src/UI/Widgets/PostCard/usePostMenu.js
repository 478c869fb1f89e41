import { ShareIcon } from '@solar-icons/react-native/outline/share';
import { useTranslation } from 'react-i18next';

import { useDeletePost } from 'Queries/posts';
import { useContentMenu } from '../ContentMenu';
import { useSharePost } from './useSharePost';

/**
 * Returns `openMenu`, for PostCard's `onOpenMenu`, and the `menu` element to render.
 *
 * @param {() => void} [onDeleted]
 */
export function usePostMenu(onDeleted) {
    const { t } = useTranslation();
    const sharePost = useSharePost();

    return useContentMenu({
        contentType: 'post',
        deletion: useDeletePost(),
        listActions: (post) => [
            !post.hidden_reason && { label: t('posts.share'), icon: ShareIcon, onPress: () => sharePost(post) }
        ],
        onDeleted
    });
}
