import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { ToastView } from './ToastView';

const BASE_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 40;

const ToastContext = createContext(null);

/**
 * Shows one toast at a time at the top of the screen, where no keyboard covers it. Touches pass through it.
 * Mount it inside SafeAreaProvider and outside BottomSheetModalProvider, so that toasts draw over sheets.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.children
 */
export function ToastProvider({ children }) {
    const [toast, setToast] = useState(null);
    const contextValue = useMemo(
        () => ({
            showToast: ({ message, tone = 'info' }) =>
                setToast((previousToast) => ({ id: (previousToast?.id ?? 0) + 1, message, tone }))
        }),
        []
    );

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        const duration = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
        const timeoutId = setTimeout(() => setToast(null), duration);
        return () => clearTimeout(timeoutId);
    }, [toast]);

    return (
        <ToastContext value={contextValue}>
            {children}
            {toast ? <ToastView key={toast.id} message={toast.message} tone={toast.tone} /> : null}
        </ToastContext>
    );
}

/**
 * @example const { showToast } = useToast();
 * @returns {{ showToast: (toast: { message: string, tone?: 'info' | 'success' | 'warning' | 'error' }) => void }}
 *     `showToast` keeps its identity between renders.
 */
export function useToast() {
    return useContext(ToastContext);
}
