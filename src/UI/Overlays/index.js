export * from './CallBar';
export * from './NotificationListener';
export * from './TabBar';
