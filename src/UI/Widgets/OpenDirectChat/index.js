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

    function showChat({ id: conversationId }) {
        // A profile that was opened from this chat returns to it. A second copy would keep its own, outdated draft.
        const lastChatRoute = navigation.getState().routes.findLast((route) => route.name === 'Chat');
        navigation.navigate(
            'Chat',
            { conversationId },
            { pop: lastChatRoute?.params.conversationId === conversationId }
        );
    }

    function openDirectChat(userId) {
        mutate(userId, { onSuccess: showChat, onError: showError });
    }

    return { openDirectChat, isPending };
}
