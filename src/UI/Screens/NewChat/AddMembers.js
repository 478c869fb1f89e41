import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddGroupMembers, useChat } from 'Queries/chats';
import { Screen, ScreenHeader } from 'UI/Components';
import { ChatFallback, useErrorToast } from 'UI/Widgets';

import { MemberSelection } from './MemberSelection';

/** @param {{ conversationId: string }} props */
export function AddMembers({ conversationId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const showError = useErrorToast();
    const { query, chat } = useChat(conversationId);
    const addMembers = useAddGroupMembers(conversationId);
    const [players, setPlayers] = useState([]);

    function submitPlayers() {
        const userIds = players.map((player) => player.id);
        addMembers.mutate(userIds, { onSuccess: () => navigation.goBack(), onError: showError });
    }

    if (!chat) {
        return <ChatFallback query={query} />;
    }
    return (
        <Screen>
            <ScreenHeader title={t('chats.addMembers.title')} subtitle={chat.name} />
            <MemberSelection
                members={chat.other_members}
                players={players}
                onChange={setPlayers}
                submitLabel={t('chats.addMembers.submit')}
                isSubmitting={addMembers.isPending}
                onSubmit={submitPlayers}
            />
        </Screen>
    );
}
