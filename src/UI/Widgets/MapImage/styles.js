import { StyleSheet } from 'react-native';

import { colors } from 'Assets/theme';

export const styles = StyleSheet.create({
    container: { overflow: 'hidden', backgroundColor: colors.surfaceElevated },
    image: { width: '100%', height: '100%' }
});
