import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLeaveGroup } from 'Queries/chats';
import { ConfirmSheet } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';

// The details and the chat under them.
const CHAT_SCREEN_COUNT = 2;

/** @param {{ chat: import('Api/schema').components['schemas']['ChatRead'], onClose: () => void }} props */
export function LeaveSheet({ chat, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const leaveGroup = useLeaveGroup(chat.id, { onLeft: () => navigation.pop(CHAT_SCREEN_COUNT) });

    return (
        <ConfirmSheet
            isOpen
            isDestructive
            onClose={onClose}
            title={t('chats.details.leaveTitle', { name: chat.name })}
            message={t(chat.other_members.length > 0 ? 'chats.details.leaveMessage' : 'chats.details.leaveLastMessage')}
            confirmLabel={t('chats.details.leave')}
            isPending={leaveGroup.isPending}
            error={leaveGroup.error && getErrorMessage(leaveGroup.error)}
            onConfirm={() => leaveGroup.mutate()}
        />
    );
}
