import { useContext } from 'react';
import { BottomSheetModal, BottomSheetView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion } from 'Assets/theme';
import { LockedBackdrop, SheetBackdrop, SheetBackground, SheetContainer } from './SheetChrome';
import { SheetLayout } from './SheetLayout';
import { useSheet } from './useSheet';

const ANIMATION_CONFIG = { duration: motion.enterDuration, easing: Easing.out(Easing.cubic) };
/** Points of travel before a drag moves the sheet. Scroll views and sliders in the body activate earlier. */
const DRAG_THRESHOLD = [-20, 20];

/**
 * A modal bottom sheet as tall as its content, above the keyboard and the home indicator. It has the role `dialog`,
 * named by its title. The backdrop, a drag down, Android's back button and leaving the screen close it.
 *
 * The children mount on opening and render in a portal. They see the app's providers and the screen's navigation, but
 * no context that the screen provides, such as Formik's.
 *
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose Called when the user closes the sheet. It must set `isOpen` to false.
 * @param {string} [props.title]
 * @param {string} [props.label] The accessible name of a sheet without a title.
 * @param {import('react').ReactNode} [props.trailing] At the right of the title. Defaults to Close; false omits it.
 * @param {import('react').ReactNode} [props.footer] Pinned under the body.
 * @param {boolean} [props.isScrollable] Pass false for a body with its own list, which then gets no gutters.
 *     Import that list from react-native-gesture-handler.
 * @param {boolean} [props.isFullHeight] Fills the screen whatever the content's height.
 * @param {boolean} [props.isDismissible] Pass false while a request is pending.
 * @param {import('react').ReactNode} props.children 16 points apart in a scrollable body.
 */
export function Sheet({ isOpen, ...sheetProps }) {
    // Each opening gets its own modal. An unmounted modal slides out showing its last content.
    return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({ onClose, isDismissible = true, ...layoutProps }) {
    const navigation = useContext(NavigationContext);
    const { modalRef, handleDismiss, requestClose } = useSheet({ onClose, isDismissible, navigation });
    const { top } = useSafeAreaInsets();

    return (
        <BottomSheetModal
            ref={modalRef}
            onDismiss={handleDismiss}
            // An accessible container would hide its controls from VoiceOver.
            accessible={false}
            accessibilityRole='none'
            accessibilityLabel={null}
            stackBehavior='push'
            topInset={top}
            enablePanDownToClose={isDismissible}
            activeOffsetY={DRAG_THRESHOLD}
            animationConfigs={ANIMATION_CONFIG}
            containerComponent={SheetContainer}
            backdropComponent={isDismissible ? SheetBackdrop : LockedBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={null}
        >
            <BottomSheetView>
                <NavigationContext value={navigation}>
                    <SheetLayout onClose={requestClose} {...layoutProps} />
                </NavigationContext>
            </BottomSheetView>
        </BottomSheetModal>
    );
}
