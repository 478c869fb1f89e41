import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { usePagedQuery } from '../pagedQuery';

it('keeps the result of a refresh when the list reaches its end meanwhile', async () => {
    const queryClient = new QueryClient();
    let firstItem = 'old';
    const fetchPage = async (cursor) =>
        cursor ? { items: ['last'], next_cursor: null } : { items: [firstItem], next_cursor: 'page-2' };
    const { result } = renderHook(() => usePagedQuery({ queryKey: ['list'], fetchPage }), {
        wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    });
    await waitFor(() => expect(result.current.items).toEqual(['old']));
    firstItem = 'new';

    const { onRefresh, onLoadMore } = result.current.listProps;
    await act(() => Promise.all([onRefresh(), onLoadMore()]));

    await waitFor(() => expect(result.current.items).toEqual(['new', 'last']));
});
