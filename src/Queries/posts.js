import { onlineManager, useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from 'Api/ApiContext';

import { keepFirstPages, usePagedQuery } from './pagedQuery';
import {
    buildFeedKey,
    buildPostKey,
    buildUserPostsKey,
    findListedPost,
    patchQueries,
    prependItem,
    removeListedPost,
    updateCachedPost
} from './postCache';
import { buildProfileKey } from './profiles';
import { PERSISTED } from './queryClient';

const CREATE_POST_KEY = ['createPost'];

export const buildPostOptions = (postId) => ({ params: { path: { post_id: postId } } });

function hasOnlyFirstPage(query) {
    return (query.state.data?.pages.length ?? 0) <= 1;
}

/** @param {import('Api/schema').components['schemas']['FeedFilter']} feed */
export function useFeed(feed) {
    const api = useApi();
    const queryClient = useQueryClient();

    // A feed that is selected again starts at its top, and its refetch would reload every cached page in sequence.
    useEffect(
        () => () => {
            if (onlineManager.isOnline()) {
                patchQueries(queryClient, buildFeedKey(feed), (data) => keepFirstPages(data, 1));
            }
        },
        [feed, queryClient]
    );

    return usePagedQuery({
        queryKey: buildFeedKey(feed),
        fetchPage: (cursor) => api.get('/posts', { params: { query: { feed, cursor } } }),
        // New posts would move the ones that a user who has scrolled far is reading.
        refetchOnWindowFocus: hasOnlyFirstPage,
        refetchOnReconnect: hasOnlyFirstPage,
        meta: PERSISTED
    });
}

export function useUserPosts(userId, options) {
    const api = useApi();
    return usePagedQuery({
        queryKey: buildUserPostsKey(userId),
        fetchPage: (cursor) =>
            api.get('/users/{user_id}/posts', { params: { path: { user_id: userId }, query: { cursor } } }),
        ...options
    });
}

/** The query of one post. Its result also corrects the post's copies in lists. */
export function buildPostQuery({ api, queryClient, postId }) {
    async function fetchPost() {
        try {
            const post = await api.get('/posts/{post_id}', buildPostOptions(postId));
            updateCachedPost(queryClient, postId, { comment_count: post.comment_count });
            return post;
        } catch (error) {
            if (error.code === 'post_not_found') {
                removeListedPost(queryClient, postId);
            }
            throw error;
        }
    }

    return { queryKey: buildPostKey(postId), queryFn: fetchPost, staleTime: 0 };
}

export function usePost(postId) {
    const api = useApi();
    const queryClient = useQueryClient();
    const query = useQuery({
        ...buildPostQuery({ api, queryClient, postId }),
        initialData: () => findListedPost(queryClient, postId)
    });
    const { like_count: likeCount, is_liked: isLiked } = (query.isFetchedAfterMount && query.data) || {};

    // Copied from the cache and not from the response, which can predate a like that the server has since confirmed.
    useEffect(() => {
        if (likeCount !== undefined) {
            updateCachedPost(queryClient, postId, { like_count: likeCount, is_liked: isLiked });
        }
    }, [isLiked, likeCount, postId, queryClient]);

    return query;
}

/** The mutation takes a `PostCreate`. Reuse its `client_id` when sending the same draft again. */
export function useCreatePost() {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationKey: CREATE_POST_KEY,
        mutationFn: (body) => api.post('/posts', { body }),
        onSuccess: (post) => {
            for (const queryKey of [buildFeedKey('latest'), buildUserPostsKey(post.author.id)]) {
                patchQueries(queryClient, queryKey, (data) => prependItem(data, post));
            }
            queryClient.invalidateQueries({ queryKey: buildProfileKey(post.author.id) });
        }
    });
}

/** Returns the id in the latest successful result of the mutations with `mutationKey`, if there is one. */
export function useLastCreatedId(mutationKey) {
    return useMutationState({
        filters: { mutationKey, status: 'success' },
        select: (mutation) => mutation.state.data.id
    }).at(-1);
}

export function useLastPublishedPostId() {
    return useLastCreatedId(CREATE_POST_KEY);
}

/** Resolves when the content no longer exists, which is also the case when a retry follows a lost response. */
export function ignoreNotFound(error) {
    if (error.status !== 404) {
        throw error;
    }
}

/** The mutation takes a `PostRead`. */
export function useDeletePost() {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (post) => api.delete('/posts/{post_id}', buildPostOptions(post.id)).catch(ignoreNotFound),
        onSuccess: (_, post) => {
            removeListedPost(queryClient, post.id);
            queryClient.invalidateQueries({ queryKey: buildProfileKey(post.author.id) });
        }
    });
}

/**
 * A post's like, including taps that the server has not confirmed. The cache holds only confirmed state and a tap is
 * only a pending mutation, so a failed tap rolls back by ending. The caller must keep one `post.id` while mounted.
 *
 * @param {import('Api/schema').components['schemas']['PostRead']} post
 * @param {{ onError: (error: import('Api/ApiError').ApiError) => void }} options
 */
export function usePostLike(post, { onError }) {
    const api = useApi();
    const queryClient = useQueryClient();
    const mutationKey = ['likePost', post.id];
    const { mutate } = useMutation({
        mutationKey,
        // Taps on one post reach the server one at a time, in order.
        scope: { id: mutationKey.join() },
        mutationFn: (shouldLike) =>
            (shouldLike ? api.put : api.delete)('/posts/{post_id}/like', buildPostOptions(post.id)),
        onSuccess: (like) => updateCachedPost(queryClient, post.id, like),
        onError: (error) => {
            if (error.code === 'post_not_found') {
                removeListedPost(queryClient, post.id);
            }
            onError(error);
        }
    });
    const pendingValues = useMutationState({
        filters: { mutationKey, status: 'pending' },
        select: (mutation) => mutation.state.variables
    });
    const isLiked = pendingValues.at(-1) ?? post.is_liked;

    return {
        isLiked,
        likeCount: post.like_count + Number(isLiked) - Number(post.is_liked),
        toggleLike: () => mutate(!isLiked)
    };
}
