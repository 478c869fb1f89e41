import { useScrollToTop } from '@react-navigation/native';
import { HeadphonesRoundIcon } from '@solar-icons/react-native/bold/headphones-round';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { useIsOnline } from 'Queries/connectivity';
import { Button, EmptyState, PagedList, Screen, SectionTitle } from 'UI/Components';
import { Skeleton } from 'UI/Primitives';
import { HomeHeader, OfflineBanner, QueryFallback } from 'UI/Widgets';

import { FilterBar } from './FilterBar';
import { RoomCard } from './RoomCard';
import { styles } from './styles';
import { useRoomList } from './useRoomList';

const SKELETON_CARD_COUNT = 5;
const SKELETON_CARD_HEIGHT = 106;

const getRowType = (row) => (row.room ? 'room' : 'title');

function ListSkeleton() {
    return (
        <View style={styles.skeleton}>
            {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
                <Skeleton key={index} height={SKELETON_CARD_HEIGHT} radius={radii.card} />
            ))}
        </View>
    );
}

function NoRoomsState({ hasFilters, onClearFilters, onCreate }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    return (
        <EmptyState
            icon={HeadphonesRoundIcon}
            title={t(hasFilters ? 'rooms.empty.filteredTitle' : 'rooms.empty.title')}
            message={t(hasFilters ? 'rooms.empty.filteredMessage' : 'rooms.empty.message')}
            actionLabel={t('rooms.createRoom')}
            onAction={onCreate}
            isActionDisabled={!isOnline}
        >
            {hasFilters ? (
                <Button isCompact variant='text' label={t('rooms.filters.clear')} onPress={onClearFilters} />
            ) : null}
        </EmptyState>
    );
}

export function RoomsScreen() {
    const { t } = useTranslation();
    const listRef = useRef(null);
    useScrollToTop(listRef);
    const { filters, saveFilters, query, listProps, rows, totalCount, entry, openRoom, openCreateRoom } = useRoomList();

    function renderRow({ item: { id, room, isHighlighted } }) {
        if (!room) {
            return <SectionTitle title={t(`rooms.sections.${id}`)} style={styles.sectionTitle} />;
        }
        return (
            <RoomCard
                room={room}
                isHighlighted={isHighlighted}
                isJoining={entry.joiningRoomId === id}
                onOpen={() => openRoom(room)}
                onJoin={() => entry.requestJoin(room)}
            />
        );
    }

    const fallback = (
        <QueryFallback query={query} skeleton={<ListSkeleton />}>
            {totalCount === 0 ? (
                <NoRoomsState
                    hasFilters={Object.keys(filters).length > 0}
                    onClearFilters={() => saveFilters({})}
                    onCreate={openCreateRoom}
                />
            ) : null}
        </QueryFallback>
    );

    return (
        <Screen>
            <HomeHeader
                title={t('app.tabs.Rooms')}
                subtitle={totalCount ? t('rooms.openCount', { count: totalCount }) : t('rooms.subtitle')}
            />
            <OfflineBanner message={t('rooms.offline')} />
            <FilterBar filters={filters} onChange={saveFilters} onCreate={openCreateRoom} />
            <PagedList
                {...listProps}
                // Another result starts at the top.
                key={JSON.stringify(filters)}
                ref={listRef}
                data={rows}
                getItemType={getRowType}
                renderItem={renderRow}
                empty={fallback}
                footer={rows.length > 0 ? <View style={styles.footer}>{fallback}</View> : undefined}
            />
            {entry.confirmationSheet}
        </Screen>
    );
}
