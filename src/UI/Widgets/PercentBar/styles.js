import { StyleSheet } from 'react-native';

import { colors, radii } from 'Assets/theme';

export const styles = StyleSheet.create({
    track: { height: 6, borderRadius: radii.round, backgroundColor: colors.divider },
    fill: { height: '100%' }
});
