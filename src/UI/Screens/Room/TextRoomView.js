import { UsersGroupRoundedIcon } from '@solar-icons/react-native/outline/users-group-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useCurrentUser } from 'Queries/currentUser';
import { IconButton, ScreenHeader, Sheet } from 'UI/Components';
import { Divider } from 'UI/Primitives';
import { Conversation, RoomMemberSheet, RoomTags } from 'UI/Widgets';
import { getErrorMessage } from 'Utils/errors';

import { MemberRow, sortMembers } from './MemberRow';
import { RoomMenuButton } from './RoomMenu';
import { styles } from './styles';

/** @param {{ room: import('Queries/rooms').RoomDetail, onOpenMenu: () => void }} props */
export function TextRoomView({ room, onOpenMenu }) {
    const { t } = useTranslation();
    const ownId = useCurrentUser().id;
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    const [isMemberListOpen, setIsMemberListOpen] = useState(false);
    const [selectedMember, setSelectedMember] = useState(null);
    const isMuted = room.members.some((member) => member.user.id === ownId && member.is_muted_by_owner);

    return (
        <>
            <ScreenHeader
                title={room.name}
                subtitle={t('rooms.occupancyInWords', { memberCount: room.member_count, capacity: room.capacity })}
                trailing={
                    <>
                        <IconButton
                            icon={UsersGroupRoundedIcon}
                            label={t('room.members.title')}
                            onPress={() => setIsMemberListOpen(true)}
                        />
                        <RoomMenuButton onPress={onOpenMenu} />
                    </>
                }
            />
            {isKeyboardVisible ? null : <RoomTags room={room} style={styles.headerTags} />}
            <Divider />
            <Conversation
                conversationId={room.conversation_id}
                hasSenderNames
                emptyMessage={t('room.emptyConversation')}
                closedMessage={isMuted ? getErrorMessage({ code: 'muted_by_owner' }) : null}
            />
            <Sheet
                isOpen={isMemberListOpen}
                onClose={() => setIsMemberListOpen(false)}
                title={t('room.members.title')}
                isScrollable={false}
            >
                <FlatList
                    data={sortMembers(room)}
                    keyExtractor={(member) => member.user.id}
                    renderItem={({ item }) => (
                        <MemberRow member={item} ownerId={room.owner_id} onPress={() => setSelectedMember(item)} />
                    )}
                    indicatorStyle='white'
                    contentContainerStyle={styles.memberList}
                />
            </Sheet>
            <RoomMemberSheet room={room} member={selectedMember} onClose={() => setSelectedMember(null)} />
        </>
    );
}
