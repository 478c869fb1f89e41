import { View } from 'react-native';

import { Tag } from 'UI/Components';
import { formatAgent, formatPlaystyle } from 'Utils/game';
import { AgentGlyph } from '../AgentTile';
import { styles } from './styles';

/**
 * @param {object} props
 * @param {string} props.agent The display name.
 */
export function AgentTag({ agent }) {
    return <Tag label={formatAgent(agent)} leading={<AgentGlyph agent={agent} />} />;
}

/**
 * A wrapping row of agent tags, followed by the playstyle.
 *
 * @param {object} props
 * @param {string[]} props.agents Display names.
 * @param {string | null} [props.playstyle]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function PlayerTags({ agents, playstyle, style }) {
    if (agents.length === 0 && !playstyle) {
        return null;
    }
    return (
        <View style={[styles.tags, style]}>
            {agents.map((agent) => (
                <AgentTag key={agent} agent={agent} />
            ))}
            {playstyle ? <Tag label={formatPlaystyle(playstyle)} /> : null}
        </View>
    );
}
