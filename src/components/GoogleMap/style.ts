import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.canvas },
    placeholder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
    failure: { ...CENTERED_COLUMN, flexGrow: 1, justifyContent: 'center', padding: 20 },
}));
