import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { usePagedQuery } from './pagedQuery';
import { buildFeedKey } from './postCache';

/** The prefix of every query of a player's profile, followers and follows. */
export const PROFILES_KEY = ['profiles'];

export const buildProfileKey = (userId) => [...PROFILES_KEY, userId];

export function usePlayerProfile(userId, options) {
    const api = useApi();
    return useQuery({
        queryKey: buildProfileKey(userId),
        queryFn: () => api.get('/users/{user_id}/profile', { params: { path: { user_id: userId } } }),
        ...options
    });
}

/** @param {import('Api/schema').components['schemas']['FollowDirection']} direction */
export function useFollowList(userId, direction) {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...buildProfileKey(userId), direction],
        fetchPage: (cursor) =>
            api.get('/users/{user_id}/follows', { params: { path: { user_id: userId }, query: { direction, cursor } } })
    });
}

/** The mutation takes true to follow and false to unfollow. It stays pending until the profile has reloaded. */
export function useSetFollowed(userId, { onError }) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (shouldFollow) =>
            (shouldFollow ? api.put : api.delete)('/users/{user_id}/follow', { params: { path: { user_id: userId } } }),
        onSuccess: () => {
            queryClient.invalidateQueries({ queryKey: buildFeedKey('following') });
            return queryClient.invalidateQueries({ queryKey: PROFILES_KEY });
        },
        onError
    });
}
