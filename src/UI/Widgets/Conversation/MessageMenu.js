import { useNavigation } from '@react-navigation/native';
import { CopyIcon } from '@solar-icons/react-native/outline/copy';
import { FlagIcon } from '@solar-icons/react-native/outline/flag';
import { TrashBinTrashIcon } from '@solar-icons/react-native/outline/trash-bin-trash';
import { UserCircleIcon } from '@solar-icons/react-native/outline/user-circle';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from 'Queries/currentUser';
import { ActionSheet } from 'UI/Components';

import { useCopyMessage } from './useCopyMessage';

/**
 * @param {object} props
 * @param {object | null} props.message A stored message or an outbox entry. Null closes the menu.
 * @param {() => void} props.onClose
 * @param {(clientId: string) => void} props.onDelete Discards a failed message.
 */
export function MessageMenu({ message, onClose, onDelete }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const copyMessage = useCopyMessage();
    const isReceived = message?.sender.id !== useCurrentUser().id;

    return (
        <ActionSheet
            isOpen={message !== null}
            onClose={onClose}
            actions={[
                { label: t('conversation.copy'), icon: CopyIcon, onPress: () => copyMessage(message) },
                isReceived && {
                    label: t('conversation.viewProfile'),
                    icon: UserCircleIcon,
                    onPress: () => navigation.navigate('PlayerProfile', { userId: message.sender.id })
                },
                isReceived && {
                    label: t('conversation.report'),
                    icon: FlagIcon,
                    isDestructive: true,
                    onPress: () => navigation.navigate('Report', { targetType: 'message', targetId: message.id })
                },
                message?.status === 'failed' && {
                    label: t('conversation.delete'),
                    icon: TrashBinTrashIcon,
                    isDestructive: true,
                    onPress: () => onDelete(message.client_id)
                }
            ]}
        />
    );
}
