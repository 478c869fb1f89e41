import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from 'Queries/currentUser';
import { TextField } from 'UI/Components';
import { Text } from 'UI/Primitives';
import { Avatar } from 'UI/Widgets';

import { styles } from './styles';

export function TextSection({ value, error, isRestored, isEditable, isCompact, onChange }) {
    const { t } = useTranslation();
    const { profile } = useCurrentUser();

    return (
        <View style={styles.textSection}>
            <Avatar user={profile} />
            <View style={styles.textColumn}>
                <View style={styles.spreadRow}>
                    <Text variant='strong' numberOfLines={1} style={styles.shrinkingText}>
                        {profile.handle}
                    </Text>
                    {isRestored ? (
                        <Text variant='caption' color='cyan'>
                            {t('composer.draftRestored')}
                        </Text>
                    ) : null}
                </View>
                <TextField
                    multiline
                    aria-label={t('composer.textLabel')}
                    // A draft or a shared item is shown first, without the keyboard over it.
                    autoFocus={!isRestored && !isCompact}
                    value={value}
                    readOnly={!isEditable}
                    placeholder={t('composer.placeholder')}
                    error={error}
                    onChangeText={onChange}
                    boxStyle={styles.inputBox}
                    inputStyle={[styles.input, isCompact && styles.compactInput]}
                />
            </View>
        </View>
    );
}
