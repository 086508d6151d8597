import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { CENTERED_COLUMN, RADII, SCREEN_MARGIN } from '../../theme/layout';
import { HEADER_HEIGHT } from '../Screen/style';

const ROW = { flexDirection: 'row', alignItems: 'center' } as const;

export const useStyles = createStyleHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.surface },
    fill: { flex: 1 },
    header: { paddingBottom: 6, backgroundColor: colors.canvas },
    headerRow: {
        ...CENTERED_COLUMN,
        ...ROW,
        gap: 8,
        minHeight: HEADER_HEIGHT,
        paddingHorizontal: SCREEN_MARGIN,
    },
    headerText: { flex: 1, paddingStart: 4, paddingVertical: 4 },
    hostRow: { ...ROW, gap: 4 },
    host: { flexShrink: 1 },
    skeleton: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.surface },
    skeletonColumn: { ...CENTERED_COLUMN, gap: 24, padding: SCREEN_MARGIN },
    skeletonGroup: { gap: 10 },
    skeletonBlock: { borderRadius: RADII.card, backgroundColor: colors.divider },
    skeletonPulse: { backgroundColor: colors.surfaceMuted },
    failure: { ...CENTERED_COLUMN, flexGrow: 1, justifyContent: 'center', padding: 20 },
    tripBar: { borderTopWidth: 1, borderColor: colors.divider },
    tripBarRow: {
        ...CENTERED_COLUMN,
        ...ROW,
        justifyContent: 'space-between',
        columnGap: 12,
        paddingHorizontal: SCREEN_MARGIN,
        paddingVertical: 10,
    },
    stackedTripBarRow: { flexDirection: 'column', alignItems: 'flex-start' },
    tripDates: { ...ROW, gap: 12, maxWidth: '55%' },
    stackedTripDates: { maxWidth: '100%' },
    tripDatesText: { flexShrink: 1 },
    tripPicture: { width: 44, height: 44, borderRadius: RADII.tile },
}));
