/** The `offangle://` links that notifications and other apps can open. */
export const LINKING = {
    prefixes: ['offangle://'],
    // The consent redirect belongs to the auth browser.
    filter: (url) => !url.startsWith('offangle://link'),
    config: {
        initialRouteName: 'Home',
        screens: {
            Home: {
                path: '',
                screens: {
                    Store: 'store',
                    Stats: 'stats',
                    Feed: 'feed',
                    FindDuo: 'find-duo',
                    Rooms: 'rooms',
                    Profile: 'profile'
                }
            },
            PostDetail: 'posts/:postId',
            PlayerProfile: 'players/:userId',
            Chats: 'chats',
            Chat: 'chats/:conversationId',
            Room: 'rooms/:roomId',
            Notifications: 'notifications',
            Settings: 'settings',
            BlockedUsers: 'blocked-players',
            ModerationQueue: 'moderation',
            Pro: 'pro'
        }
    }
};
