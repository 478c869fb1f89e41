import { useState } from 'react';
// The gesture handler's list also scrolls inside a bottom sheet on Android.
import { FlatList } from 'react-native-gesture-handler';

import { AGENTS, COMMON_AGENTS } from 'Constants/agents';
import { getOptionState } from 'UI/Components/ChipGroup/selection';
import { AgentOption } from './AgentOption';
import { styles } from './styles';

const INITIAL_OPTION_COUNT = 6;

/**
 * A horizontal row of every agent, with the initial selection and the common agents first. It extends over the
 * parent's 16-point gutter.
 *
 * @param {object} props
 * @param {string[] | string | null} props.value Display names: an array when `isMultiple`.
 * @param {(value: string[] | string | null) => void} props.onChange Pressing the single selected agent gives null.
 * @param {boolean} [props.isMultiple]
 * @param {number} [props.maxCount] With `isMultiple`, disables the other agents at this count.
 */
export function AgentPicker({ value, onChange, isMultiple = false, maxCount }) {
    const [agents] = useState(() => [...new Set([value ?? [], COMMON_AGENTS, AGENTS.map(({ name }) => name)].flat())]);

    function renderOption({ item: agent }) {
        const { nextValue, ...state } = getOptionState({ value, isMultiple, maxCount, isClearable: true }, agent);
        return <AgentOption agent={agent} {...state} onPress={() => onChange(nextValue)} />;
    }

    return (
        <FlatList
            horizontal
            data={agents}
            extraData={value}
            keyExtractor={(agent) => agent}
            initialNumToRender={INITIAL_OPTION_COUNT}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps='handled'
            style={styles.list}
            contentContainerStyle={styles.listContent}
            renderItem={renderOption}
        />
    );
}
