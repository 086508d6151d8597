import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ emptyState: { paddingTop: 64 } });
