import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { colors } from 'Assets/theme';
import { useServices } from 'Services';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export const Stack = createNativeStackNavigator();
export const STACK_OPTIONS = { headerShown: false };

/** A NavigationContainer whose sheets can navigate. It hides the launch screen once it has drawn. */
export function NavigationRoot({ children, ...containerProps }) {
    const { splashScreen } = useServices();
    return (
        <NavigationContainer
            theme={THEME}
            documentTitle={{ enabled: false }}
            onReady={splashScreen.hide}
            {...containerProps}
        >
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </NavigationContainer>
    );
}
