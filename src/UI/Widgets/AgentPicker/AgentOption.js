import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { View } from 'react-native';

import { MAX_FONT_SCALE, radii } from 'Assets/theme';
import { Gradient, Icon, Text, Touchable } from 'UI/Primitives';
import { AgentTile } from '../AgentTile';
import { styles } from './styles';

export function AgentOption({ agent, role, isSelected, isDisabled, onPress }) {
    return (
        <Touchable role={role} aria-label={agent} aria-checked={isSelected} disabled={isDisabled} onPress={onPress}>
            <View style={[styles.option, isDisabled && styles.disabledOption]}>
                {isSelected ? (
                    <Gradient gradient='accentCard' border='accentBorder' radius={radii.row} />
                ) : (
                    <View style={styles.idleSurface} />
                )}
                <AgentTile agent={agent} size={38} />
                <Text
                    variant='caption'
                    color={isSelected ? 'textPrimary' : 'textSecondary'}
                    maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
                >
                    {agent}
                </Text>
                {isSelected ? <Icon icon={CheckCircleIcon} size={20} color='cyan' style={styles.check} /> : null}
            </View>
        </Touchable>
    );
}
