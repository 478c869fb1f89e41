import { KeyIcon } from '@solar-icons/react-native/bold/key';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from 'Assets/theme';
import { usePasskeyOffer } from 'Queries/passkeys';
import { Button, IconTile } from 'UI/Components';
import { Card, FadeIn, Text } from 'UI/Primitives';
import { AddPasskeyButton } from 'UI/Widgets';
import { styles } from './styles';

/** A card above the tab bar, so that it never covers onboarding or blocks a screen. */
export function PasskeyOffer() {
    const { t } = useTranslation();
    const { isOpen, dismiss } = usePasskeyOffer();

    if (!isOpen) {
        return null;
    }
    return (
        <FadeIn rise={spacing.lg} style={styles.container}>
            <Card variant='accent' style={styles.card}>
                <View style={styles.row}>
                    <IconTile icon={KeyIcon} color='cyan' />
                    <View style={styles.column}>
                        <Text role='heading' variant='strong'>
                            {t('passkeys.offer.title')}
                        </Text>
                        <Text variant='small' color='textSecondary'>
                            {t('passkeys.offer.message')}
                        </Text>
                    </View>
                </View>
                <View style={styles.row}>
                    <Button
                        variant='tonal'
                        isCompact
                        label={t('passkeys.offer.dismiss')}
                        onPress={dismiss}
                        style={styles.column}
                    />
                    <AddPasskeyButton isCompact onAdded={dismiss} style={styles.column} />
                </View>
            </Card>
        </FadeIn>
    );
}
