import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useIsSocketReady } from 'Api/SocketContext';
import { useSaveReadMark } from 'Queries/chats';
import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { useMessageLog } from 'Queries/messages';
import { useOutbox } from 'Queries/outbox';

import { buildRows } from './buildRows';

const NO_MESSAGES = [];

function useIsForeground() {
    return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Moves the read mark to `sequence` while the conversation is in view, with one request in flight at a time. */
function useReadMark({ conversationId, sequence, isEnabled }) {
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const { mutate, reset, isPending, isError, variables: savedSequence = 0 } = useSaveReadMark(conversationId);
    const isActive = isEnabled && isFocused && isForeground;

    useEffect(() => {
        if (isActive && !isPending && sequence > savedSequence) {
            mutate(sequence);
        } else if (!isActive && isError) {
            reset();
        }
    }, [isActive, isError, isPending, mutate, reset, savedSequence, sequence]);
}

/** Returns the newest sequence number that the user has had in view. */
function useSeenSequence(syncedSequence, isAtLatest) {
    const [seenSequence, setSeenSequence] = useState(syncedSequence);
    if (isAtLatest && seenSequence !== syncedSequence) {
        setSeenSequence(syncedSequence);
    }
    return seenSequence;
}

export function useConversation({ conversationId, hasReadMark, isAtLatest }) {
    const { profile } = useCurrentUser();
    const isOnline = useIsOnline();
    const isConnected = useIsSocketReady() && isOnline;
    const { query, olderPage } = useMessageLog(conversationId);
    const { messages = NO_MESSAGES, syncedSequence = 0, olderCursor = null } = query.data ?? {};
    const outbox = useOutbox(conversationId, messages);
    const seenSequence = useSeenSequence(syncedSequence, isAtLatest);
    useReadMark({ conversationId, sequence: seenSequence, isEnabled: hasReadMark && isConnected });
    const unreadCount = messages.filter(
        ({ sequence, sender }) => sequence > seenSequence && sender.id !== profile.id
    ).length;

    const rows = useMemo(
        () => buildRows([...outbox.entries.map((entry) => ({ ...entry, sender: profile })), ...messages]),
        [messages, outbox.entries, profile]
    );

    function loadOlderMessages() {
        if (olderCursor && !olderPage.isPending) {
            olderPage.mutate(olderCursor);
        }
    }

    return { query, rows, outbox, olderPage, loadOlderMessages, isConnected, unreadCount };
}
