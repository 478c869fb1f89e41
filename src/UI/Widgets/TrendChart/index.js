import { useId, useState } from 'react';
import { View } from 'react-native';
// The package's root also loads react-native-linear-gradient, which only its bar charts use.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { LinearGradient, Stop } from 'react-native-svg';

import { colors, gradients, MAX_FONT_SCALE } from 'Assets/theme';
import { Card, FadeIn, Text } from 'UI/Primitives';
import { computeAxis } from './axis';
import { PLOT_HEIGHT, PLOT_MARGIN, styles } from './styles';

// Points between the line's ends and the plot's edges, which keep the last marker whole.
const EDGE_SPACING = 8;
// The value of gifted-charts' `CurveType.QUADRATIC`, which never overshoots a point.
const QUADRATIC_CURVE = 1;

function Plot({ values, axis, width }) {
    const gradientId = useId();
    const { stops } = gradients.progress;

    // User space, because a flat line's bounding box has no height and would get no gradient.
    const renderLineGradient = () => (
        <LinearGradient id={gradientId} gradientUnits='userSpaceOnUse' x1={0} y1={0} x2={width} y2={0}>
            {stops.map(({ color }, index) => (
                <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
        </LinearGradient>
    );

    return (
        <LineChart
            data={values.map((value, index) => ({ value: value - axis.min, hideDataPoint: index < values.length - 1 }))}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={axis.step * axis.sectionCount}
            noOfSections={axis.sectionCount}
            spacing={(width - 2 * EDGE_SPACING) / (values.length - 1)}
            initialSpacing={EDGE_SPACING}
            endSpacing={EDGE_SPACING}
            yAxisExtraHeight={PLOT_MARGIN}
            disableScroll
            curved
            curveType={QUADRATIC_CURVE}
            thickness={2.5}
            lineGradient
            lineGradientId={gradientId}
            lineGradientComponent={renderLineGradient}
            areaChart
            startFillColor={colors.lavender}
            endFillColor={colors.lavender}
            startOpacity={0.3}
            endOpacity={0}
            dataPointsColor={colors.cyan}
            dataPointsRadius={5}
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisLabelsHeight={0}
            xAxisType='dashed'
            xAxisColor={colors.divider}
            rulesColor={colors.divider}
        />
    );
}

/**
 * A card with a line through at least two values, oldest first.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} props.caption Text at the right of the title.
 * @param {string} props.label Describes the line to screen readers.
 * @param {number[]} props.values
 * @param {number} props.axisUnit Ticks are multiples of it.
 * @param {(tick: number) => string} props.formatTick
 */
export function TrendChart({ title, caption, label, values, axisUnit, formatTick }) {
    const [width, setWidth] = useState(0);
    const axis = computeAxis(values, axisUnit);

    return (
        <Card accessible role='img' aria-label={label}>
            <View style={styles.header}>
                <Text variant='strong'>{title}</Text>
                <Text variant='caption' color='textSecondary'>
                    {caption}
                </Text>
            </View>
            <View style={styles.chart}>
                <View style={styles.ticks}>
                    {axis.ticks.map((tick) => (
                        <Text
                            key={tick}
                            variant='caption'
                            color='textMuted'
                            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                        >
                            {formatTick(tick)}
                        </Text>
                    ))}
                </View>
                <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
                    {width > 0 ? (
                        <FadeIn>
                            <Plot values={values} axis={axis} width={width} />
                        </FadeIn>
                    ) : null}
                </View>
            </View>
        </Card>
    );
}
