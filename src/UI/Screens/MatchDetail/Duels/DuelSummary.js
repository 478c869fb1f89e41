import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { colors } from 'Assets/theme';
import { Card, Text } from 'UI/Primitives';
import { FigureColumn } from 'UI/Widgets';
import { formatNumber, formatPercent, formatSignedNumber } from 'Utils/numbers';
import { DONUT_SIZE, styles } from './styles';

const STROKE_WIDTH = 9;
const CENTER = DONUT_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

function Donut({ percent, label }) {
    const gradientId = useId();

    return (
        <View style={styles.donut}>
            <Svg width={DONUT_SIZE} height={DONUT_SIZE} style={styles.ring}>
                <Defs>
                    <LinearGradient id={gradientId} x1='100%' y1='0%' x2='0%' y2='0%'>
                        <Stop offset={0} stopColor={colors.pink} />
                        <Stop offset={1} stopColor={colors.cyan} />
                    </LinearGradient>
                </Defs>
                <Circle {...RING_PROPS} stroke={colors.sheetBackground} />
                {percent > 0 ? (
                    <Circle
                        {...RING_PROPS}
                        stroke={`url(#${gradientId})`}
                        strokeLinecap='round'
                        strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
                        transform={`rotate(-90 ${CENTER} ${CENTER})`}
                    />
                ) : null}
            </Svg>
            <FigureColumn variant='heading' value={formatPercent(percent, 0)} label={label} />
        </View>
    );
}

/**
 * @param {object} props
 * @param {number} props.kills Of opponents.
 * @param {number} props.deaths To opponents.
 */
export function DuelSummary({ kills, deaths }) {
    const { t } = useTranslation();
    const count = kills + deaths;
    const figureProps = { variant: 'title', style: styles.figure };

    return (
        <Card accessible variant='accent' style={styles.summary}>
            <Donut percent={(100 * kills) / count} label={t('matchDetail.duels.won')} />
            <View style={styles.texts}>
                <Text variant='strong'>{t('matchDetail.duels.summary', { kills, count })}</Text>
                <View style={styles.figures}>
                    <FigureColumn
                        {...figureProps}
                        value={formatNumber(kills)}
                        label={t('matchDetail.duels.kills')}
                        color='success'
                    />
                    <FigureColumn
                        {...figureProps}
                        value={formatNumber(deaths)}
                        label={t('matchDetail.duels.deaths')}
                        color='error'
                    />
                    <FigureColumn
                        {...figureProps}
                        value={formatSignedNumber(kills - deaths)}
                        label={t('matchDetail.duels.difference')}
                    />
                </View>
            </View>
        </Card>
    );
}
