import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    flag: { overflow: 'hidden', borderRadius: 3 }
});
