import appStrings from './app.json';
import deviceStrings from './device.json';
import gameStrings from './game.json';
import timeStrings from './time.json';

export default {
    app: appStrings,
    device: deviceStrings,
    game: gameStrings,
    time: timeStrings
};
