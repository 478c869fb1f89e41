import appStrings from './app.json';

export default {
    app: appStrings
};
