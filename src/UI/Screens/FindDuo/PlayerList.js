import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { EyeClosedIcon } from '@solar-icons/react-native/outline/eye-closed';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from 'Assets/theme';
import { useCurrentUser } from 'Queries/currentUser';
import { useSaveDuoListing } from 'Queries/players';
import { PagedList, SectionTitle, StatusBanner } from 'UI/Components';
import { Skeleton } from 'UI/Primitives';
import { PlayerRow, QueryFallback, useErrorToast } from 'UI/Widgets';

import { BoostedCard } from './BoostedCard';
import { styles } from './styles';

const SKELETON_ROW_COUNT = 7;
const SKELETON_ROW_HEIGHT = 72;

const getRowType = (row) => row.type;

function buildRows(players, isSearchResult) {
    // A boost that is refunded between two pages lists its player in both sections.
    const uniquePlayers = [...new Map(players.map((player) => [player.id, player])).values()];
    const buildRow = (type) => (player) => ({ id: player.id, type, player });
    if (isSearchResult) {
        return uniquePlayers.map(buildRow('recent'));
    }
    return ['boosted', 'recent'].flatMap((type) => {
        const rows = uniquePlayers.filter((player) => player.is_boosted === (type === 'boosted')).map(buildRow(type));
        return rows.length > 0 ? [{ id: type, type: 'title' }, ...rows] : [];
    });
}

function UnlistedBanner() {
    const { t } = useTranslation();
    const saveListing = useSaveDuoListing({ onError: useErrorToast() });

    return useCurrentUser().is_listed_in_duo_search ? null : (
        <StatusBanner
            icon={EyeClosedIcon}
            title={t('findDuo.unlisted.title')}
            message={t('findDuo.unlisted.message')}
            actionLabel={t('findDuo.unlisted.action')}
            onAction={() => saveListing.mutate(true)}
            style={styles.banner}
        />
    );
}

function ListSkeleton() {
    return (
        <View style={styles.skeleton}>
            <Skeleton width={130} height={14} />
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
                <Skeleton key={index} height={SKELETON_ROW_HEIGHT} radius={radii.card} />
            ))}
        </View>
    );
}

/**
 * @param {object} props
 * @param {ReturnType<typeof import('Queries/players').usePlayers>} props.players
 * @param {boolean} props.isSearchResult Lists the players without sections.
 * @param {() => void} props.onRefresh Called in addition to reloading the list.
 * @param {import('react').ReactElement} props.empty
 */
export function PlayerList({ players: { query, items, listProps }, isSearchResult, onRefresh, empty }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const listRef = useRef(null);
    useScrollToTop(listRef);
    const rows = useMemo(() => buildRows(items, isSearchResult), [items, isSearchResult]);
    const openProfile = useCallback(
        (player) => navigation.navigate('PlayerProfile', { userId: player.id }),
        [navigation]
    );

    function renderRow({ item: { id, type, player } }) {
        if (type === 'title') {
            const hint = id === 'boosted' ? t('findDuo.boostHint') : undefined;
            return <SectionTitle title={t(`findDuo.sections.${id}`)} trailing={hint} style={styles.sectionTitle} />;
        }
        const Row = type === 'boosted' ? BoostedCard : PlayerRow;
        return <Row player={player} onPress={openProfile} />;
    }

    return (
        <PagedList
            {...listProps}
            ref={listRef}
            data={rows}
            gap={spacing.rowGap}
            getItemType={getRowType}
            renderItem={renderRow}
            keyboardDismissMode='on-drag'
            onRefresh={() => {
                onRefresh();
                return listProps.onRefresh();
            }}
            header={isSearchResult ? undefined : <UnlistedBanner />}
            empty={
                <QueryFallback query={query} skeleton={<ListSkeleton />}>
                    {empty}
                </QueryFallback>
            }
        />
    );
}
