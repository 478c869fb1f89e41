import { useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';

import { RANKS } from 'Constants/ranks';
import { getRank } from 'Utils/ranks';

// Points. A mostly vertical drag is left to the surrounding sheet or scroll view.
const ACTIVE_OFFSET_X = [-4, 4];
const FAIL_OFFSET_Y = [-12, 12];

function clampIndex(index, minIndex = 0, maxIndex = RANKS.length - 1) {
    return Math.min(Math.max(index, minIndex), maxIndex);
}

/** Holds the slider's logic, in indexes of `RANKS`. */
export function useRankRange({ minTier, maxTier, onChange }) {
    const [width, setWidth] = useState(0);
    const anchorIndexRef = useRef(0);
    const minIndex = RANKS.indexOf(getRank(minTier));
    const maxIndex = RANKS.indexOf(getRank(maxTier));

    function selectRange(firstIndex, secondIndex) {
        const [start, end] = [Math.min(firstIndex, secondIndex), Math.max(firstIndex, secondIndex)];
        if (start !== minIndex || end !== maxIndex) {
            onChange({ minTier: RANKS[start].minTier, maxTier: RANKS[end].maxTier });
        }
    }

    function getIndexAt(x) {
        return clampIndex(Math.floor((x / width) * RANKS.length));
    }

    /** Returns the end of the range that stays fixed while the nearer end moves to `index`. */
    function getAnchorIndex(index) {
        return index - minIndex < maxIndex - index ? maxIndex : minIndex;
    }

    const panGesture = usePanGesture({
        disableReanimated: true,
        activeOffsetX: ACTIVE_OFFSET_X,
        failOffsetY: FAIL_OFFSET_Y,
        onBegin: ({ x }) => {
            anchorIndexRef.current = getAnchorIndex(getIndexAt(x));
        },
        onUpdate: ({ x }) => selectRange(anchorIndexRef.current, getIndexAt(x))
    });

    return {
        minIndex,
        maxIndex,
        panGesture,
        handleLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
        /** Moves the nearer end to `index`. Selecting an end narrows the range to that rank. */
        selectRank: (index) => selectRange([minIndex, maxIndex].includes(index) ? index : getAnchorIndex(index), index),
        stepMin: (step) => selectRange(clampIndex(minIndex + step, 0, maxIndex), maxIndex),
        stepMax: (step) => selectRange(minIndex, clampIndex(maxIndex + step, minIndex))
    };
}
