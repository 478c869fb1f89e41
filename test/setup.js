import { setUpTests } from 'react-native-reanimated';

import 'App/i18n';

setUpTests();

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

// @gorhom/bottom-sheet 5.2.14 passes dependency arrays, and Reanimated 4.7 logs one warning per call site.
const originalWarn = console.warn;
console.warn = (message, ...rest) => {
    if (!String(message).includes('Dependencies should only be used on the web')) {
        originalWarn(message, ...rest);
    }
};
