import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from 'Assets/theme';
import { MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from 'Constants/profile';
import { TextField } from 'UI/Components';
import { Icon, Text } from 'UI/Primitives';
import { styles } from './styles';

/** Drops the @ that people type out of habit and the space that keyboards add after a suggestion. */
function normalizeHandle(text) {
    return text.trim().replace(/^@/, '');
}

function HandleStatus({ status }) {
    const { t } = useTranslation();

    return (
        <View aria-live='polite' style={styles.handleStatus}>
            {status === 'checking' ? (
                <ActivityIndicator aria-label={t('profileForm.handleChecking')} color={colors.textMuted} />
            ) : null}
            {status === 'available' ? (
                <>
                    <Icon icon={CheckCircleIcon} size={18} color='success' />
                    <Text variant='label' color='success'>
                        {t('profileForm.handleAvailable')}
                    </Text>
                </>
            ) : null}
        </View>
    );
}

/** @param {{ form: import('./useProfileForm').ProfileForm }} props */
export function HandleField({ form }) {
    const { t } = useTranslation();

    return (
        <TextField
            label={t('profileForm.handle')}
            hint={t('profileForm.handleHint', { min: MIN_HANDLE_LENGTH, max: MAX_HANDLE_LENGTH })}
            value={form.values.handle}
            onChangeText={(text) => form.setValue('handle', normalizeHandle(text))}
            onBlur={() => form.setTouched('handle')}
            error={form.getError('handle')}
            leading={
                <Text aria-hidden variant='input' color='textMuted' style={styles.handlePrefix}>
                    {t('profileForm.handlePrefix')}
                </Text>
            }
            trailing={<HandleStatus status={form.handleStatus} />}
            autoCapitalize='none'
            autoComplete='off'
            autoCorrect={false}
            enterKeyHint='done'
        />
    );
}
