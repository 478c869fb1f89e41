import { ChatRoundLineIcon } from '@solar-icons/react-native/outline/chat-round-line';
import { UserCheckIcon } from '@solar-icons/react-native/outline/user-check';
import { UserPlusIcon } from '@solar-icons/react-native/outline/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { useSetFollowed } from 'Queries/profiles';
import { Button } from 'UI/Components';
import { useErrorToast, useOpenDirectChat } from 'UI/Widgets';
import { styles } from './styles';

/** @param {{ profile: import('Api/schema').components['schemas']['PlayerProfileRead'] }} props */
export function PlayerActions({ profile: { user, is_followed: isFollowed } }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const follow = useSetFollowed(user.id, { onError: useErrorToast() });
    const chat = useOpenDirectChat();

    return (
        <View style={styles.actions}>
            <Button
                isCompact
                variant={isFollowed ? 'tonal' : 'outline'}
                icon={isFollowed ? UserCheckIcon : UserPlusIcon}
                label={t(isFollowed ? 'profile.following' : 'profile.follow')}
                isLoading={follow.isPending}
                disabled={!isOnline}
                onPress={() => follow.mutate(!isFollowed)}
                style={styles.action}
            />
            <Button
                isCompact
                icon={ChatRoundLineIcon}
                label={t('posts.invite')}
                isLoading={chat.isPending}
                disabled={!isOnline}
                onPress={() => chat.openDirectChat(user.id)}
                style={styles.action}
            />
        </View>
    );
}
