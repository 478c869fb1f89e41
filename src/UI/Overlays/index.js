export * from './NotificationListener';
export * from './TabBar';
