import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from 'Api/ApiContext';
import { useSocketEvent, useSocketResync } from 'Api/SocketContext';
import { useServices } from 'Services';

import { usePagedQuery } from './pagedQuery';
import { useScheduledRefetch } from './scheduledRefetch';

/** The prefix of the inbox and its unread count. Invalidate it after a block. */
export const NOTIFICATIONS_KEY = ['notifications'];

const UNREAD_COUNT_KEY = [...NOTIFICATIONS_KEY, 'unreadCount'];
const PREFERENCES_KEY = ['notificationPreferences'];

export function useNotifications() {
    const api = useApi();
    const queryClient = useQueryClient();
    // A deleted post or actor removes its notifications without an event, so each visit reloads the list and the count.
    useEffect(() => {
        queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY });
    }, [queryClient]);
    return usePagedQuery({
        queryKey: [...NOTIFICATIONS_KEY, 'list'],
        fetchPage: (cursor) => api.get('/notifications', { params: { query: { cursor } } }),
        staleTime: 0
    });
}

/** @returns {number} */
export function useUnreadNotificationCount() {
    const api = useApi();
    const query = useQuery({ queryKey: UNREAD_COUNT_KEY, queryFn: () => api.get('/notifications/unread-count') });
    return query.data?.unread_count ?? 0;
}

/** Keeps the inbox and its unread count current. Mount it once. */
export function useNotificationEvents() {
    const scheduleRefetch = useScheduledRefetch(NOTIFICATIONS_KEY);
    useSocketEvent('notifications_changed', scheduleRefetch);
    useSocketResync(scheduleRefetch);
}

/** The mutation takes the id of the newest notification that the user has seen. */
export function useMarkNotificationsRead() {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (notificationId) =>
            api.put('/notifications/read-mark', { body: { notification_id: notificationId } }),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY })
    });
}

export function useNotificationPreferences() {
    const api = useApi();
    return useQuery({ queryKey: PREFERENCES_KEY, queryFn: () => api.get('/me/notification-preferences') });
}

/** The mutation takes whether notifications of `type` are enabled. */
export function useSaveNotificationPreference(type, { onError }) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (isEnabled) =>
            api.put('/me/notification-preferences/{notification_type}', {
                params: { path: { notification_type: type } },
                body: { is_enabled: isEnabled }
            }),
        scope: { id: `notificationPreference:${type}` },
        onSuccess: (_, isEnabled) =>
            queryClient.setQueryData(PREFERENCES_KEY, (preferences) =>
                preferences.map((preference) =>
                    preference.type === type ? { type, is_enabled: isEnabled } : preference
                )
            ),
        onError
    });
}

/**
 * Registers this device for push once per launch. As a query, a failed registration is repeated on reconnecting and on
 * returning to the foreground. Its data is whether the device receives push messages.
 */
export function usePushRegistration() {
    const api = useApi();
    const { push } = useServices();
    return useQuery({
        queryKey: ['pushRegistration'],
        queryFn: async () => {
            const token = await push.register();
            if (token !== null) {
                await api.put('/me/device-token', { body: { token } });
            }
            return token !== null;
        },
        staleTime: 'static'
    });
}
