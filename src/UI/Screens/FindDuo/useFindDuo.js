import { useState } from 'react';

import { useHandleSearch, usePlayerCount, usePlayers } from 'Queries/players';
import { useStoredValue } from 'Queries/storedValues';
import { useDebouncedValue } from 'UI/Components';

import { DEFAULT_FILTERS, SECTION_NAMES } from './filters';

export function useFindDuo() {
    const { value: storedFilters, setValue: saveFilters, isLoaded } = useStoredValue('duoFilters');
    const filters = { ...DEFAULT_FILTERS, ...storedFilters };

    // Null while the search field is closed.
    const [searchText, setSearchText] = useState(null);
    const debouncedText = useDebouncedValue(searchText?.trim() ?? '');
    const handle = searchText ? debouncedText : '';

    const filteredPlayers = usePlayers(filters, { enabled: isLoaded });
    const foundPlayers = useHandleSearch(handle, { enabled: handle !== '' });
    const countQuery = usePlayerCount(filters, { enabled: isLoaded });

    const [sheet, setSheet] = useState({ isOpen: false, sectionNames: SECTION_NAMES, draft: DEFAULT_FILTERS });
    const closeSheet = () => setSheet((current) => ({ ...current, isOpen: false }));

    return {
        filters,
        saveFilters,
        searchText,
        setSearchText,
        handle,
        players: handle ? foundPlayers : filteredPlayers,
        countQuery,
        openSheet: (sectionNames) => setSheet({ isOpen: true, sectionNames, draft: filters }),
        sheetProps: {
            ...sheet,
            onChange: (changes) => setSheet((current) => ({ ...current, draft: { ...current.draft, ...changes } })),
            onClose: closeSheet,
            onApply: () => {
                saveFilters(sheet.draft);
                closeSheet();
            }
        }
    };
}
