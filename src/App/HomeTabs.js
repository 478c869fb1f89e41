import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChartSquareIcon as ChartSquareBoldIcon } from '@solar-icons/react-native/bold/chart-square';
import { FireIcon as FireBoldIcon } from '@solar-icons/react-native/bold/fire';
import { HeadphonesRoundIcon as HeadphonesRoundBoldIcon } from '@solar-icons/react-native/bold/headphones-round';
import { ShopIcon as ShopBoldIcon } from '@solar-icons/react-native/bold/shop';
import { UserCircleIcon as UserCircleBoldIcon } from '@solar-icons/react-native/bold/user-circle';
import { UsersGroupRoundedIcon as UsersGroupRoundedBoldIcon } from '@solar-icons/react-native/bold/users-group-rounded';
import { ChartSquareIcon } from '@solar-icons/react-native/outline/chart-square';
import { FireIcon } from '@solar-icons/react-native/outline/fire';
import { HeadphonesRoundIcon } from '@solar-icons/react-native/outline/headphones-round';
import { ShopIcon } from '@solar-icons/react-native/outline/shop';
import { UserCircleIcon } from '@solar-icons/react-native/outline/user-circle';
import { UsersGroupRoundedIcon } from '@solar-icons/react-native/outline/users-group-rounded';
import { useTranslation } from 'react-i18next';

import { CallBar, PasskeyOffer, TabBar } from 'UI/Overlays';
import { Icon } from 'UI/Primitives';
import { FeedScreen, FindDuoScreen, ProfileScreen, RoomsScreen, StatsScreen, StoreScreen } from 'UI/Screens';

const Tab = createBottomTabNavigator();

function createTabIcon(idleIcon, selectedIcon) {
    return ({ focused, color, size }) => <Icon icon={focused ? selectedIcon : idleIcon} color={color} size={size} />;
}

const TABS = [
    { name: 'Store', component: StoreScreen, tabBarIcon: createTabIcon(ShopIcon, ShopBoldIcon) },
    { name: 'Stats', component: StatsScreen, tabBarIcon: createTabIcon(ChartSquareIcon, ChartSquareBoldIcon) },
    { name: 'Feed', component: FeedScreen, tabBarIcon: createTabIcon(FireIcon, FireBoldIcon) },
    {
        name: 'FindDuo',
        component: FindDuoScreen,
        tabBarIcon: createTabIcon(UsersGroupRoundedIcon, UsersGroupRoundedBoldIcon)
    },
    {
        name: 'Rooms',
        component: RoomsScreen,
        tabBarIcon: createTabIcon(HeadphonesRoundIcon, HeadphonesRoundBoldIcon)
    },
    { name: 'Profile', component: ProfileScreen, tabBarIcon: createTabIcon(UserCircleIcon, UserCircleBoldIcon) }
];

function renderTabBar(props) {
    return (
        <>
            <PasskeyOffer />
            <CallBar />
            <TabBar {...props} />
        </>
    );
}

export function HomeTabs() {
    const { t } = useTranslation();
    return (
        <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
            {TABS.map(({ name, component, tabBarIcon }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{ title: t(`app.tabs.${name}`), tabBarIcon }}
                />
            ))}
        </Tab.Navigator>
    );
}
