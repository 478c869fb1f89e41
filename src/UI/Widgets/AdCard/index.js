import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from 'Assets/theme';
import { Tag } from 'UI/Components';
import { Card, Gradient, Icon, Text, Touchable } from 'UI/Primitives';
import { styles } from './styles';

/**
 * A banner with the "Ad" label, for an AdSlot to fill.
 *
 * @param {object} props
 * @param {import('react').ComponentType} props.icon
 * @param {import('UI/Primitives/Gradient').ThemeGradient} props.gradient Behind the icon. It must be light.
 * @param {string} props.title
 * @param {string} props.sponsor
 * @param {() => void} props.onOpenPro
 */
export function AdCard({ icon, gradient, title, sponsor, onOpenPro }) {
    const { t } = useTranslation();

    return (
        <Card variant='inactive' radius={radii.row} padding={spacing.md} style={styles.card}>
            <View style={styles.art}>
                <Gradient gradient={gradient} radius={radii.chip} />
                <Icon icon={icon} color='background' />
            </View>
            <View accessible aria-label={t('ads.description', { title, sponsor })} style={styles.texts}>
                <Text variant='label'>{title}</Text>
                <View style={styles.byline}>
                    <Tag label={t('ads.label')} style={styles.label} />
                    <Text variant='caption' color='textMuted' numberOfLines={1} style={styles.sponsor}>
                        {sponsor}
                    </Text>
                </View>
            </View>
            <Touchable role='button' onPress={() => onOpenPro()} style={styles.action}>
                <Text variant='caption' color='link' align='right'>
                    {t('ads.remove')}
                </Text>
            </Touchable>
        </Card>
    );
}
