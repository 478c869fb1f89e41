import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { usePagedQuery } from './pagedQuery';
import { patchQueries, prependItem, removeItem } from './postCache';
import { buildPostOptions, buildPostQuery, ignoreNotFound, useLastCreatedId } from './posts';

/** The prefix of every list of comments. */
export const COMMENTS_KEY = ['comments'];

const buildCommentsKey = (postId) => [...COMMENTS_KEY, postId];
const buildCreateCommentKey = (postId) => ['createComment', postId];

export function useComments(postId) {
    const api = useApi();
    return usePagedQuery({
        queryKey: buildCommentsKey(postId),
        fetchPage: (cursor) =>
            api.get('/posts/{post_id}/comments', { params: { path: { post_id: postId }, query: { cursor } } }),
        staleTime: 0
    });
}

/** Returns a function that applies a confirmed change to a post's comments and reloads the post's comment count. */
function usePatchComments() {
    const api = useApi();
    const queryClient = useQueryClient();
    return (postId, updateData) => {
        const postQuery = buildPostQuery({ api, queryClient, postId });
        patchQueries(queryClient, buildCommentsKey(postId), updateData);
        queryClient.cancelQueries(postQuery).then(() => queryClient.prefetchQuery(postQuery));
    };
}

/** The mutation takes a `CommentCreate`. */
export function useCreateComment(postId) {
    const api = useApi();
    const patchComments = usePatchComments();
    return useMutation({
        mutationKey: buildCreateCommentKey(postId),
        mutationFn: (body) => api.post('/posts/{post_id}/comments', { ...buildPostOptions(postId), body }),
        onSuccess: (comment) => patchComments(postId, (data) => prependItem(data, comment))
    });
}

export function useLastSentCommentId(postId) {
    return useLastCreatedId(buildCreateCommentKey(postId));
}

/** The mutation takes a `CommentRead`. */
export function useDeleteComment() {
    const api = useApi();
    const patchComments = usePatchComments();
    return useMutation({
        mutationFn: (comment) =>
            api
                .delete('/comments/{comment_id}', { params: { path: { comment_id: comment.id } } })
                .catch(ignoreNotFound),
        onSuccess: (_, comment) => patchComments(comment.post_id, (data) => removeItem(data, comment.id))
    });
}
