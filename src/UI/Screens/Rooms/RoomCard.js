import { LockKeyholeMinimalisticIcon } from '@solar-icons/react-native/bold/lock-keyhole-minimalistic';
import { InfoCircleIcon } from '@solar-icons/react-native/outline/info-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { Button, IconTile } from 'UI/Components';
import { Card, Icon, Text, Touchable } from 'UI/Primitives';
import { AvatarStack, ROOM_TYPE_ICONS, RoomRankRange } from 'UI/Widgets';
import { explainJoinRefusal, formatRoomSummary } from 'Utils/rooms';

import { styles } from './styles';

function EntryButton({ room, isHighlighted, isJoining, onOpen, onJoin }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const sharedProps = { isCompact: true, variant: isHighlighted ? 'primary' : 'outline', style: styles.entryButton };

    if (room.join_refusal === 'room_full') {
        return <Button {...sharedProps} disabled label={t('rooms.full')} />;
    }
    if (room.is_member) {
        const name = t('rooms.openNamed', { name: room.name });
        return <Button {...sharedProps} label={t('rooms.open')} aria-label={name} onPress={onOpen} />;
    }
    return (
        <Button
            {...sharedProps}
            icon={room.join_refusal ? LockKeyholeMinimalisticIcon : undefined}
            label={t('rooms.join')}
            aria-label={t('rooms.joinNamed', { name: room.name })}
            disabled={room.join_refusal !== null || !isOnline}
            isLoading={isJoining}
            onPress={onJoin}
        />
    );
}

/**
 * @param {object} props
 * @param {import('Utils/rooms').Room} props.room
 * @param {boolean} props.isHighlighted
 * @param {boolean} props.isJoining
 * @param {() => void} props.onOpen
 * @param {() => void} props.onJoin
 */
export function RoomCard(props) {
    const { room, isHighlighted, onOpen } = props;
    const { t } = useTranslation();
    const explanation = explainJoinRefusal(room, useCurrentUser().profile.rank_tier);
    const { icon, color } = ROOM_TYPE_ICONS[room.type];
    const occupancy = { memberCount: room.member_count, capacity: room.capacity };
    const joinableVariant = isHighlighted ? 'accent' : 'default';

    return (
        <Card variant={explanation ? 'inactive' : joinableVariant} style={styles.card}>
            <View style={styles.row}>
                <Touchable role='button' hasScale={false} onPress={onOpen} style={[styles.row, styles.fill]}>
                    <IconTile icon={icon} color={explanation ? 'textMuted' : color} size={44} />
                    <View style={styles.fill}>
                        <Text variant='button' color={explanation ? 'textSecondary' : 'textPrimary'} numberOfLines={2}>
                            {room.name}
                        </Text>
                        <Text variant='caption' color='textSecondary' numberOfLines={2}>
                            {formatRoomSummary(room)}
                        </Text>
                    </View>
                </Touchable>
                <EntryButton {...props} />
            </View>
            {/* Extends the title's touch target. Screen readers read its content instead of a second button. */}
            <Touchable
                role='none'
                accessible={false}
                focusable={false}
                hasScale={false}
                onPress={onOpen}
                style={styles.details}
            >
                <View style={styles.occupancy}>
                    <AvatarStack users={room.member_previews} />
                    <Text variant='label' color='textSecondary' aria-label={t('rooms.occupancyInWords', occupancy)}>
                        {t('rooms.occupancy', occupancy)}
                    </Text>
                </View>
                <RoomRankRange room={room} />
            </Touchable>
            {explanation && room.join_refusal !== 'room_full' ? (
                <View style={styles.explanation}>
                    <Icon icon={InfoCircleIcon} size={17} color='warning' />
                    <Text variant='small' color='warning' style={styles.fill}>
                        {explanation}
                    </Text>
                </View>
            ) : null}
        </Card>
    );
}
