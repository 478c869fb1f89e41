import { PenNewSquareIcon } from '@solar-icons/react-native/bold/pen-new-square';
import { GamepadIcon } from '@solar-icons/react-native/bold/gamepad';
import { PenIcon } from '@solar-icons/react-native/outline/pen';
import { SettingsIcon } from '@solar-icons/react-native/outline/settings';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { useGameAccounts } from 'Queries/gameAccounts';
import { usePlayerProfile } from 'Queries/profiles';
import { PERSISTED } from 'Queries/queryClient';
import { EmptyState, IconButton, ListRow } from 'UI/Components';
import { Card } from 'UI/Primitives';
import { BoostCard, HomeActions, PlayerStats, ProfileView } from 'UI/Widgets';
import { formatAccountName } from 'Utils/gameAccounts';

export function ProfileScreen({ navigation }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { profile } = useCurrentUser();
    const { data: counts } = usePlayerProfile(profile.id, { meta: PERSISTED });
    const accountNames = useGameAccounts().data?.items.map(formatAccountName);

    return (
        <ProfileView
            isPersisted
            user={profile}
            counts={counts}
            barTrailing={
                <>
                    <HomeActions variant='overArt' />
                    <IconButton
                        variant='overArt'
                        icon={SettingsIcon}
                        label={t('profile.settings')}
                        onPress={() => navigation.navigate('Settings')}
                    />
                </>
            }
            nameAction={
                <IconButton
                    variant='tonal'
                    icon={PenIcon}
                    iconSize={20}
                    label={t('profile.edit')}
                    onPress={() => navigation.navigate('EditProfile')}
                />
            }
            emptyPosts={
                <EmptyState
                    isCompact
                    icon={PenNewSquareIcon}
                    title={t('profile.noPosts')}
                    message={t('profile.noOwnPostsMessage')}
                    actionLabel={t('feed.latest.emptyAction')}
                    actionVariant='outline'
                    isActionDisabled={!isOnline}
                    onAction={() => navigation.navigate('Composer')}
                />
            }
        >
            {accountNames?.length === 0 ? null : <PlayerStats userId={profile.id} />}
            <BoostCard onPress={() => navigation.navigate('Pro', { reason: 'boost' })} />
            <Card padding={0}>
                <ListRow
                    icon={GamepadIcon}
                    title={t('profile.linkedAccounts')}
                    subtitle={accountNames && (accountNames.join(', ') || t('profile.noLinkedAccount'))}
                    onPress={() => navigation.navigate('GameAccounts')}
                />
            </Card>
        </ProfileView>
    );
}
