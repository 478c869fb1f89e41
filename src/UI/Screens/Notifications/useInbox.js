import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useMarkNotificationsRead, useNotifications } from 'Queries/notifications';

/** Marks the inbox as read while it is on screen. `newIds` keeps what was unread during this visit. */
export function useInbox() {
    const { query, items, listProps } = useNotifications();
    const { mutate: markRead } = useMarkNotificationsRead();
    const isFocused = useIsFocused();
    const [newIds, setNewIds] = useState(() => new Set());

    const unreadIds = items.filter((notification) => !notification.is_read).map((notification) => notification.id);
    if (unreadIds.some((id) => !newIds.has(id))) {
        setNewIds(new Set([...newIds, ...unreadIds]));
    }

    const newestUnreadId = unreadIds[0];
    // Each fetch runs the effect again, which covers a failed request and a return from the background.
    useEffect(() => {
        if (newestUnreadId && isFocused && focusManager.isFocused()) {
            markRead(newestUnreadId);
        }
    }, [isFocused, markRead, newestUnreadId, query.dataUpdatedAt]);

    return { query, listProps, newIds };
}
