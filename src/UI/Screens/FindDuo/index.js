import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_HANDLE_QUERY_LENGTH } from 'Queries/players';
import { Button, Screen, SearchField } from 'UI/Components';
import { HomeHeader, OfflineBanner } from 'UI/Widgets';

import { FilterBar } from './FilterBar';
import { buildCountOptions, countActiveSections, DEFAULT_FILTERS } from './filters';
import { FilterSheet } from './FilterSheet';
import { NoPlayersState } from './NoPlayersState';
import { PlayerList } from './PlayerList';
import { styles } from './styles';
import { useFindDuo } from './useFindDuo';

export function FindDuoScreen() {
    const { t } = useTranslation();
    const { filters, saveFilters, searchText, setSearchText, handle, players, countQuery, openSheet, sheetProps } =
        useFindDuo();
    const hasFilters = countActiveSections(filters) > 0;

    function getSubtitle() {
        if (searchText !== null) {
            return t('findDuo.search.subtitle');
        }
        if (!countQuery.data) {
            return t('findDuo.subtitle');
        }
        return t(hasFilters ? 'findDuo.matchCount' : 'findDuo.playerCount', buildCountOptions(countQuery.data));
    }

    return (
        <Screen>
            <HomeHeader title={t('app.tabs.FindDuo')} subtitle={getSubtitle()} />
            <OfflineBanner />
            {searchText === null ? (
                <View style={styles.toolbar}>
                    <FilterBar
                        filters={filters}
                        onChange={saveFilters}
                        onOpenSheet={openSheet}
                        onSearch={() => setSearchText('')}
                    />
                </View>
            ) : (
                <View style={[styles.toolbar, styles.searchRow]}>
                    <SearchField
                        autoFocus
                        value={searchText}
                        onChangeText={setSearchText}
                        placeholder={t('findDuo.search.placeholder')}
                        maxLength={MAX_HANDLE_QUERY_LENGTH}
                        style={styles.searchField}
                    />
                    <Button isCompact variant='text' label={t('controls.cancel')} onPress={() => setSearchText(null)} />
                </View>
            )}
            <PlayerList
                // Another result starts at the top.
                key={handle || JSON.stringify(filters)}
                players={players}
                isSearchResult={handle !== ''}
                onRefresh={countQuery.refetch}
                empty={
                    <NoPlayersState
                        handle={handle}
                        hasFilters={hasFilters}
                        onClearFilters={() => saveFilters(DEFAULT_FILTERS)}
                    />
                }
            />
            <FilterSheet {...sheetProps} />
        </Screen>
    );
}
