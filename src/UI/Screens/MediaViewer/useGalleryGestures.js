import { useState } from 'react';
import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from 'Assets/theme';

import { clampValue, getPanLimits, getSwipeDirection, getZoomedOffset } from './geometry';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 20;
const TIMING = { duration: motion.fadeDuration };

/**
 * A pinch or a double tap zooms. A drag moves a zoomed image; otherwise it turns the page or, vertically, dismisses.
 *
 * @param {object} options
 * @param {{ width: number, height: number }[]} options.images
 * @param {number} options.initialIndex
 * @param {{ width: number, height: number } | null} options.stage The gesture area, null until measured.
 * @param {() => void} options.onDismiss
 */
export function useGalleryGestures({ images, initialIndex, stage, onDismiss }) {
    const [index, setIndex] = useState(initialIndex);
    // In pages, so that it stays right when the stage is resized.
    const position = useSharedValue(initialIndex);
    // 'move', 'page' or 'dismiss'. Null until a drag has a direction.
    const dragMode = useSharedValue(null);
    const scale = useSharedValue(1);
    const x = useSharedValue(0);
    const y = useSharedValue(0);
    const image = images[index];
    const lastIndex = images.length - 1;

    function zoomTo(nextScale, focusX, focusY, isAnimated) {
        'worklet';
        const limits = getPanLimits(image, stage, nextScale);
        const ratio = nextScale / scale.get();
        const nextX = clampValue(getZoomedOffset(x.get(), focusX - stage.width / 2, ratio), -limits.x, limits.x);
        const nextY = clampValue(getZoomedOffset(y.get(), focusY - stage.height / 2, ratio), -limits.y, limits.y);
        x.set(isAnimated ? withTiming(nextX, TIMING) : nextX);
        y.set(isAnimated ? withTiming(nextY, TIMING) : nextY);
        scale.set(isAnimated ? withTiming(nextScale, TIMING) : nextScale);
    }

    function showImage(nextIndex) {
        scale.set(1);
        x.set(0);
        y.set(0);
        position.set(withTiming(nextIndex, TIMING));
        setIndex(nextIndex);
    }

    const pinchGesture = usePinchGesture({
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            zoomTo(clampValue(scale.get() * scaleChange, 1, MAX_SCALE), focalX, focalY, false);
        }
    });

    const doubleTapGesture = useTapGesture({
        numberOfTaps: 2,
        maxDistance: DOUBLE_TAP_MAX_DISTANCE,
        onActivate: (event) => {
            zoomTo(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, event.x, event.y, true);
        }
    });

    const panGesture = usePanGesture({
        averageTouches: true,
        onActivate: () => {
            dragMode.set(scale.get() > 1 ? 'move' : null);
        },
        onUpdate: ({ changeX, changeY, translationX, translationY, numberOfPointers }) => {
            if (numberOfPointers > 1 && dragMode.get() !== 'move') {
                dragMode.set('move');
                position.set(withTiming(index, TIMING));
            }
            if (dragMode.get() === null && translationX !== translationY) {
                dragMode.set(Math.abs(translationY) > Math.abs(translationX) ? 'dismiss' : 'page');
            }
            if (dragMode.get() === 'move') {
                const limits = getPanLimits(image, stage, scale.get());
                x.set(clampValue(x.get() + changeX, -limits.x, limits.x));
                y.set(clampValue(y.get() + changeY, -limits.y, limits.y));
            } else if (dragMode.get() === 'page') {
                position.set(clampValue(index - translationX / stage.width, 0, lastIndex));
            } else {
                y.set(translationY);
            }
        },
        onDeactivate: ({ translationX, translationY, velocityX, velocityY }) => {
            if (dragMode.get() === 'move') {
                const limits = getPanLimits(image, stage, scale.get());
                x.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }));
                y.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }));
            } else if (dragMode.get() === 'page') {
                scheduleOnRN(showImage, clampValue(index - getSwipeDirection(translationX, velocityX), 0, lastIndex));
            } else if (getSwipeDirection(translationY, velocityY) === 0) {
                y.set(withTiming(0, TIMING));
            } else {
                scheduleOnRN(onDismiss);
            }
        }
    });

    const pageWidth = stage?.width ?? 0;
    return {
        index,
        showImage,
        gesture: useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture),
        stripStyle: useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * pageWidth }] })),
        zoom: { scale, x, y }
    };
}
