import { StyleSheet } from 'react-native';

import { colors, radii } from 'Assets/theme';

export const styles = StyleSheet.create({
    picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceElevated },
    onlineDot: {
        position: 'absolute',
        right: -2,
        bottom: -2,
        borderRadius: radii.round,
        borderWidth: 2.5,
        borderColor: colors.sheetBackground,
        backgroundColor: colors.success
    }
});
