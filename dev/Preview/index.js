import { AppRegistry } from 'react-native';

import { registerApp } from 'App/registerApp';

import { addVendorFakes } from '../Fakes/addVendorFakes';
import { createBrowserServices } from './Services';

const appName = registerApp(addVendorFakes(createBrowserServices()));
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
