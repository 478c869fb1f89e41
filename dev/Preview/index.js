import { AppRegistry } from 'react-native';

import { registerApp } from 'App/registerApp';

import { createBrowserServices } from './Services';

const appName = registerApp(createBrowserServices());
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
