import { StyleSheet } from 'react-native';

import { sizes } from 'Assets/theme';

export const styles = StyleSheet.create({
    box: { minHeight: sizes.touchTarget + 2, paddingRight: 0 }
});
