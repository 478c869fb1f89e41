import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { App } from './index';

/** Registers the root component with an entry point's services, and returns its registered name. */
export function registerApp(services) {
    AppRegistry.registerComponent(appName, () => () => <App services={services} />);
    return appName;
}
