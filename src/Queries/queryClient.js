import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from 'Api/ApiError';

import { keepFirstPages } from './pagedQuery';

// Change it when a persisted response changes shape: the next launch then discards the old cache.
const CACHE_VERSION = '1';
const DAY_MS = 24 * 60 * 60 * 1000;
const CACHE_LIFETIME_MS = 14 * DAY_MS;
const STALE_TIME_MS = 30 * 1000;
const PERSISTED_PAGE_COUNT = 2;

const cacheStorage = createAsyncStorage('query-cache');

/** The `meta` of a query whose data stays available offline and after a restart. */
export const PERSISTED = { persistedForMs: CACHE_LIFETIME_MS };
/** For large records of unbounded number: the cache is one storage row, and Android reads at most 2 MB of a row. */
export const PERSISTED_FOR_ONE_DAY = { persistedForMs: DAY_MS };

function shouldRetry(failureCount, error) {
    return failureCount < 1 && isTransientError(error);
}

function shouldPersist({ meta, state }) {
    return Boolean(meta) && state.data !== undefined && Date.now() - state.dataUpdatedAt < meta.persistedForMs;
}

export function clearPersistedCache() {
    return cacheStorage.clear();
}

/** Creates the cache of one session. After `close`, it writes nothing more to storage. */
export function createSessionCache() {
    let isClosed = false;
    const storage = {
        getItem: (key) => cacheStorage.getItem(key),
        removeItem: (key) => cacheStorage.removeItem(key),
        // Writes are throttled, so one can arrive after sign-out has cleared the storage.
        setItem: async (key, value) => (isClosed ? undefined : cacheStorage.setItem(key, value))
    };
    return {
        queryClient: new QueryClient({
            defaultOptions: {
                queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_LIFETIME_MS, retry: shouldRetry },
                // A write fails at once while offline instead of waiting in a queue.
                mutations: { networkMode: 'always', retry: shouldRetry }
            }
        }),
        persistOptions: {
            persister: createAsyncStoragePersister({ storage }),
            buster: CACHE_VERSION,
            maxAge: CACHE_LIFETIME_MS,
            dehydrateOptions: {
                shouldDehydrateQuery: shouldPersist,
                // A restored mutation has no function to run, and would block later ones in its scope.
                shouldDehydrateMutation: () => false,
                serializeData: (data) => keepFirstPages(data, PERSISTED_PAGE_COUNT)
            }
        },
        close() {
            isClosed = true;
        }
    };
}
