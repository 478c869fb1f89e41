import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { ScreenHeader } from 'UI/Components';
import { Gradient, Text } from 'UI/Primitives';
import { styles } from './styles';

const STEPS = [1, 2];

/**
 * The header of the two onboarding screens, with their progress. Other props go to `ScreenHeader`.
 *
 * @param {object} props
 * @param {1 | 2} props.step Create Profile is 1, and Link Game Account is 2.
 */
export function OnboardingHeader({ step, ...headerProps }) {
    const { t } = useTranslation();

    return (
        <ScreenHeader {...headerProps}>
            <View style={styles.progress}>
                {STEPS.map((barStep) => (
                    <View key={barStep} style={styles.bar}>
                        {barStep <= step ? <Gradient gradient='progress' radius={radii.round} /> : null}
                    </View>
                ))}
                <Text variant='caption' color='textSecondary' style={styles.label}>
                    {t('onboardingHeader.step', { step, stepCount: STEPS.length })}
                </Text>
            </View>
        </ScreenHeader>
    );
}
