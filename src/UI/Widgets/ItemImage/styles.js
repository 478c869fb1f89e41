import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center' },
    image: { width: '100%', height: '100%' },
    weapon: { height: '86%', transform: [{ rotate: '-12deg' }] }
});
