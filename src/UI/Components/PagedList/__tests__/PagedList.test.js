import { act, render, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ErrorState, ListRow, PagedList } from 'UI/Components';

async function renderList(props) {
    const onLoadMore = jest.fn();
    render(
        <PagedList
            data={[{ id: 1, map: 'Ascent' }]}
            renderItem={({ item }) => <ListRow title={item.map} />}
            onLoadMore={onLoadMore}
            {...props}
        />
    );
    await act(() => jest.runOnlyPendingTimersAsync());
    return onLoadMore;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('loads the next page when the end is visible', async () => {
    const onLoadMore = await renderList({ hasNextPage: true });

    expect(onLoadMore).toHaveBeenCalledTimes(1);
});

it.each([
    ['on the last page', { hasNextPage: false }],
    ['while a page is loading', { hasNextPage: true, isFetchingNextPage: true }],
    ['after a page failed', { hasNextPage: true, isFetchNextPageError: true }]
])('loads nothing %s', async (_name, props) => {
    const onLoadMore = await renderList(props);

    expect(screen.getByText('Ascent')).toBeOnTheScreen();
    expect(onLoadMore).not.toHaveBeenCalled();
});

it('retries a failed page from Try again', async () => {
    const onLoadMore = await renderList({ hasNextPage: true, isFetchNextPageError: true });

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(onLoadMore).toHaveBeenCalledTimes(1);
});

it('shows the empty element without items', async () => {
    await renderList({ data: [], empty: <ErrorState /> });

    expect(screen.getByRole('heading', { name: 'Couldn’t load this' })).toBeOnTheScreen();
});

it('ignores a layout event of a row that has been removed', async () => {
    await renderList();
    const { onLayout } = screen.UNSAFE_root.find(({ props }) => props.index === 0 && props.onLayout).children[0].props;
    screen.rerender(<PagedList data={[]} renderItem={() => null} />);

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});

it('spins until the refresh settles', async () => {
    let resolveRefresh;
    await renderList({ onRefresh: () => new Promise((resolve) => (resolveRefresh = resolve)) });
    const getRefreshProps = () => screen.UNSAFE_getByType(RefreshControl).props;

    act(() => {
        getRefreshProps().onRefresh();
    });
    expect(getRefreshProps().refreshing).toBe(true);

    await act(async () => resolveRefresh());
    expect(getRefreshProps().refreshing).toBe(false);
});
