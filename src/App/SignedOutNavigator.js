import { SignInScreen, VerifyCodeScreen } from 'UI/Screens';

import { NavigationRoot, Stack, STACK_OPTIONS } from './NavigationRoot';

export function SignedOutNavigator() {
    return (
        <NavigationRoot>
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
                <Stack.Screen name='SignIn' component={SignInScreen} />
                <Stack.Screen name='VerifyCode' component={VerifyCodeScreen} />
            </Stack.Navigator>
        </NavigationRoot>
    );
}
