import '@shopify/flash-list/jestSetup';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import 'App/i18n';

setUpTests();
configure({ asyncUtilTimeout: 10000 });

// React Query's garbage collection timers last for days and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
    setInterval: (callback, delay) => setInterval(callback, delay).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    clearInterval: (timer) => clearInterval(timer)
});

beforeEach(() => onlineManager.setOnline(true));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));

// Its scroll views set state in a timer after mounting, outside any act() scope.
jest.mock('react-native-gesture-handler', () => {
    const { FlatList, ScrollView } = require('react-native');
    return { ...jest.requireActual('react-native-gesture-handler'), FlatList, ScrollView };
});

// FlashList marks itself loaded in an animation frame, outside any act() scope. Here the frame runs at once.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks', () => {
    const animationFrame = { requestAnimationFrame: (callback) => callback(0) };
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks'),
        useUnmountAwareAnimationFrame: () => animationFrame
    };
});
