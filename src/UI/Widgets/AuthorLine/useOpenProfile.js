import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';

/** Returns a function that opens a player's profile above the current screen, unless that profile is the screen. */
export function useOpenProfile() {
    // A sheet renders outside its screen, so only the container knows the current route.
    const navigation = useContext(NavigationContainerRefContext);

    return (userId) => {
        const route = navigation.getCurrentRoute();
        // `navigate` would replace the other player's profile, and Back would skip it.
        if (route.name === 'PlayerProfile' && route.params.userId !== userId) {
            navigation.dispatch(StackActions.push('PlayerProfile', { userId }));
        } else {
            navigation.navigate('PlayerProfile', { userId });
        }
    };
}
