import { FakeAdSlot } from './FakeAdSlot';
import { createFakeBilling } from './fakeBilling';
import { createFakePush } from './fakePush';

/** Returns `services` with a fake in the role of each vendor that the release leaves to the operator. */
export function addVendorFakes(services) {
    const { apiUrl } = services.config;
    return { ...services, billing: createFakeBilling(apiUrl), push: createFakePush(apiUrl), AdSlot: FakeAdSlot };
}
