import { skipToken, useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { v4 as createUuid } from 'uuid';

import { useSocket } from 'Api/SocketContext';
import { addMessage } from 'Utils/messageLog';

import { getMessagesKey } from './messages';
import { PERSISTED } from './queryClient';

const FRAME_TYPES = { text: 'message', game_name: 'game_name_message' };
const NO_ENTRIES = [];

/**
 * The user's messages that the server has not confirmed. A failed one stays, across restarts, until the user sends it
 * again or deletes it. Nothing is sent by itself after a reconnection.
 *
 * @param {string} conversationId
 * @param {import('Utils/messageLog').Message[]} storedMessages
 * @returns `entries`, newest first, each `{ client_id, kind, body, created_at, errorCode, status }`.
 */
export function useOutbox(conversationId, storedMessages) {
    const socket = useSocket();
    const queryClient = useQueryClient();
    const queryKey = useMemo(() => ['outbox', conversationId], [conversationId]);
    const savedEntries = useQuery({ queryKey, queryFn: skipToken, meta: PERSISTED }).data ?? NO_ENTRIES;

    const deleteEntry = useCallback(
        (clientId) => {
            queryClient.setQueryData(queryKey, (entries) => entries?.filter((entry) => entry.client_id !== clientId));
        },
        [queryClient, queryKey]
    );

    const { mutate } = useMutation({
        mutationKey: queryKey,
        mutationFn: ({ client_id, kind, body }) =>
            socket.request({ type: FRAME_TYPES[kind], conversation_id: conversationId, client_id, body }),
        onSuccess({ message }) {
            queryClient.setQueryData(getMessagesKey(conversationId), (log) => addMessage(log, message));
            deleteEntry(message.client_id);
        },
        onError(error, { client_id }) {
            queryClient.setQueryData(queryKey, (entries) =>
                entries?.map((entry) => (entry.client_id === client_id ? { ...entry, errorCode: error.code } : entry))
            );
        }
    });
    const sendingIds = useMutationState({
        filters: { mutationKey: queryKey, status: 'pending' },
        select: (mutation) => mutation.state.variables.client_id
    });

    // A message whose reply was lost turns up in the log, and then has not failed.
    const storedIds = useMemo(() => new Set(storedMessages.map((message) => message.client_id)), [storedMessages]);
    useEffect(() => {
        savedEntries.filter((entry) => storedIds.has(entry.client_id)).forEach((entry) => deleteEntry(entry.client_id));
    }, [deleteEntry, savedEntries, storedIds]);

    const entries = useMemo(
        () =>
            savedEntries
                .filter((entry) => !storedIds.has(entry.client_id))
                .map((entry) => ({ ...entry, status: sendingIds.includes(entry.client_id) ? 'sending' : 'failed' })),
        [savedEntries, sendingIds, storedIds]
    );

    function sendMessage({ kind, body }) {
        const entry = { client_id: createUuid(), kind, body, created_at: new Date().toISOString(), errorCode: null };
        mutate(entry);
        queryClient.setQueryData(queryKey, (previousEntries = []) => [entry, ...previousEntries]);
    }

    return { entries, sendMessage, retryEntry: mutate, deleteEntry };
}
