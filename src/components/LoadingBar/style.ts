import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    container: { position: 'absolute', start: 0, end: 0, bottom: 0 },
    mirrored: { transform: [{ scaleX: -1 }] },
    bar: { height: 3 },
});
