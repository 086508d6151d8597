import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, RADII } from '../../theme/layout';
import { TEXT_PRESETS } from '../../theme/typography';
import { getCardSurface } from '../Card/style';

const CARD_HEIGHT = 62;

export const useStyles = createStyleHook((theme) => ({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    picker: { paddingTop: 14 },
    entries: { paddingTop: CARD_GAP },
    emptyDay: {
        marginBottom: 8,
        paddingHorizontal: 15,
        paddingVertical: 6,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderRadius: RADII.card,
        borderColor: theme.colors.chartMuted,
    },
    entryRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
    timeColumn: { justifyContent: 'center', minHeight: CARD_HEIGHT },
    card: { ...getCardSurface(theme), flexGrow: 1, flexShrink: 1 },
    cardRow: { flexDirection: 'row' },
    cardButton: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: CARD_HEIGHT,
        paddingStart: 12,
        paddingVertical: 10,
    },
    cardIcon: { alignSelf: 'flex-start', marginTop: 3 },
    cardTrailing: { flexDirection: 'row', minWidth: 12, height: CARD_HEIGHT },
    reservationFacts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 8,
        marginTop: 1,
    },
    code: { fontFamily: TEXT_PRESETS.code.fontFamily },
    warning: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 12,
        paddingVertical: 9,
        borderBottomStartRadius: RADII.card,
        borderBottomEndRadius: RADII.card,
        backgroundColor: theme.colors.warningSurface,
    },
    addButtons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
    unscheduledItems: { gap: 8 },
    moveButton: { marginHorizontal: 12, marginBottom: 12 },
}));
