/** Points of a drag, including its momentum, that turn the page or dismiss the viewer. */
const SWIPE_DISTANCE = 90;
const MOMENTUM_SECONDS = 0.15;

export function clampValue(value, min, max) {
    'worklet';
    return Math.min(Math.max(value, min), max);
}

/** Returns how far a zoomed image can move from the center before its edge enters the stage. */
export function getPanLimits(image, stage, scale) {
    'worklet';
    const displayScale = Math.min(stage.width / image.width, stage.height / image.height) * scale;
    return {
        x: Math.max(0, (image.width * displayScale - stage.width) / 2),
        y: Math.max(0, (image.height * displayScale - stage.height) / 2)
    };
}

/** Returns the offset that keeps the point at `focus`, measured from the center, still while the scale changes. */
export function getZoomedOffset(offset, focus, scaleRatio) {
    'worklet';
    return focus - (focus - offset) * scaleRatio;
}

/** Returns 1 or -1 for a completed swipe along the axis or against it, and otherwise 0. */
export function getSwipeDirection(translation, velocity) {
    'worklet';
    const distance = translation + velocity * MOMENTUM_SECONDS;
    return Math.abs(distance) > SWIPE_DISTANCE ? Math.sign(distance) : 0;
}
