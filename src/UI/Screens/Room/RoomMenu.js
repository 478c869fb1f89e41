import { useNavigation } from '@react-navigation/native';
import { MenuDotsIcon } from '@solar-icons/react-native/bold/menu-dots';
import { FlagIcon } from '@solar-icons/react-native/outline/flag';
import { Logout2Icon } from '@solar-icons/react-native/outline/logout-2';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { ActionSheet, IconButton } from 'UI/Components';

export function RoomMenuButton({ onPress }) {
    const { t } = useTranslation();
    return (
        <IconButton
            icon={MenuDotsIcon}
            iconSize={20}
            color='textSecondary'
            label={t('room.menu.open')}
            onPress={onPress}
        />
    );
}

/** @param {{ room: import('Utils/rooms').Room, onClose: () => void, onLeave: () => void }} props */
export function RoomMenu({ room, onClose, onLeave }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const isOwner = useCurrentUser().id === room.owner_id;
    const actions = [
        (room.is_member || isOwner) && {
            label: t(isOwner ? 'room.menu.close' : 'room.menu.leave'),
            icon: Logout2Icon,
            isDestructive: isOwner,
            disabled: !isOnline,
            onPress: onLeave
        },
        !isOwner && {
            label: t('room.menu.report'),
            icon: FlagIcon,
            isDestructive: true,
            disabled: !isOnline,
            onPress: () => navigation.navigate('Report', { targetType: 'room', targetId: room.id })
        }
    ];

    return <ActionSheet isOpen onClose={onClose} actions={actions} />;
}
