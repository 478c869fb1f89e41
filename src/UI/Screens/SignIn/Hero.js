import { HeartIcon } from '@solar-icons/react-native/bold/heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LogoMark } from 'Assets/art/brand';
import { RifleEmber } from 'Assets/art/weapons';
import { motion, radii } from 'Assets/theme';
import { FadeIn, Glow, GradientBorder, Icon, Text } from 'UI/Primitives';
import { Avatar, RankEmblem, StatChange } from 'UI/Widgets';
import { formatPercent } from 'Utils/numbers';
import { formatTier } from 'Utils/ranks';
import { CANVAS_HEIGHT, CANVAS_WIDTH, styles } from './heroStyles';

const RINGS = [
    { size: 144, opacity: 0.36 },
    { size: 224, opacity: 0.24 },
    { size: 312, opacity: 0.14 }
];
const ILLUSTRATED_TIER = 21;
const ILLUSTRATED_PLAYER = { avatar: 'fox' };

function HeroText(textProps) {
    return <Text variant='caption' color='textSecondary' allowFontScaling={false} {...textProps} />;
}

function HeroCard({ index, position, angle, children }) {
    const { delay, rise, duration } = motion.stagger;

    return (
        <FadeIn delay={index * delay} rise={rise} duration={duration} style={[styles.cardPosition, position]}>
            <View style={[styles.card, { transform: [{ rotate: `${angle}deg` }] }]}>
                <GradientBorder gradient='cardBorder' radius={radii.card} />
                {children}
            </View>
        </FadeIn>
    );
}

/** The logo among four cards that illustrate the app, scaled down to the space that the form leaves. */
export function Hero() {
    const { t } = useTranslation();
    const [scale, setScale] = useState(null);

    function handleLayout({ nativeEvent: { layout } }) {
        setScale(Math.min(1, layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT));
    }

    return (
        <View aria-hidden style={styles.hero} onLayout={handleLayout}>
            {scale === null ? null : (
                <View style={[styles.canvas, { transform: [{ scale }] }]}>
                    <Glow size={440} color='#AA82FF' opacity={0.46} />
                    {RINGS.map(({ size, opacity }) => (
                        <View key={size} style={[styles.ring, { width: size, height: size, opacity }]} />
                    ))}
                    <View>
                        <LogoMark width={108} height={108} />
                    </View>
                    <HeroCard index={0} position={styles.topLeft} angle={-8}>
                        <View style={styles.offer}>
                            <RifleEmber width={122} height={38} />
                            <View style={styles.offerCaption}>
                                <HeroText>{t('signIn.hero.inYourStore')}</HeroText>
                                <Icon icon={HeartIcon} size={15} color='pink' />
                            </View>
                        </View>
                    </HeroCard>
                    <HeroCard index={1} position={styles.topRight} angle={7}>
                        <RankEmblem tier={ILLUSTRATED_TIER} size={42} />
                        <View>
                            <HeroText>{t('rankSummaryCard.peakRank')}</HeroText>
                            <HeroText variant='label' color='textPrimary'>
                                {formatTier(ILLUSTRATED_TIER)}
                            </HeroText>
                        </View>
                    </HeroCard>
                    <HeroCard index={2} position={styles.bottomLeft} angle={5}>
                        <View>
                            <View style={styles.statValue}>
                                <HeroText variant='heading' color='textPrimary'>
                                    {formatPercent(27.4)}
                                </HeroText>
                                <StatChange change={2.1} fractionDigits={1} />
                            </View>
                            <HeroText>{t('signIn.hero.headshots')}</HeroText>
                        </View>
                    </HeroCard>
                    <HeroCard index={3} position={styles.bottomRight} angle={-6}>
                        <Avatar user={ILLUSTRATED_PLAYER} size={36} isOnline />
                        <View>
                            <HeroText variant='label' color='textPrimary'>
                                {t('signIn.hero.handle')}
                            </HeroText>
                            <HeroText color='cyan'>{t('signIn.hero.message')}</HeroText>
                        </View>
                    </HeroCard>
                </View>
            )}
        </View>
    );
}
