import { MagnifierIcon } from '@solar-icons/react-native/bold/magnifier';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from 'Assets/theme';
import { useCatalog } from 'Queries/wishlist';
import { ChipGroup, EmptyState, PagedList, Screen, ScreenHeader, SearchField, useDebouncedValue } from 'UI/Components';
import { ItemCard, OfflineBanner, QueryFallback } from 'UI/Widgets';
import { styles } from './styles';

const ITEM_TYPES = [null, 'skin', 'charm', 'spray', 'card', 'title'];
const MAX_SEARCH_LENGTH = 100;

const getEntryKey = (entry) => entry.item.id;
const renderEntry = ({ item: entry }) => <ItemCard entry={entry} />;

export function CatalogScreen() {
    const { t } = useTranslation();
    const [typedText, setTypedText] = useState('');
    const [itemType, setItemType] = useState(null);
    const searchText = useDebouncedValue(typedText.trim());
    const { query, listProps } = useCatalog({ searchText, itemType });
    const isFiltered = Boolean(searchText || itemType);

    return (
        <Screen>
            <ScreenHeader title={t('wishlist.catalog.title')} />
            <OfflineBanner />
            <View style={styles.filters}>
                <SearchField
                    value={typedText}
                    onChangeText={setTypedText}
                    placeholder={t('wishlist.catalog.search')}
                    maxLength={MAX_SEARCH_LENGTH}
                />
                <ChipGroup
                    isScrollable
                    label={t('wishlist.catalog.typeLabel')}
                    options={ITEM_TYPES.map((value) => ({
                        value,
                        label: t(`wishlist.catalog.types.${value ?? 'all'}`)
                    }))}
                    value={itemType}
                    onChange={setItemType}
                />
            </View>
            <PagedList
                // A new search starts at the top.
                key={`${itemType}/${searchText}`}
                {...listProps}
                keyExtractor={getEntryKey}
                renderItem={renderEntry}
                gap={spacing.rowGap}
                keyboardDismissMode='on-drag'
                empty={
                    <QueryFallback query={query} isCompact>
                        <EmptyState
                            isCompact
                            icon={MagnifierIcon}
                            title={t(isFiltered ? 'wishlist.catalog.noMatchesTitle' : 'wishlist.catalog.emptyTitle')}
                            message={t(
                                isFiltered ? 'wishlist.catalog.noMatchesMessage' : 'wishlist.catalog.emptyMessage'
                            )}
                        />
                    </QueryFallback>
                }
            />
        </Screen>
    );
}
