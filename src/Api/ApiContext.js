import { createContext, useContext } from 'react';

export const ApiContext = createContext(null);

/** @returns {ReturnType<typeof import('./createApi').createApi>} The client of the current session. */
export function useApi() {
    return useContext(ApiContext);
}
