import { StyleSheet } from 'react-native';

import { colors } from 'Assets/theme';

export const styles = StyleSheet.create({
    background: { flex: 1, backgroundColor: colors.background },
    glows: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' }
});
