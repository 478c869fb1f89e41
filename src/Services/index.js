export { ServiceError } from './ServiceError';
export { ServicesProvider, useServices } from './ServicesProvider';
export { disabledPush, unavailableBilling } from './vendorDefaults';
