export * from './CallBar';
export * from './CallStripLayout';
export * from './NotificationListener';
export * from './PasskeyOffer';
export * from './PurchaseListener';
export * from './TabBar';
