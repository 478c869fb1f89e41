import { useState } from 'react';
import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { Icon, Text } from 'UI/Primitives';
import { getOptionState } from '../ChipGroup/selection';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import { searchOptions } from './searchOptions';
import { styles } from './styles';

const INITIAL_ROW_COUNT = 14;
const RENDERED_SCREEN_COUNT = 5;

export function OptionList({ options, selection, onChange, isSearchable, searchPlaceholder }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    // A long list starts with the choices made before it opened. Rows stay put while the user picks.
    const [pinnedValues] = useState(() => (isSearchable ? [selection.value].flat() : []));
    const orderedOptions = [
        ...options.filter((option) => pinnedValues.includes(option.value)),
        ...options.filter((option) => !pinnedValues.includes(option.value))
    ];

    function renderOption({ item: option }) {
        const { role, isSelected, isDisabled, nextValue } = getOptionState(selection, option.value);
        const emptyMark = selection.isMultiple ? <View style={styles.emptyMark} /> : null;

        return (
            <ListRow
                role={role}
                aria-label={option.subtitle ? undefined : option.label}
                aria-checked={isSelected}
                title={option.label}
                subtitle={option.subtitle}
                leading={option.leading}
                trailing={isSelected ? <Icon icon={CheckCircleIcon} color='cyan' /> : emptyMark}
                hasChevron={false}
                disabled={isDisabled}
                onPress={() => onChange(nextValue)}
                style={[styles.row, isSelected && styles.selectedRow]}
            />
        );
    }

    return (
        <>
            {isSearchable ? (
                <SearchField
                    value={query}
                    onChangeText={setQuery}
                    placeholder={searchPlaceholder}
                    style={styles.search}
                />
            ) : null}
            <FlatList
                data={searchOptions(orderedOptions, query)}
                renderItem={renderOption}
                keyExtractor={(option) => String(option.value)}
                initialNumToRender={INITIAL_ROW_COUNT}
                windowSize={RENDERED_SCREEN_COUNT}
                alwaysBounceVertical={false}
                indicatorStyle='white'
                keyboardShouldPersistTaps='handled'
                contentContainerStyle={styles.list}
                ListEmptyComponent={
                    query ? (
                        <Text color='textSecondary' align='center' style={styles.empty}>
                            {t('controls.noMatches', { query: query.trim() })}
                        </Text>
                    ) : null
                }
            />
        </>
    );
}
