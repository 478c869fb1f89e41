import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from 'Queries/currentUser';
import { useSignOut } from 'Queries/session';
import { Button, ConfirmSheet, FieldError, FormScrollView, Screen } from 'UI/Components';
import { Text } from 'UI/Primitives';
import {
    AvatarPicker,
    HandleField,
    OnboardingHeader,
    ProfileCardPreview,
    ProfileFields,
    useProfileForm
} from 'UI/Widgets';
import { styles } from './styles';

export function CreateProfileScreen({ navigation }) {
    const { t } = useTranslation();
    const { email } = useCurrentUser();
    const form = useProfileForm(null);
    const signOut = useSignOut();
    const [isSignOutOpen, setIsSignOutOpen] = useState(false);

    function openDeleteAccount() {
        setIsSignOutOpen(false);
        navigation.navigate('DeleteAccount');
    }

    return (
        <Screen>
            <OnboardingHeader step={1} onBack={() => setIsSignOutOpen(true)} />
            <FormScrollView
                gap={14}
                footer={
                    <>
                        <FieldError message={form.formError} />
                        <Button label={t('createProfile.submit')} isLoading={form.isSaving} onPress={form.submit} />
                    </>
                }
            >
                <View style={styles.introduction}>
                    <View style={styles.titles}>
                        <Text role='heading' variant='title'>
                            {t('createProfile.title')}
                        </Text>
                        <Text color='textSecondary'>{t('createProfile.subtitle')}</Text>
                    </View>
                    <AvatarPicker user={form.values} size={60} onChange={(avatar) => form.setValue('avatar', avatar)} />
                </View>
                <HandleField form={form} />
                <ProfileFields form={form} />
                <ProfileCardPreview player={form.values} />
            </FormScrollView>
            <ConfirmSheet
                isOpen={isSignOutOpen}
                onClose={() => setIsSignOutOpen(false)}
                title={t('createProfile.signOutTitle')}
                message={t('createProfile.signOutMessage', { email })}
                confirmLabel={t('app.signOut')}
                cancelLabel={t('createProfile.keepGoing')}
                isDestructive
                isPending={signOut.isPending}
                onConfirm={signOut.mutate}
            >
                <Button
                    variant='text'
                    label={t('deleteAccount.title')}
                    disabled={signOut.isPending}
                    onPress={openDeleteAccount}
                />
            </ConfirmSheet>
        </Screen>
    );
}
