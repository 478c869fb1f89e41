import appStrings from './app.json';
import deviceStrings from './device.json';

export default {
    app: appStrings,
    device: deviceStrings
};
