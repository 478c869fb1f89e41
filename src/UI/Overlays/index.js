export * from './CallBar';
export * from './NotificationListener';
export * from './PasskeyOffer';
export * from './TabBar';
