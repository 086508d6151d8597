import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ leftToRight: { writingDirection: 'ltr' } });
