import { NavigationRoot, Stack, STACK_OPTIONS } from './NavigationRoot';
import { getScreen } from './screens';

export function SignedOutNavigator() {
    return (
        <NavigationRoot>
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
                <Stack.Screen name='SignIn' component={getScreen('SignIn')} />
                <Stack.Screen name='VerifyCode' component={getScreen('VerifyCode')} />
            </Stack.Navigator>
        </NavigationRoot>
    );
}
