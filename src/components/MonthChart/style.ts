import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const MAX_BAR_HEIGHT = 60;

const NAME_HEIGHT = 24;
const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
const ROW = { flexDirection: 'row', alignItems: 'center' } as const;

export const useStyles = createStyleHook(({ colors }) => ({
    card: { gap: 12, paddingHorizontal: 12, paddingVertical: 14 },
    paragraph: { paddingHorizontal: 4 },
    shrink: { flexShrink: 1 },

    columns: { flexDirection: 'row' },
    column: { flex: 1 },
    selectedColumn: { borderRadius: RADII.card, backgroundColor: colors.surfaceMuted },
    bestColumn: { backgroundColor: colors.positiveSurface },
    rangeStart: { borderTopStartRadius: RADII.card, borderBottomStartRadius: RADII.card },
    rangeEnd: { borderTopEndRadius: RADII.card, borderBottomEndRadius: RADII.card },
    nameCell: { ...CENTERED, height: NAME_HEIGHT },
    bestNameCell: { backgroundColor: colors.positiveText },
    barCell: {
        alignItems: 'center',
        justifyContent: 'flex-end',
        height: MAX_BAR_HEIGHT + 18,
        marginBottom: 3,
        paddingTop: 10,
        paddingBottom: 7,
        borderBottomWidth: 1,
        borderColor: colors.divider,
    },
    bar: { width: 14, minHeight: 2, borderRadius: 4 },
    valueCell: { ...CENTERED, height: 20, marginBottom: 1 },
    axis: { paddingStart: 4 },
    axisCell: { alignItems: 'flex-start', paddingEnd: 4 },
    axisScale: { justifyContent: 'space-between' },
    pointer: {
        position: 'absolute',
        bottom: -19,
        alignSelf: 'center',
        width: 14,
        height: 14,
        borderRadius: 2,
        backgroundColor: colors.surfaceMuted,
        transform: [{ rotate: '45deg' }],
    },

    panel: {
        ...ROW,
        paddingVertical: 10,
        borderRadius: RADII.panel,
        backgroundColor: colors.surfaceMuted,
    },
    panelText: { flex: 1, gap: 1 },

    row: {
        justifyContent: 'center',
        gap: 6,
        minHeight: MIN_TOUCH_SIZE,
        padding: 8,
        borderRadius: RADII.panel,
    },
    selectedRow: { backgroundColor: colors.surfaceMuted },
    rowHeader: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
    rowBar: { height: 10, minWidth: 2, borderRadius: 4 },

    legend: { ...ROW, flexWrap: 'wrap', columnGap: 14, rowGap: 4, paddingHorizontal: 4 },
    legendItem: { ...ROW, flexShrink: 1, gap: 6 },
    legendUnit: { marginStart: 'auto' },
    swatch: { width: 10, height: 10, borderRadius: 3 },
}));
