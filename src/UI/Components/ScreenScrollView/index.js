import { ScrollView } from 'react-native';

import { spacing } from 'Assets/theme';
import { useBottomInset } from '../Screen';
import { styles } from './styles';
import { useRefreshControl } from './useRefreshControl';

/**
 * A screen's scrolling content, with gutters and bottom inset. Other props go to ScrollView.
 *
 * @param {object} props
 * @param {number} [props.gap] Points between children. Defaults to 10.
 * @param {() => Promise<unknown> | void} [props.onRefresh] Enables pull to refresh, which spins until it settles.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.contentContainerStyle]
 * @param {import('react').ReactNode} props.children
 */
export function ScreenScrollView({ gap = spacing.cardGap, onRefresh, contentContainerStyle, ...scrollViewProps }) {
    const paddingBottom = useBottomInset() + spacing.xl;
    const refreshControl = useRefreshControl(onRefresh);

    return (
        <ScrollView
            indicatorStyle='white'
            keyboardShouldPersistTaps='handled'
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, { gap, paddingBottom }, contentContainerStyle]}
            {...scrollViewProps}
        />
    );
}
