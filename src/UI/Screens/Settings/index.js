import { useNavigation } from '@react-navigation/native';
import { BellIcon } from '@solar-icons/react-native/bold/bell';
import { InfoCircleIcon } from '@solar-icons/react-native/bold/info-circle';
import { KeyIcon } from '@solar-icons/react-native/bold/key';
import { ShieldWarningIcon } from '@solar-icons/react-native/bold/shield-warning';
import { TrashBinTrashIcon } from '@solar-icons/react-native/bold/trash-bin-trash';
import { UserBlockIcon } from '@solar-icons/react-native/bold/user-block';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from 'Queries/currentUser';
import { ListGroup, ListRow, Screen, ScreenHeader, ScreenScrollView, SectionTitle } from 'UI/Components';
import { Avatar, DuoListingRow, OfflineBanner } from 'UI/Widgets';
import { GameAccountsRow } from './GameAccountsRow';
import { ProCard } from './ProCard';
import { SignOutRow } from './SignOutRow';
import { styles } from './styles';

export function SettingsScreen() {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const { profile, email, role } = useCurrentUser();

    return (
        <Screen>
            <ScreenHeader title={t('settings.title')} />
            <OfflineBanner />
            <ScreenScrollView>
                <ProCard />

                <SectionTitle title={t('settings.groups.account')} style={styles.section} />
                <ListGroup>
                    <ListRow
                        leading={<Avatar user={profile} />}
                        title={profile.handle}
                        subtitle={email}
                        accessibilityHint={t('settings.editProfile')}
                        onPress={() => navigate('EditProfile')}
                    />
                    <GameAccountsRow />
                    <ListRow
                        icon={KeyIcon}
                        title={t('passkeys.title')}
                        subtitle={t('settings.passkeysSubtitle')}
                        onPress={() => navigate('Passkeys')}
                    />
                </ListGroup>

                <SectionTitle title={t('settings.groups.privacy')} style={styles.section} />
                <ListGroup>
                    <ListRow
                        icon={BellIcon}
                        title={t('settings.notifications')}
                        onPress={() => navigate('NotificationSettings')}
                    />
                    <DuoListingRow />
                    <ListRow
                        icon={UserBlockIcon}
                        title={t('settings.blockedUsers')}
                        onPress={() => navigate('BlockedUsers')}
                    />
                </ListGroup>

                <SectionTitle title={t('settings.groups.more')} style={styles.section} />
                <ListGroup>
                    {role === 'moderator' ? (
                        <ListRow
                            icon={ShieldWarningIcon}
                            iconColor='warning'
                            title={t('settings.moderationQueue')}
                            onPress={() => navigate('ModerationQueue')}
                        />
                    ) : null}
                    <ListRow
                        icon={InfoCircleIcon}
                        title={t('about.title')}
                        subtitle={t('settings.aboutSubtitle')}
                        onPress={() => navigate('About')}
                    />
                    <SignOutRow />
                </ListGroup>

                <ListGroup style={styles.section}>
                    <ListRow
                        icon={TrashBinTrashIcon}
                        title={t('deleteAccount.title')}
                        isDestructive
                        hasChevron
                        onPress={() => navigate('DeleteAccount')}
                    />
                </ListGroup>
            </ScreenScrollView>
        </Screen>
    );
}
