import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    banner: { overflow: 'hidden' }
});
