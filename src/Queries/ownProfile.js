import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { CURRENT_USER_KEY } from './currentUser';

/** @param {string | null} handle Null disables the query. */
export function useHandleAvailability(handle) {
    const api = useApi();
    return useQuery({
        queryKey: ['handleAvailability', handle],
        queryFn: () => api.get('/handles/{handle}', { params: { path: { handle } } }),
        enabled: handle !== null,
        gcTime: 0
    });
}

/** Creates or replaces the current user's profile with the ProfileWrite passed to `mutate`. */
export function useSaveProfile() {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (body) => api.put('/me/profile', { body }),
        onSuccess: (user) => {
            queryClient.setQueryData(CURRENT_USER_KEY, user);
            // Posts, comments, rooms and chats all embed the handle and the avatar.
            queryClient.invalidateQueries();
        }
    });
}
