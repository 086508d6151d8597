import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, SCREEN_MARGIN } from '../../theme/layout';
import { ICON_BUTTON_SIZE } from '../Button/style';
import { getCardSurface } from '../Card/style';

const ROW_PADDING = 10;

export const useStyles = createStyleHook((theme) => ({
    screen: { flex: 1, backgroundColor: theme.colors.canvas },
    column: { ...CENTERED_COLUMN, paddingHorizontal: SCREEN_MARGIN },
    search: { paddingTop: 4, paddingBottom: 10 },
    hint: { paddingBottom: 10 },
    listContent: { paddingBottom: SCREEN_MARGIN },
    emptyState: { padding: 24 },
    row: { ...getCardSurface(theme), justifyContent: 'center', marginBottom: 8 },
    checkbox: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 60,
        paddingVertical: 6,
        paddingStart: 12,
        paddingEnd: ICON_BUTTON_SIZE + ROW_PADDING + 4,
    },
    stackedCheckbox: { paddingEnd: ROW_PADDING },
    rowText: { flex: 1 },
    dateButton: { position: 'absolute', end: ROW_PADDING },
    stackedDateButton: { marginHorizontal: ROW_PADDING, marginBottom: ROW_PADDING },
}));
