import { LetterUnreadIcon } from '@solar-icons/react-native/bold/letter-unread';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FieldError, FormScrollView, IconTile, Screen, ScreenHeader } from 'UI/Components';
import { Glow, Text } from 'UI/Primitives';
import { useSecondsUntil } from 'UI/Widgets';
import { formatMinutesAndSeconds } from 'Utils/time';
import { CodeInput } from './CodeInput';
import { styles } from './styles';
import { CODE_LENGTH, useVerifyCode } from './useVerifyCode';

function ResendButton({ resendAt, ...buttonProps }) {
    const { t } = useTranslation();
    const seconds = useSecondsUntil(resendAt);
    const label =
        seconds > 0 ? t('verifyCode.resendIn', { time: formatMinutesAndSeconds(seconds) }) : t('verifyCode.resend');

    return <Button variant='text' isCompact label={label} disabled={seconds > 0} {...buttonProps} />;
}

/** @param {{ route: { params: { email: string } }, navigation: object }} props */
export function VerifyCodeScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { email } = route.params;
    const { code, changeCode, submitCode, isVerifying, error, needsNewCode, resendAt, resendCode, isResending } =
        useVerifyCode(email);

    const footer = needsNewCode ? (
        <Button label={t('verifyCode.resend')} isLoading={isResending} onPress={resendCode} />
    ) : (
        <Button
            label={t('verifyCode.submit')}
            isLoading={isVerifying}
            disabled={code.length < CODE_LENGTH}
            onPress={submitCode}
        />
    );

    return (
        <Screen>
            <Glow size={360} color='#AA82FF' opacity={0.34} y={150} />
            <ScreenHeader />
            <FormScrollView footer={footer}>
                <View style={styles.introduction}>
                    <IconTile icon={LetterUnreadIcon} color='cyan' size={72} style={styles.icon} />
                    <Text role='heading' variant='title' align='center'>
                        {t('verifyCode.title')}
                    </Text>
                    <View accessible>
                        <Text color='textSecondary' align='center'>
                            {t('verifyCode.instructions')}
                        </Text>
                        <Text variant='strong' align='center'>
                            {email}
                        </Text>
                    </View>
                </View>
                <CodeInput
                    value={code}
                    onChangeText={changeCode}
                    isInvalid={Boolean(error)}
                    isEditable={!needsNewCode}
                />
                {error ? (
                    <FieldError message={error} />
                ) : (
                    <Text variant='small' color='textMuted' align='center'>
                        {t('verifyCode.hint')}
                    </Text>
                )}
                <View style={styles.actions}>
                    {needsNewCode ? null : (
                        <ResendButton resendAt={resendAt} isLoading={isResending} onPress={resendCode} />
                    )}
                    <Button
                        variant='text'
                        isCompact
                        label={t('verifyCode.changeEmail')}
                        onPress={() => navigation.goBack()}
                    />
                </View>
            </FormScrollView>
        </Screen>
    );
}
