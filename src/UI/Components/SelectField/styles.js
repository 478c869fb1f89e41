import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    value: { flex: 1 }
});
