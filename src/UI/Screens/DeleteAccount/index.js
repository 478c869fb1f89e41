import { ChatRoundLineIcon } from '@solar-icons/react-native/bold/chat-round-line';
import { CrownStarIcon } from '@solar-icons/react-native/bold/crown-star';
import { GalleryIcon } from '@solar-icons/react-native/bold/gallery';
import { GamepadIcon } from '@solar-icons/react-native/bold/gamepad';
import { UserCircleIcon } from '@solar-icons/react-native/bold/user-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from 'Queries/connectivity';
import { useCurrentUser } from 'Queries/currentUser';
import { Button, FormScrollView, ListGroup, ListRow, Screen, ScreenHeader, StatusBanner } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { OfflineBanner } from 'UI/Widgets';
import { DeletionSheet } from './DeletionSheet';
import { styles } from './styles';

const REMOVAL_ICONS = {
    profile: UserCircleIcon,
    posts: GalleryIcon,
    chats: ChatRoundLineIcon,
    gameAccounts: GamepadIcon,
    purchases: CrownStarIcon
};

/** Also opens from onboarding, so it must not depend on a profile. */
export function DeleteAccountScreen() {
    const { t } = useTranslation();
    const { email } = useCurrentUser();
    const isOnline = useIsOnline();
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <Screen>
            <ScreenHeader title={t('deleteAccount.title')} />
            <OfflineBanner message={t('deleteAccount.offline')} />
            <FormScrollView
                footer={
                    <Button
                        variant='destructive'
                        label={t('deleteAccount.submit')}
                        disabled={!isOnline}
                        onPress={() => setIsConfirming(true)}
                    />
                }
            >
                <StatusBanner
                    title={t('deleteAccount.subscriptionTitle')}
                    message={t('deleteAccount.subscriptionMessage')}
                />
                <View style={styles.titles}>
                    <Text role='heading' variant='title'>
                        {t('deleteAccount.heading')}
                    </Text>
                    <Text color='textSecondary'>{t('deleteAccount.introduction', { email })}</Text>
                </View>
                <ListGroup>
                    {Object.entries(REMOVAL_ICONS).map(([name, icon]) => (
                        <ListRow
                            key={name}
                            icon={icon}
                            title={t(`deleteAccount.removals.${name}.title`)}
                            subtitle={t(`deleteAccount.removals.${name}.subtitle`)}
                        />
                    ))}
                </ListGroup>
            </FormScrollView>
            {isConfirming ? <DeletionSheet onClose={() => setIsConfirming(false)} /> : null}
        </Screen>
    );
}
