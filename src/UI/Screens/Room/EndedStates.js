import { useNavigation } from '@react-navigation/native';
import { LockKeyholeMinimalisticIcon } from '@solar-icons/react-native/bold/lock-keyhole-minimalistic';
import { UserCrossRoundedIcon } from '@solar-icons/react-native/bold/user-cross-rounded';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenHeader, ScreenScrollView } from 'UI/Components';

import { RoomMenuButton } from './RoomMenu';
import { styles } from './styles';

function EndedState({ room, headerAction, ...emptyStateProps }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <>
            <ScreenHeader title={room?.name} trailing={headerAction} />
            <ScreenScrollView contentContainerStyle={styles.growing}>
                <EmptyState
                    {...emptyStateProps}
                    actionLabel={t('room.backToRooms')}
                    onAction={() => navigation.popTo('Home', { screen: 'Rooms' })}
                />
            </ScreenScrollView>
        </>
    );
}

/** @param {{ room?: import('Utils/rooms').Room }} props `room` is undefined for a deleted room. */
export function ClosedState({ room }) {
    const { t } = useTranslation();
    return (
        <EndedState
            room={room}
            icon={LockKeyholeMinimalisticIcon}
            title={t('room.closed.title')}
            message={t(`room.closed.${room?.close_reason ?? 'deleted'}`)}
        />
    );
}

/** @param {{ room: import('Utils/rooms').Room, onOpenMenu: () => void }} props */
export function RemovedState({ room, onOpenMenu }) {
    const { t } = useTranslation();
    return (
        <EndedState
            room={room}
            headerAction={<RoomMenuButton onPress={onOpenMenu} />}
            icon={UserCrossRoundedIcon}
            iconColor='warning'
            title={t('room.removed.title')}
            message={t('room.removed.message')}
        />
    );
}
