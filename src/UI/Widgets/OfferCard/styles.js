import { StyleSheet } from 'react-native';

import { spacing } from 'Assets/theme';

export const styles = StyleSheet.create({
    card: { flexGrow: 1, paddingBottom: spacing.cardGap, gap: spacing.xs },
    compactCard: { padding: spacing.cardGap },
    art: { paddingTop: spacing.xxs },
    artUnderBadge: { paddingTop: 21 },
    texts: { flexGrow: 1, justifyContent: 'space-between' },
    details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    badge: { position: 'absolute', top: spacing.cardGap, right: spacing.cardGap },
    heart: { position: 'absolute', top: 0, left: 0 },
    compactHeart: { top: -spacing.xxs, left: -spacing.xxs }
});
