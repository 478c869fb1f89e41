import { useState } from 'react';
// The gesture handler's list also scrolls inside a bottom sheet on Android.
import { FlatList } from 'react-native-gesture-handler';

import { AGENTS } from 'Constants/agents';
import { isSelectionFull, toggleSelection } from 'Utils/selection';
import { AgentOption } from './AgentOption';
import { styles } from './styles';

const INITIAL_OPTION_COUNT = 6;

/**
 * A horizontal row of every agent, with the initial selection first. It extends over the parent's 16-point gutter.
 *
 * @param {object} props
 * @param {string[]} props.value Display names.
 * @param {(agents: string[]) => void} props.onChange
 * @param {number} [props.maxCount] At the limit the other agents are disabled. With 1, a tap replaces the selection.
 */
export function AgentPicker({ value, onChange, maxCount = Infinity }) {
    const [agents] = useState(() => [...new Set([...value, ...AGENTS.map(({ name }) => name)])]);
    const isFull = isSelectionFull(value, maxCount);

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
            renderItem={({ item: agent }) => (
                <AgentOption
                    agent={agent}
                    isSelected={value.includes(agent)}
                    isDisabled={isFull && !value.includes(agent)}
                    onPress={() => onChange(toggleSelection(value, agent, maxCount))}
                />
            )}
        />
    );
}
