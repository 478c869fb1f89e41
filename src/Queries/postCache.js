import { updatePages } from './pagedQuery';

/** The prefix of every query that holds posts. Invalidate it after a block or a profile change. */
export const POSTS_KEY = ['posts'];
export const POST_LISTS_KEY = [...POSTS_KEY, 'list'];

export const buildFeedKey = (feed) => [...POST_LISTS_KEY, feed];
export const buildUserPostsKey = (userId) => [...POST_LISTS_KEY, 'user', userId];
export const buildPostKey = (postId) => [...POSTS_KEY, 'detail', postId];

/**
 * Applies a confirmed write to the cached queries under `queryKey`. Unlike `setQueriesData`, it keeps their age.
 *
 * @param {(data: any) => any} updateData Must be idempotent. A read that is in flight may predate the write, so the
 *     update runs again on its result.
 */
export function patchQueries(queryClient, queryKey, updateData) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
        const applyUpdate = () => query.state.data && query.setState({ data: updateData(query.state.data) });
        applyUpdate();
        if (query.state.fetchStatus !== 'idle') {
            query.promise?.then(applyUpdate, applyUpdate);
        }
    }
}

export function removeItem(data, itemId) {
    return updatePages(data, (items) => items.filter((item) => item.id !== itemId));
}

export function prependItem(data, item) {
    const [firstPage, ...otherPages] = removeItem(data, item.id).pages;
    return { ...data, pages: [{ ...firstPage, items: [item, ...firstPage.items] }, ...otherPages] };
}

/** Sets `fields` on every cached copy of a post. Other posts keep their identity, so their cards do not render. */
export function updateCachedPost(queryClient, postId, fields) {
    const updatePost = (post) => (post.id === postId ? { ...post, ...fields } : post);
    patchQueries(queryClient, POST_LISTS_KEY, (data) => updatePages(data, (posts) => posts.map(updatePost)));
    patchQueries(queryClient, buildPostKey(postId), updatePost);
}

export function removeListedPost(queryClient, postId) {
    patchQueries(queryClient, POST_LISTS_KEY, (data) => removeItem(data, postId));
}

export function findListedPost(queryClient, postId) {
    return queryClient
        .getQueriesData({ queryKey: POST_LISTS_KEY })
        .flatMap(([, data]) => data?.pages ?? [])
        .flatMap((page) => page.items)
        .find((post) => post.id === postId);
}
