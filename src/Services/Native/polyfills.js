// uuid calls crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

// partysocket constructs a MessageEvent for every message, and React Native does not define that global.
global.MessageEvent ??= class MessageEvent extends global.Event {
    constructor(type, options) {
        super(type);
        this.data = options?.data;
    }
};
