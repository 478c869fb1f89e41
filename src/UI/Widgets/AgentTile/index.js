import { UserIcon } from '@solar-icons/react-native/bold/user';
import { useState } from 'react';
import { Image, View } from 'react-native';

import { ROLE_ART } from 'Assets/art/roles';
import { colors, roleColors } from 'Assets/theme';
import { Icon } from 'UI/Primitives';
import { getAgentRole } from 'Utils/game';
import { styles } from './styles';

const CORNER_RATIO = 0.28;
const GLYPH_RATIO = 0.58;

/**
 * The glyph of an agent's role, or a placeholder for an unknown agent. Hidden from screen readers.
 *
 * @param {object} props
 * @param {string | null} [props.agent] The display name, such as "KAY/O".
 * @param {import('Constants/agents').AgentRole | null} [props.agentRole] From the server, for an agent newer than the app.
 * @param {number} [props.size] Points. Defaults to 14.
 */
export function AgentGlyph({ agent, agentRole, size = 14 }) {
    const Glyph = ROLE_ART[agentRole ?? getAgentRole(agent)];

    return <Icon icon={Glyph ?? UserIcon} size={size} color='textMuted' />;
}

/**
 * An agent's image on a tile in the role's color, or the role's glyph without an image. Hidden from screen readers.
 *
 * @param {object} props
 * @param {string | null} [props.agent] The display name.
 * @param {import('Constants/agents').AgentRole | null} [props.agentRole] From the server, for an agent newer than the app.
 * @param {string | null} [props.imageUrl] The absolute URL of a raster image.
 * @param {number} [props.size] Points. Defaults to 40.
 */
export function AgentTile({ agent, agentRole, imageUrl, size = 40 }) {
    const [failedUrl, setFailedUrl] = useState(null);
    const role = agentRole ?? getAgentRole(agent);
    const dimensions = { width: size, height: size };
    const backgroundColor = roleColors[role]?.tile ?? colors.surfaceTonal;

    return (
        <View aria-hidden style={[styles.tile, dimensions, { borderRadius: size * CORNER_RATIO, backgroundColor }]}>
            {imageUrl && imageUrl !== failedUrl ? (
                <Image
                    accessibilityIgnoresInvertColors
                    source={{ uri: imageUrl }}
                    style={dimensions}
                    onError={() => setFailedUrl(imageUrl)}
                />
            ) : (
                <AgentGlyph agentRole={role} size={Math.round(size * GLYPH_RATIO)} />
            )}
        </View>
    );
}
