import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

/**
 * Returns a `CellRendererComponent` that drops the layout events of indexes past `rowCount`. FlashList throws on one
 * that arrives after its data has shrunk: https://github.com/Shopify/flash-list/issues/2291
 */
export function useGuardedCell(rowCount) {
    const rowCountRef = useRef(rowCount);
    useLayoutEffect(() => {
        rowCountRef.current = rowCount;
    });
    const [Cell] = useState(
        () =>
            function GuardedCell({ index, onLayout, ...viewProps }) {
                return <View {...viewProps} onLayout={(event) => index < rowCountRef.current && onLayout(event)} />;
            }
    );
    return Cell;
}
