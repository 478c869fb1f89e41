import { dehydrate } from '@tanstack/react-query';

import { createSessionCache } from '../queryClient';

it('does not persist a mutation that waits for another in its scope', () => {
    const { queryClient, persistOptions } = createSessionCache();
    const options = { scope: { id: 'item' }, mutationFn: () => new Promise(() => {}) };
    const mutationCache = queryClient.getMutationCache();
    mutationCache.build(queryClient, options).execute();
    mutationCache.build(queryClient, options).execute();

    expect(dehydrate(queryClient, persistOptions.dehydrateOptions).mutations).toEqual([]);
});
