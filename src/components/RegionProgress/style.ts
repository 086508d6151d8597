import { createStyleHook } from '../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';

export const useStyles = createStyleHook(({ colors }) => ({
    card: { flexDirection: 'row', flexWrap: 'wrap', padding: 6 },
    region: {
        flexGrow: 1,
        flexBasis: '40%',
        justifyContent: 'space-between',
        gap: 7,
        minHeight: MIN_TOUCH_SIZE,
        padding: 10,
        borderRadius: RADII.panel,
    },
    fullWidthRegion: { flexBasis: '100%' },
    selectedRegion: { backgroundColor: colors.surfaceMuted },
    labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    name: { flexGrow: 1, maxWidth: '100%' },
    count: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    track: {
        flexDirection: 'row',
        height: 6,
        borderRadius: RADII.full,
        backgroundColor: colors.divider,
    },
    fill: { borderRadius: RADII.full, backgroundColor: colors.progressFill },
}));
