import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ content: { gap: 20, paddingTop: 16 } });
