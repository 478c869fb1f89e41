import { StyleSheet } from 'react-native';

import { colors } from 'Assets/theme';

export const styles = StyleSheet.create({
    iconTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceTonal },
    frontMember: { position: 'absolute', right: -2, bottom: -2, padding: 2, backgroundColor: colors.surfaceElevated }
});
