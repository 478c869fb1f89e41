import { StyleSheet } from 'react-native';

import { colors, radii, withOpacity } from 'Assets/theme';

export const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
    tonal: { backgroundColor: colors.surfaceTonal },
    overArt: { backgroundColor: withOpacity(colors.sheetBackground, 0.88) },
    primary: { backgroundColor: colors.surfaceTonal, borderRadius: radii.round },
    disabledGlyph: { opacity: 0.6 },
    badge: { position: 'absolute', top: 0, right: 0 }
});
