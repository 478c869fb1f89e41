import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';

import { ScreenHeader } from 'UI/Components';
import { TabBar } from '..';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;
const getOptions = ({ route }) => ({ title: route.name, headerShown: false, tabBarIcon: () => null });

function TitleScreen({ route }) {
    return <ScreenHeader title={route.name} />;
}

it('opens and selects the pressed tab', async () => {
    render(
        <NavigationContainer>
            <Tabs.Navigator tabBar={renderTabBar} screenOptions={getOptions}>
                <Tabs.Screen name='Store' component={TitleScreen} />
                <Tabs.Screen name='Stats' component={TitleScreen} />
            </Tabs.Navigator>
        </NavigationContainer>
    );

    await userEvent.press(screen.getByRole('tab', { name: 'Stats', selected: false }));

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Stats');
    expect(screen.getByRole('heading', { name: 'Stats' })).toBeOnTheScreen();
});
