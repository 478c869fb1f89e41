import { useNavigation } from '@react-navigation/native';

import { useCreateDirectChat } from 'Queries/chats';

import { useErrorToast } from '../ErrorToast';

/**
 * Opens the direct chat with a player, creating it if needed. A failure is shown as a toast.
 *
 * @returns {{ openDirectChat: (userId: string) => void, isPending: boolean }}
 */
export function useOpenDirectChat() {
    const navigation = useNavigation();
    const showError = useErrorToast();
    const { mutate, isPending } = useCreateDirectChat();

    function openDirectChat(userId) {
        mutate(userId, {
            onSuccess: (chat) => navigation.navigate('Chat', { conversationId: chat.id }),
            onError: showError
        });
    }

    return { openDirectChat, isPending };
}
