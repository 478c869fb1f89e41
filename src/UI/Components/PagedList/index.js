import { useCallback } from 'react';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { spacing } from 'Assets/theme';
import { useBottomInset } from '../Screen';
import { useRefreshControl } from '../ScreenScrollView/useRefreshControl';
import { LoadMoreFooter } from './LoadMoreFooter';
import { styles } from './styles';
import { useGuardedCell } from './useGuardedCell';

// FlashList's default would leave newly prepended items hidden above the viewport.
const VISIBLE_CONTENT_POSITION = { disabled: true };

const getItemId = (item) => String(item.id);

/**
 * A recycling list with gutters, pull to refresh and pagination. Its three page flags are named as
 * `useInfiniteQuery` names them. Other props (`ref`, `getItemType`, `extraData`) go to FlashList.
 * Rows are recycled: state inside a row outlives its item.
 *
 * @template Item
 * @param {object} props
 * @param {Item[]} props.data
 * @param {(info: { item: Item, index: number }) => import('react').ReactElement} props.renderItem
 * @param {(item: Item) => string} [props.keyExtractor] Defaults to the item's `id`.
 * @param {import('react').ReactElement} [props.header] Scrolls with the list.
 * @param {import('react').ReactElement} [props.empty] Shown without items: a skeleton, `EmptyState` or `ErrorState`.
 * @param {import('react').ReactElement} [props.footer] Shown after the items.
 * @param {number} [props.gap] Points between items. Defaults to 10.
 * @param {number} [props.gutter] Defaults to 16.
 * @param {() => Promise<unknown> | void} [props.onRefresh] Enables pull to refresh, which spins until it settles.
 * @param {() => void} [props.onLoadMore] Called near the end, and by Try again.
 * @param {boolean} [props.hasNextPage]
 * @param {boolean} [props.isFetchingNextPage]
 * @param {boolean} [props.isFetchNextPageError] Shows Try again and stops automatic loading.
 * @param {import('react-native').ViewStyle} [props.contentContainerStyle]
 */
export function PagedList({
    data,
    header,
    empty,
    footer,
    gap = spacing.cardGap,
    gutter = spacing.gutter,
    onRefresh,
    onLoadMore,
    hasNextPage = false,
    isFetchingNextPage = false,
    isFetchNextPageError = false,
    contentContainerStyle,
    ...listProps
}) {
    const paddingBottom = useBottomInset() + spacing.xl;
    const refreshControl = useRefreshControl(onRefresh);
    const Cell = useGuardedCell(data.length);
    const renderSeparator = useCallback(() => <View style={{ height: gap }} />, [gap]);

    function handleEndReached() {
        if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) {
            onLoadMore();
        }
    }

    return (
        <FlashList
            data={data}
            keyExtractor={getItemId}
            CellRendererComponent={Cell}
            ItemSeparatorComponent={renderSeparator}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            ListFooterComponent={
                <>
                    <LoadMoreFooter
                        isLoading={isFetchingNextPage}
                        hasFailed={isFetchNextPageError}
                        onRetry={onLoadMore}
                    />
                    {footer}
                </>
            }
            refreshControl={refreshControl}
            onEndReached={handleEndReached}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
            indicatorStyle='white'
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={{
                ...styles.content,
                paddingHorizontal: gutter,
                paddingBottom,
                ...contentContainerStyle
            }}
            {...listProps}
        />
    );
}
