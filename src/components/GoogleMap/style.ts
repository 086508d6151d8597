import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, EMPTY_STATE_BUTTON } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    placeholder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
    headerTint: { ...StyleSheet.absoluteFill, opacity: 0.7, backgroundColor: colors.canvas },
    retryButton: EMPTY_STATE_BUTTON,
    failure: { ...CENTERED_COLUMN, flexGrow: 1, justifyContent: 'center', padding: 20 },
}));
