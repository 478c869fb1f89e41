import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    card: { overflow: 'hidden', zIndex: 0 },
    surface: { zIndex: -1 }
});
