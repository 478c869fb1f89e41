import { useEffect } from 'react';

import { useServices } from 'Services';

export function useHideSplashScreen() {
    const { splashScreen } = useServices();
    useEffect(() => {
        splashScreen.hide();
    }, [splashScreen]);
}
