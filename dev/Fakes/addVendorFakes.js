import { createFakePush } from './fakePush';

/** Returns `services` with a fake in the role of each vendor that the release leaves to the operator. */
export function addVendorFakes(services) {
    return { ...services, push: createFakePush(services.config.apiUrl) };
}
