import { useContext } from 'react';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** @returns {number} Points that the home indicator covers. Zero in a tab, where the tab bar already clears it. */
export function useBottomInset() {
    const { bottom } = useSafeAreaInsets();
    const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
    return isInTab ? 0 : bottom;
}
