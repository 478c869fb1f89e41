import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBackground } from 'UI/Primitives';
import { useBottomInset } from './useBottomInset';

export { useBottomInset };

/**
 * The root of every screen: the background, below the status bar. It adds no gutter. Other props go to the View.
 * `PagedList`, `ScreenScrollView` and `FormScrollView` keep clear of the home indicator themselves.
 *
 * @param {object} props
 * @param {boolean} [props.hasTopInset] Pass false to draw art under the status bar.
 * @param {boolean} [props.hasBottomInset] Pass true when the content does not scroll.
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 * @param {import('react').ReactNode} props.children
 */
export function Screen({ hasTopInset = true, hasBottomInset = false, style, ...viewProps }) {
    const { top } = useSafeAreaInsets();
    const bottom = useBottomInset();
    const insetStyle = { paddingTop: hasTopInset ? top : 0, paddingBottom: hasBottomInset ? bottom : 0 };

    return <ScreenBackground style={[insetStyle, style]} {...viewProps} />;
}
