import * as Screens from 'UI/Screens';

const SCREENS = Object.fromEntries(
    Object.entries(Screens).map(([exportName, component]) => [exportName.replace(/Screen$/, ''), component])
);
const OTHER_ROUTES = ['SignIn', 'VerifyCode', 'CreateProfile', 'Store', 'Stats', 'Feed', 'FindDuo', 'Rooms', 'Profile'];

const EmptyScreen = () => null;

export function getScreen(name) {
    return SCREENS[name] ?? EmptyScreen;
}

export const STACK_ROUTES = Object.keys(SCREENS).filter((name) => !OTHER_ROUTES.includes(name));
