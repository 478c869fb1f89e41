import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    details: { flex: 1, gap: spacing.xs },
    identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
    country: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs }
});
