import { CartCrossIcon } from '@solar-icons/react-native/bold/cart-cross';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from 'Assets/theme';
import { Button, EmptyState, Screen, ScreenHeader, ScreenScrollView, SectionTitle } from 'UI/Components';
import { Glow, Skeleton } from 'UI/Primitives';
import { BoostCard, QueryFallback } from 'UI/Widgets';
import { Benefits } from './Benefits';
import { Footer } from './Footer';
import { Hero } from './Hero';
import { PlanPicker } from './PlanPicker';
import { PurchaseNotice } from './PurchaseNotice';
import { HERO_GLOW_SIZE, styles } from './styles';
import { useProScreen } from './useProScreen';

/** The `reason` param ('accounts', 'video', 'ads' or 'boost') decides what comes first. */
export function ProScreen({ route }) {
    const { t } = useTranslation();
    const reason = route.params?.reason;
    const isForBoost = reason === 'boost';
    const screen = useProScreen();
    const { plansQuery, proPlans, boostPlan, isPro } = screen;

    const boostOffer = boostPlan ? (
        <BoostCard
            price={boostPlan.displayPrice}
            {...(isForBoost && { variant: 'primary' })}
            isLoading={screen.checkoutProduct === boostPlan.product}
            disabled={!screen.canStart}
            onPress={() => screen.startCheckout(boostPlan.product)}
        />
    ) : null;

    const plansFallback = (
        <QueryFallback isCompact query={plansQuery} skeleton={<Skeleton height={104} radius={radii.card} />}>
            {proPlans.length === 0 && !boostPlan ? (
                <EmptyState
                    isCompact
                    icon={CartCrossIcon}
                    title={t('pro.unavailable.title')}
                    message={t('pro.unavailable.message')}
                />
            ) : null}
        </QueryFallback>
    );

    return (
        <Screen>
            <Glow size={HERO_GLOW_SIZE} color='pink' y='19%' />
            <ScreenHeader
                backButton='close'
                trailing={
                    <Button
                        isCompact
                        variant='text'
                        label={t('pro.restore')}
                        isLoading={screen.isRestoring}
                        disabled={!screen.canStart}
                        onPress={screen.restore}
                        style={styles.restore}
                    />
                }
            />
            <ScreenScrollView gap={spacing.lg} contentContainerStyle={styles.content}>
                <Hero isForBoost={isForBoost} hasNotice={screen.notice !== null} />
                {isForBoost ? (
                    <>
                        {boostOffer}
                        {plansFallback}
                        <SectionTitle title={t(isPro ? 'pro.yourPlan' : 'pro.wantMore')} style={styles.sectionTitle} />
                    </>
                ) : null}
                <Benefits reason={reason} />
                {!isPro && proPlans.length > 0 ? (
                    <PlanPicker plans={proPlans} value={screen.selectedPlan.product} onChange={screen.selectProduct} />
                ) : null}
                {isForBoost || isPro ? null : plansFallback}
                {!isForBoost && boostOffer ? (
                    <View style={styles.section}>
                        <SectionTitle title={t(isPro ? 'pro.boostForPro' : 'pro.justBoost')} />
                        {boostOffer}
                    </View>
                ) : null}
            </ScreenScrollView>
            <Footer screen={screen} isSecondary={isForBoost}>
                <PurchaseNotice notice={screen.notice} error={screen.error} />
            </Footer>
        </Screen>
    );
}
