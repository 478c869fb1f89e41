import { useNavigation } from '@react-navigation/native';
import { BellIcon } from '@solar-icons/react-native/outline/bell';
import { ChatRoundLineIcon } from '@solar-icons/react-native/outline/chat-round-line';
import { useTranslation } from 'react-i18next';

import { useUnreadMessageCount } from 'Queries/chats';
import { useUnreadNotificationCount } from 'Queries/notifications';
import { IconButton, TabHeader } from 'UI/Components';

/**
 * The chat and bell buttons with their unread counts. The parent lays them out in a row.
 *
 * @param {object} props
 * @param {'plain' | 'overArt'} [props.variant]
 */
export function HomeActions({ variant }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const messageCount = useUnreadMessageCount();
    const notificationCount = useUnreadNotificationCount();

    return (
        <>
            <IconButton
                icon={ChatRoundLineIcon}
                label={t('homeHeader.chats')}
                count={messageCount}
                variant={variant}
                onPress={() => navigation.navigate('Chats')}
            />
            <IconButton
                icon={BellIcon}
                label={t('homeHeader.notifications')}
                count={notificationCount}
                variant={variant}
                onPress={() => navigation.navigate('Notifications')}
            />
        </>
    );
}

/** The header of a home tab. It takes TabHeader's `title` and `subtitle`. */
export function HomeHeader(props) {
    return <TabHeader {...props} trailing={<HomeActions />} />;
}
