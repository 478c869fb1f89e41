import { StyleSheet } from 'react-native';

import { colors } from 'Assets/theme';

export const OUTLINE_WIDTH = 2;

export const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    outline: { padding: OUTLINE_WIDTH, backgroundColor: colors.sheetBackground }
});
