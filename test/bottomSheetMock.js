import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// The real modal opens and closes from layout events and animations, which Jest does not run.
export function BottomSheetModal({ ref, children }) {
    useImperativeHandle(ref, () => ({ present() {}, dismiss() {} }), []);
    return children;
}

export function BottomSheetModalProvider({ children }) {
    return children;
}

export const BottomSheetView = View;
export const BottomSheetBackdrop = View;
