import { MenuDotsIcon } from '@solar-icons/react-native/bold/menu-dots';
import { PenNewSquareIcon } from '@solar-icons/react-native/bold/pen-new-square';
import { UserBlockIcon } from '@solar-icons/react-native/bold/user-block';
import { UserCrossIcon } from '@solar-icons/react-native/bold/user-cross';
import { ArrowLeftIcon } from '@solar-icons/react-native/outline/arrow-left';
import { FlagIcon } from '@solar-icons/react-native/outline/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { usePlayerProfile } from 'Queries/profiles';
import { ActionSheet, EmptyState, IconButton, Screen, ScreenHeader } from 'UI/Components';
import { PlayerStats, ProfileView, QueryFallback, useBlocking } from 'UI/Widgets';
import { PlayerActions } from './PlayerActions';

function PlayerMenu({ user, isBlocked, navigation }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const [isOpen, setIsOpen] = useState(false);
    const { buildBlockAction, blockSheet } = useBlocking();

    return (
        <>
            <IconButton
                variant='overArt'
                icon={MenuDotsIcon}
                label={t('profile.menu')}
                onPress={() => setIsOpen(true)}
            />
            <ActionSheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                actions={[
                    {
                        label: t('profile.report', { handle: user.handle }),
                        icon: FlagIcon,
                        isDestructive: true,
                        disabled: !isOnline,
                        onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: user.id })
                    },
                    buildBlockAction(user, isBlocked)
                ]}
            />
            {blockSheet}
        </>
    );
}

export function PlayerProfileScreen({ route, navigation }) {
    const { t } = useTranslation();
    const query = usePlayerProfile(route.params.userId, { staleTime: 0 });
    const isOwnProfile = useCurrentUser().id === route.params.userId;
    // 422 is the answer to a malformed id in a link.
    const isUnavailable = [404, 422].includes(query.error?.status);

    if (isUnavailable || !query.data) {
        return (
            <Screen hasBottomInset>
                <ScreenHeader title={t('profile.title')} />
                {isUnavailable ? (
                    <EmptyState
                        icon={UserCrossIcon}
                        title={t('profile.unavailableTitle')}
                        message={t('errors.user_not_found')}
                    />
                ) : (
                    <QueryFallback query={query} />
                )}
            </Screen>
        );
    }
    const { user, is_blocked: isBlocked } = query.data;

    return (
        <ProfileView
            key={user.id}
            user={user}
            counts={query.data}
            barLeading={
                <IconButton
                    variant='overArt'
                    icon={ArrowLeftIcon}
                    label={t('controls.back')}
                    onPress={() => navigation.goBack()}
                />
            }
            barTrailing={isOwnProfile ? null : <PlayerMenu user={user} isBlocked={isBlocked} navigation={navigation} />}
            emptyPosts={
                <EmptyState
                    isCompact
                    icon={isBlocked ? UserBlockIcon : PenNewSquareIcon}
                    title={t(isBlocked ? 'profile.blockedTitle' : 'profile.noPosts')}
                    message={t(isBlocked ? 'profile.blockedMessage' : 'profile.noPostsMessage', {
                        handle: user.handle
                    })}
                />
            }
        >
            {isOwnProfile || isBlocked ? null : <PlayerActions profile={query.data} />}
            <PlayerStats userId={user.id} />
        </ProfileView>
    );
}
