import { useState } from 'react';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ActionSheet, ConfirmSheet, OptionSheet, Sheet } from 'UI/Components';

const COUNTRIES = [
    { value: 'DZ', label: 'Algeria' },
    { value: 'CI', label: 'Côte d’Ivoire' },
    { value: 'DE', label: 'Germany', keywords: 'Deutschland' }
];

function renderSheet(element) {
    render(element, { wrapper: GestureHandlerRootView });
}

function getOptionLabels() {
    return screen.queryAllByRole('radio').map((option) => option.props.accessibilityLabel);
}

function listenForAndroidBack() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    return () => addEventListener.mock.lastCall[1]();
}

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
    it('renders nothing while closed', () => {
        renderSheet(<Sheet isOpen={false} title='Filters' />);

        expect(screen.queryByText('Filters')).toBeNull();
    });

    it('closes from its Close button', async () => {
        const onClose = jest.fn();
        renderSheet(<Sheet isOpen title='Filters' onClose={onClose} />);

        await userEvent.press(screen.getByRole('button', { name: 'Close' }));

        expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('consumes the Android back button to close', () => {
        const pressBack = listenForAndroidBack();
        const onClose = jest.fn();
        renderSheet(<Sheet isOpen title='Filters' onClose={onClose} />);

        expect(pressBack()).toBe(true);
        expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('closes when another screen opens', () => {
        const Stack = createNativeStackNavigator();
        const navigationRef = createNavigationContainerRef();
        const onClose = jest.fn();
        renderSheet(
            <NavigationContainer ref={navigationRef}>
                <Stack.Navigator>
                    <Stack.Screen name='Feed'>{() => <Sheet isOpen title='Filters' onClose={onClose} />}</Stack.Screen>
                    <Stack.Screen name='Chat'>{() => null}</Stack.Screen>
                </Stack.Navigator>
            </NavigationContainer>
        );

        act(() => navigationRef.navigate('Chat'));

        expect(onClose).toHaveBeenCalledTimes(1);
    });
});

describe('ConfirmSheet', () => {
    it('ignores the Android back button while pending', () => {
        const pressBack = listenForAndroidBack();
        const onClose = jest.fn();
        renderSheet(<ConfirmSheet isOpen isPending title='Delete post?' confirmLabel='Delete' onClose={onClose} />);

        expect(pressBack()).toBe(true);
        expect(onClose).not.toHaveBeenCalled();
    });

    it('disables both buttons while pending', () => {
        renderSheet(<ConfirmSheet isOpen isPending title='Delete post?' confirmLabel='Delete' />);

        expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
    });
});

describe('ActionSheet', () => {
    it('lets an action open another sheet through shared state', async () => {
        function PostMenu() {
            const [openSheet, setOpenSheet] = useState('menu');
            const actions = [false, { label: 'Delete', onPress: () => setOpenSheet('confirm') }];
            return (
                <>
                    <ActionSheet isOpen={openSheet === 'menu'} onClose={() => setOpenSheet(null)} actions={actions} />
                    <Sheet isOpen={openSheet === 'confirm'} title='Delete post?' />
                </>
            );
        }
        renderSheet(<PostMenu />);

        await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

        expect(screen.getByRole('heading', { name: 'Delete post?' })).toBeOnTheScreen();
    });
});

describe('OptionSheet', () => {
    function renderOptionSheet(props) {
        const handlers = { onChange: jest.fn(), onClose: jest.fn() };
        renderSheet(<OptionSheet isOpen title='Country' options={COUNTRIES} value={null} {...handlers} {...props} />);
        return handlers;
    }

    it('closes after a single choice', async () => {
        const { onChange, onClose } = renderOptionSheet();

        await userEvent.press(screen.getByRole('radio', { name: 'Germany' }));

        expect(onChange).toHaveBeenCalledWith('DE');
        expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('stays open after one of multiple choices', async () => {
        const { onChange, onClose } = renderOptionSheet({ isMultiple: true, value: ['DZ'] });

        await userEvent.press(screen.getByRole('checkbox', { name: 'Germany' }));

        expect(onChange).toHaveBeenCalledWith(['DZ', 'DE']);
        expect(onClose).not.toHaveBeenCalled();
    });

    it.each([
        [" COTE D'I ", ['Côte d’Ivoire']],
        ['deutsch', ['Germany']],
        ['ger', ['Germany', 'Algeria']],
        ['.*', []]
    ])('searching for "%s" lists %j', (query, expectedLabels) => {
        renderOptionSheet({ isSearchable: true });

        fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search' }), query);

        expect(getOptionLabels()).toEqual(expectedLabels);
    });

    it('mounts one screen of 250 options, starting with the current choice', () => {
        const options = Array.from({ length: 250 }, (_, index) => ({ value: index, label: `Country ${index}` }));

        renderOptionSheet({ options, value: 200 });

        expect(getOptionLabels()).toHaveLength(14);
        expect(getOptionLabels()[0]).toBe('Country 200');
    });
});
