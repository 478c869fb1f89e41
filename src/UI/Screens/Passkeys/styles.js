import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.xl },
    firstPasskeyButton: { alignSelf: 'stretch' }
});
