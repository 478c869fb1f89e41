import { MagnifierIcon } from '@solar-icons/react-native/outline/magnifier';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from 'Assets/theme';
import { useChats } from 'Queries/chats';
import { MAX_HANDLE_QUERY_LENGTH, useHandleSearch } from 'Queries/players';
import { EmptyState, PagedList, SearchField, SectionTitle, useDebouncedValue } from 'UI/Components';
import { OfflineBanner, QueryFallback } from 'UI/Widgets';

import { PlayerOption } from './PlayerOption';
import { styles } from './styles';

/** The players of the user's most recent direct chats. */
function useRecentPlayers() {
    const { query, items, listProps } = useChats('direct');
    const data = useMemo(() => items.filter((chat) => !chat.is_blocked).flatMap((chat) => chat.other_members), [items]);
    return { query, listProps: { ...listProps, data } };
}

/**
 * A handle search that lists recent contacts while it is empty.
 *
 * @param {object} props
 * @param {(player: object) => void} props.onPress
 * @param {string[]} [props.selectedIds] Makes the rows checkboxes.
 * @param {string[]} [props.memberIds] Shown as members, who cannot be chosen.
 * @param {string | null} [props.pendingId] Shows a spinner on that row and disables all rows.
 * @param {import('react').ReactNode} [props.shortcut] Shown above the recent contacts.
 */
export function PlayerPicker({ onPress, selectedIds, memberIds, pendingId = null, shortcut }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    const handle = useDebouncedValue(searchText.trim());
    const isSearching = searchText !== '' && handle !== '';
    const search = useHandleSearch(handle, { enabled: isSearching });
    const recentPlayers = useRecentPlayers();
    const { query, listProps } = isSearching ? search : recentPlayers;
    const emptyKey = isSearching ? 'chats.picker.noResults' : 'chats.picker.noContacts';

    return (
        <View style={styles.fill}>
            <OfflineBanner />
            <SearchField
                placeholder={t('chats.picker.search')}
                maxLength={MAX_HANDLE_QUERY_LENGTH}
                value={searchText}
                onChangeText={setSearchText}
                style={styles.search}
            />
            <PagedList
                {...listProps}
                onRefresh={undefined}
                gap={spacing.rowGap}
                keyboardDismissMode='on-drag'
                header={
                    isSearching ? undefined : (
                        <View style={styles.listHeader}>
                            {shortcut}
                            {listProps.data.length > 0 ? <SectionTitle title={t('chats.picker.recent')} /> : null}
                        </View>
                    )
                }
                renderItem={({ item }) => (
                    <PlayerOption
                        player={item}
                        isSelected={selectedIds?.includes(item.id)}
                        isMember={memberIds?.includes(item.id)}
                        isPending={pendingId === item.id}
                        disabled={pendingId !== null}
                        onPress={() => onPress(item)}
                    />
                )}
                empty={
                    <QueryFallback query={query} isCompact>
                        <EmptyState
                            isCompact
                            icon={MagnifierIcon}
                            title={t(`${emptyKey}.title`)}
                            message={t(`${emptyKey}.message`)}
                        />
                    </QueryFallback>
                }
            />
        </View>
    );
}
