import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens the screen of an `offangle://` link without leaving the app. */
export function useOpenLink() {
    const linkTo = useLinkTo();
    return useCallback((url) => linkTo(url.replace('offangle://', '/')), [linkTo]);
}
