import { useNavigation } from '@react-navigation/native';
import { FlagIcon } from '@solar-icons/react-native/outline/flag';
import { MutedIcon } from '@solar-icons/react-native/outline/muted';
import { UserCircleIcon } from '@solar-icons/react-native/outline/user-circle';
import { UserCrossRoundedIcon } from '@solar-icons/react-native/outline/user-cross-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { useMuteMember, useRemoveMember } from 'Queries/rooms';
import { ActionSheet, ConfirmSheet } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';

import { useErrorToast } from '../ErrorToast';

/**
 * The actions on a room's member, with Mute and Remove for the owner. Keep it mounted while `member` is null.
 *
 * @param {object} props
 * @param {import('Utils/rooms').Room} props.room
 * @param {import('Api/schema').components['schemas']['RoomMemberRead'] | null} [props.member] Opens the sheet.
 * @param {() => void} props.onClose
 */
export function RoomMemberSheet({ room, member, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const ownId = useCurrentUser().id;
    const isOnline = useIsOnline();
    const showError = useErrorToast();
    const muting = useMuteMember(room.id);
    const removal = useRemoveMember(room.id);
    const [userToRemove, setUserToRemove] = useState(null);

    function listActions({ user, is_muted_by_owner: isMuted }) {
        const isOtherUser = user.id !== ownId;
        const canManage = isOtherUser && room.owner_id === ownId;
        return [
            {
                label: t('room.member.profile'),
                icon: UserCircleIcon,
                onPress: () => navigation.navigate('PlayerProfile', { userId: user.id })
            },
            canManage && {
                label: t(isMuted ? 'room.member.unmute' : 'room.member.mute'),
                icon: MutedIcon,
                disabled: !isOnline,
                onPress: () => muting.mutate({ userId: user.id, isMuted: !isMuted }, { onError: showError })
            },
            canManage && {
                label: t('room.member.remove'),
                icon: UserCrossRoundedIcon,
                isDestructive: true,
                disabled: !isOnline,
                onPress: () => setUserToRemove(user)
            },
            isOtherUser && {
                label: t('room.member.report'),
                icon: FlagIcon,
                isDestructive: true,
                disabled: !isOnline,
                onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: user.id })
            }
        ];
    }

    function closeConfirmation() {
        setUserToRemove(null);
        removal.reset();
    }

    return (
        <>
            {member ? (
                <ActionSheet isOpen onClose={onClose} title={member.user.handle} actions={listActions(member)} />
            ) : null}
            {userToRemove ? (
                <ConfirmSheet
                    isOpen
                    isDestructive
                    onClose={closeConfirmation}
                    title={t('room.member.confirmTitle', { handle: userToRemove.handle })}
                    message={t('room.member.confirmMessage')}
                    confirmLabel={t('room.member.confirm')}
                    onConfirm={() => removal.mutate(userToRemove.id, { onSuccess: () => setUserToRemove(null) })}
                    isPending={removal.isPending}
                    error={removal.isError && getErrorMessage(removal.error)}
                />
            ) : null}
        </>
    );
}
