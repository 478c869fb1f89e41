import { useNavigation } from '@react-navigation/native';
import { LockKeyholeMinimalisticIcon } from '@solar-icons/react-native/bold/lock-keyhole-minimalistic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { Button, FormScrollView, IconTile, ListGroup, ScreenHeader, SectionTitle, StatusBanner } from 'UI/Components';
import { Card, Text } from 'UI/Primitives';
import { ROOM_TYPE_ICONS, RoomTags, useRoomEntry } from 'UI/Widgets';
import { explainJoinRefusal } from 'Utils/rooms';

import { MemberRow, sortMembers } from './MemberRow';
import { RoomMenuButton } from './RoomMenu';
import { styles } from './styles';

const MAX_LISTED_MEMBERS = 10;

function JoinFooter({ room }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { requestJoin, joiningRoomId, confirmationSheet } = useRoomEntry();
    const refusal = explainJoinRefusal(room, useCurrentUser().profile.rank_tier);
    const explanation = refusal ?? (isOnline ? null : t('room.offline'));

    return (
        <>
            {explanation ? <StatusBanner title={t('room.cannotJoin')} message={explanation} /> : null}
            {!explanation && room.type === 'voice' ? (
                <Text variant='small' color='textSecondary' align='center'>
                    {t('room.microphoneHint')}
                </Text>
            ) : null}
            <Button
                label={t(room.join_refusal === 'room_full' ? 'rooms.full' : 'room.joinRoom')}
                icon={refusal ? LockKeyholeMinimalisticIcon : undefined}
                disabled={explanation !== null}
                isLoading={joiningRoomId !== null}
                onPress={() => requestJoin(room)}
            />
            {confirmationSheet}
        </>
    );
}

/**
 * An open room as a non-member sees it.
 *
 * @param {{ room: import('Queries/rooms').RoomDetail, onOpenMenu: () => void }} props
 */
export function RoomPreview({ room, onOpenMenu }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const members = sortMembers(room).slice(0, MAX_LISTED_MEMBERS);
    const unlistedCount = room.members.length - members.length;

    return (
        <>
            <ScreenHeader title={t(`room.title.${room.type}`)} trailing={<RoomMenuButton onPress={onOpenMenu} />} />
            <FormScrollView footer={<JoinFooter room={room} />}>
                <Card variant='accent' style={styles.summary}>
                    <IconTile {...ROOM_TYPE_ICONS[room.type]} isTinted size={64} />
                    <Text role='heading' variant='title' align='center' style={styles.name}>
                        {room.name}
                    </Text>
                    <RoomTags room={room} style={styles.centeredTags} />
                </Card>
                <SectionTitle
                    title={t('room.members.present')}
                    trailing={t('rooms.occupancyInWords', { memberCount: room.member_count, capacity: room.capacity })}
                />
                <View style={styles.members}>
                    {members.length > 0 ? (
                        <ListGroup>
                            {members.map((member) => (
                                <MemberRow
                                    key={member.user.id}
                                    member={member}
                                    ownerId={room.owner_id}
                                    onPress={() => navigation.navigate('PlayerProfile', { userId: member.user.id })}
                                />
                            ))}
                        </ListGroup>
                    ) : null}
                    {room.member_count === 0 || unlistedCount > 0 ? (
                        <Text color='textSecondary' align='center'>
                            {t(unlistedCount > 0 ? 'room.members.moreCount' : 'room.members.none', {
                                count: unlistedCount
                            })}
                        </Text>
                    ) : null}
                </View>
            </FormScrollView>
        </>
    );
}
