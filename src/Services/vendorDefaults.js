import { ServiceError } from './ServiceError';

/**
 * The Billing of a build with no store billing library.
 * @type {import('./interfaces').Billing}
 */
export const unavailableBilling = {
    listPlans: async () => [],
    async purchase(product) {
        throw new ServiceError('billing_unavailable', `Cannot purchase product=${product}: no billing is configured`);
    },
    restore: async () => []
};

/**
 * The PushService of a build with no push vendor.
 * @type {import('./interfaces').PushService}
 */
export const disabledPush = {
    register: async () => null,
    onMessage: () => () => {}
};
