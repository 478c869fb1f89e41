import { KeyIcon } from '@solar-icons/react-native/bold/key';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSignInWithPasskey } from 'Queries/passkeys';
import { Button, FieldError } from 'UI/Components';
import { Divider, Text } from 'UI/Primitives';
import { getErrorMessage } from 'Utils/errors';
import { styles } from './styles';

export function PasskeySignIn() {
    const { t } = useTranslation();
    const { mutate, isPending, error } = useSignInWithPasskey();

    return (
        <>
            <Button icon={KeyIcon} label={t('passkeys.signIn')} isLoading={isPending} onPress={() => mutate()} />
            <FieldError message={error && getErrorMessage(error)} />
            <View style={styles.separator}>
                <Divider style={styles.separatorLine} />
                <Text variant='small' color='textMuted'>
                    {t('passkeys.orCode')}
                </Text>
                <Divider style={styles.separatorLine} />
            </View>
        </>
    );
}
