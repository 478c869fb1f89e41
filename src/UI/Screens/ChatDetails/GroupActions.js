import { useNavigation } from '@react-navigation/native';
import { Logout2Icon } from '@solar-icons/react-native/outline/logout-2';
import { PenIcon } from '@solar-icons/react-native/outline/pen';
import { UserPlusRoundedIcon } from '@solar-icons/react-native/outline/user-plus-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_GROUP_SIZE } from 'Constants/chats';
import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { Badge, ListGroup, ListRow, SectionTitle } from 'UI/Components';
import { ChatMemberRow } from 'UI/Widgets';
import { countChatMembers } from 'Utils/chats';

import { LeaveSheet } from './LeaveSheet';
import { RenameSheet } from './RenameSheet';
import { styles } from './styles';

/** @param {{ chat: import('Api/schema').components['schemas']['ChatRead'] }} props */
export function GroupActions({ chat }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const { profile } = useCurrentUser();
    const [openSheet, setOpenSheet] = useState(null);
    const memberCount = countChatMembers(chat);
    const isFull = memberCount >= MAX_GROUP_SIZE;
    const closeSheet = () => setOpenSheet(null);

    return (
        <>
            <ListGroup>
                <ListRow
                    icon={PenIcon}
                    title={t('chats.details.rename')}
                    disabled={!isOnline}
                    onPress={() => setOpenSheet('rename')}
                />
                <ListRow
                    icon={UserPlusRoundedIcon}
                    title={t('chats.addMembers.title')}
                    subtitle={t(isFull ? 'chats.details.full' : 'chats.addMembers.hint')}
                    disabled={isFull || !isOnline}
                    onPress={() => navigation.push('NewChat', { conversationId: chat.id })}
                />
            </ListGroup>
            <SectionTitle
                title={t('chats.details.members')}
                trailing={t('chats.details.capacity', { memberCount, max: MAX_GROUP_SIZE })}
                style={styles.sectionTitle}
            />
            <ListGroup>
                <ChatMemberRow player={profile} trailing={<Badge label={t('conversation.you')} />} />
                {chat.other_members.map((member) => (
                    <ChatMemberRow
                        key={member.id}
                        player={member}
                        onPress={() => navigation.navigate('PlayerProfile', { userId: member.id })}
                    />
                ))}
            </ListGroup>
            <ListGroup>
                <ListRow
                    isDestructive
                    icon={Logout2Icon}
                    title={t('chats.details.leave')}
                    disabled={!isOnline}
                    onPress={() => setOpenSheet('leave')}
                />
            </ListGroup>
            {openSheet === 'rename' ? <RenameSheet chat={chat} onClose={closeSheet} /> : null}
            {openSheet === 'leave' ? <LeaveSheet chat={chat} onClose={closeSheet} /> : null}
        </>
    );
}
