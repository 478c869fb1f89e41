/** Durations are milliseconds. */
export const motion = {
    press: { scale: 0.97, opacity: 0.85, inDuration: 100, outDuration: 150 },
    spring: { damping: 20, stiffness: 220, mass: 1 },
    fadeDuration: 200,
    /** Replaces movement while Reduce Motion is on. */
    reducedDuration: 150,
    enterDuration: 300,
    progressDuration: 600,
    like: { scale: 1.25, duration: 300 },
    stagger: { delay: 60, rise: 12, duration: 300 },
    skeletonDuration: 1200,
    speakingRing: { scale: 1.08, duration: 900 }
};
