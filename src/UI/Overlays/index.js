export * from './CallBar';
export * from './NotificationListener';
export * from './PasskeyOffer';
export * from './PurchaseListener';
export * from './TabBar';
