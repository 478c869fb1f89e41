import { useQuery } from '@tanstack/react-query';

import { useApi } from 'Api/ApiContext';

import { PERSISTED } from './queryClient';

/** The operator's notice, legal links and support address. */
export function useServerConfig() {
    const api = useApi();
    return useQuery({ queryKey: ['config'], queryFn: () => api.get('/config'), meta: PERSISTED });
}
