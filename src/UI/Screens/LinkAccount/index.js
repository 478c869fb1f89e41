import { ChartSquareIcon } from '@solar-icons/react-native/bold/chart-square';
import { ShopIcon } from '@solar-icons/react-native/bold/shop';
import { UsersGroupRoundedIcon } from '@solar-icons/react-native/bold/users-group-rounded';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from 'Assets/theme';
import {
    Button,
    FieldError,
    ListGroup,
    ListRow,
    Screen,
    ScreenHeader,
    ScreenScrollView,
    StatusBanner
} from 'UI/Components';
import { Text } from 'UI/Primitives';
import { OfflineBanner, OnboardingHeader, PrivacyNote } from 'UI/Widgets';
import { LinkIllustration } from './LinkIllustration';
import { styles } from './styles';
import { useLinkAccountScreen } from './useLinkAccountScreen';

const BENEFITS = [
    { name: 'store', icon: ShopIcon, color: 'pink' },
    { name: 'stats', icon: ChartSquareIcon, color: 'link' },
    { name: 'profile', icon: UsersGroupRoundedIcon, color: 'cyan' }
];

export function LinkAccountScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { startLink, isPending, isDisabled, isUnavailable, errorMessage } = useLinkAccountScreen();

    return (
        <Screen hasBottomInset>
            {route.params?.isOnboarding ? <OnboardingHeader step={2} /> : <ScreenHeader />}
            <OfflineBanner />
            <ScreenScrollView gap={spacing.xl} contentContainerStyle={styles.content}>
                <LinkIllustration />
                <View style={styles.texts}>
                    <Text role='heading' variant='title' align='center'>
                        {t('linkAccount.title')}
                    </Text>
                    <Text color='textSecondary' align='center'>
                        {t('linkAccount.message')}
                    </Text>
                </View>
                <ListGroup hasDividers={false} padding={spacing.xs}>
                    {BENEFITS.map(({ name, icon, color }) => (
                        <ListRow
                            key={name}
                            icon={icon}
                            iconColor={color}
                            title={t(`linkAccount.benefits.${name}.title`)}
                            subtitle={t(`linkAccount.benefits.${name}.text`)}
                        />
                    ))}
                </ListGroup>
                <PrivacyNote text={t('linkAccount.unlinkNote')} />
            </ScreenScrollView>
            <View style={styles.actions}>
                {isUnavailable ? (
                    <StatusBanner
                        title={t('linkAccount.unavailableTitle')}
                        message={t('linkAccount.unavailableMessage')}
                    />
                ) : null}
                <FieldError message={errorMessage} />
                <Button
                    label={t('gameAccounts.link')}
                    isLoading={isPending}
                    disabled={isDisabled}
                    onPress={startLink}
                />
                <Button variant='text' label={t('linkAccount.skip')} onPress={() => navigation.goBack()} />
            </View>
        </Screen>
    );
}
