import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { MAX_FONT_SCALE } from 'Assets/theme';
import { useServerConfig } from 'Queries/config';
import { Button, useBottomInset } from 'UI/Components';
import { Text, Touchable } from 'UI/Primitives';
import { useErrorToast } from 'UI/Widgets';
import { styles } from './styles';

function LegalLinks() {
    const { t } = useTranslation();
    const config = useServerConfig().data;
    const showErrorToast = useErrorToast();
    const urls = config ? { terms: config.terms_url, privacy: config.privacy_url } : {};

    return (
        <View style={styles.links}>
            {Object.entries(urls).map(([name, url]) => (
                <Touchable
                    key={name}
                    role='link'
                    onPress={() => Linking.openURL(url).catch(showErrorToast)}
                    style={styles.link}
                >
                    <Text
                        variant='caption'
                        weight='semiBold'
                        color='link'
                        maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
                    >
                        {t(`pro.${name}`)}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

/**
 * The main action with its renewal terms, pinned under the content.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('./useProScreen').useProScreen>} props.screen
 * @param {boolean} props.isSecondary True when the boost is the screen's main action.
 * @param {import('react').ReactNode} props.children Shown above the action.
 */
export function Footer({ screen, isSecondary, children }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const paddingBottom = useBottomInset();
    const { isPro, selectedPlan } = screen;
    const variant = isSecondary ? 'outline' : 'primary';

    return (
        <View style={[styles.footer, { paddingBottom }]}>
            {children}
            {isPro ? <Button variant={variant} label={t('controls.done')} onPress={() => navigation.goBack()} /> : null}
            {!isPro && selectedPlan ? (
                <Button
                    variant={variant}
                    label={t(`pro.plans.${selectedPlan.product}.action`, { price: selectedPlan.displayPrice })}
                    isLoading={screen.checkoutProduct === selectedPlan.product}
                    disabled={!screen.canStart || screen.isWaitingForPro}
                    onPress={() => screen.startCheckout(selectedPlan.product)}
                />
            ) : null}
            {isPro || selectedPlan ? (
                <Text
                    variant='caption'
                    color='textMuted'
                    align='center'
                    maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
                    style={styles.terms}
                >
                    {t(isPro ? 'pro.manageTerms' : 'pro.renewalTerms')}
                </Text>
            ) : null}
            <LegalLinks />
        </View>
    );
}
