import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, RADII } from '../../theme/layout';
import { ICON_BUTTON_SIZE } from '../Button/style';

export const useStyles = createStyleHook(({ colors }) => ({
    shrink: { flexShrink: 1 },
    visitedPill: { alignSelf: 'flex-start', marginBottom: 4 },
    unavailableMap: {
        flexDirection: 'row',
        flexShrink: 1,
        alignItems: 'center',
        gap: 8,
        minHeight: ICON_BUTTON_SIZE,
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: RADII.card,
        backgroundColor: colors.heroScrim,
    },

    stats: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 14 },
    stat: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        minWidth: '27%',
        paddingHorizontal: 6,
    },
    dividedStat: { borderStartWidth: 1, borderColor: colors.divider },
    stackedStats: { gap: 10 },
    summary: { paddingHorizontal: 4, paddingVertical: 2 },

    familyGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
    familyTile: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        flexGrow: 1,
        flexBasis: '40%',
        alignItems: 'center',
        alignContent: 'flex-start',
        columnGap: 12,
        rowGap: 8,
        padding: 12,
    },
    wideFamilyTile: { flexBasis: '100%' },
    // In a tile that is too narrow for the icon plus this basis, the label wraps below the icon.
    familyLabel: { flexGrow: 1, flexBasis: 132 },
    nearbyList: { gap: 8 },

    footer: {
        alignSelf: 'center',
        maxWidth: 420,
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 16,
        paddingTop: 28,
    },
    offlineNote: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
