import { LetterIcon } from '@solar-icons/react-native/outline/letter';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsPasskeyAvailable } from 'Queries/passkeys';
import { Button, FormScrollView, Screen, TextField } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { Hero } from './Hero';
import { LegalNotice } from './LegalNotice';
import { PasskeySignIn } from './PasskeySignIn';
import { KEYBOARD_CLEARANCE, styles } from './styles';
import { useSignInForm } from './useSignInForm';

export function SignInScreen() {
    const { t } = useTranslation();
    const { top, bottom } = useSafeAreaInsets();
    const { email, setEmail, error, isPending, submit } = useSignInForm();
    const isPasskeyAvailable = useIsPasskeyAvailable();

    return (
        <Screen hasTopInset={false}>
            <FormScrollView
                gap={0}
                bottomOffset={KEYBOARD_CLEARANCE}
                contentContainerStyle={{ paddingTop: top, paddingBottom: bottom }}
            >
                <Hero />
                <Text role='heading' variant='hero' align='center' style={styles.wordmark}>
                    {t('signIn.wordmark')}
                </Text>
                <Text variant='input' color='textSecondary' align='center'>
                    {t('signIn.tagline')}
                </Text>
                <View style={styles.form}>
                    {isPasskeyAvailable ? <PasskeySignIn /> : null}
                    <TextField
                        aria-label={t('signIn.email')}
                        placeholder={t('signIn.email')}
                        icon={LetterIcon}
                        value={email}
                        onChangeText={setEmail}
                        onSubmitEditing={submit}
                        error={error}
                        inputMode='email'
                        autoComplete='email'
                        autoCapitalize='none'
                        autoCorrect={false}
                        enterKeyHint='send'
                    />
                    <Button
                        variant={isPasskeyAvailable ? 'outline' : 'primary'}
                        label={t('signIn.requestCode')}
                        isLoading={isPending}
                        onPress={submit}
                    />
                </View>
                <LegalNotice />
            </FormScrollView>
        </Screen>
    );
}
