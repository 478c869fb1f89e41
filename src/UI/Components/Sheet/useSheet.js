import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** Presents the modal while the calling component is mounted. */
export function useSheet({ onClose, isDismissible, navigation }) {
    const modalRef = useRef(null);
    const isMountedRef = useRef(false);

    useEffect(() => {
        const modal = modalRef.current;
        isMountedRef.current = true;
        Keyboard.dismiss();
        modal.present();
        return () => {
            isMountedRef.current = false;
            modal.dismiss();
        };
    }, []);

    function requestClose() {
        if (isDismissible) {
            onClose();
        }
    }

    const handleBackPress = useEffectEvent(() => {
        requestClose();
        return true;
    });

    useEffect(() => {
        if (Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
        return () => subscription.remove();
    }, []);

    // The portal is above the navigator, so the sheet would otherwise cover the next screen.
    const handleBlur = useEffectEvent(onClose);
    useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);

    // The modal also reports the end of a closing that the parent started, when another sheet may already be open.
    function handleDismiss() {
        if (isMountedRef.current) {
            onClose();
        }
    }

    return { modalRef, handleDismiss, requestClose };
}
