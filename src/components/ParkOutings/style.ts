import { createStyleHook } from '../../theme/createStyleHook';
import { CARD_GAP, RADII } from '../../theme/layout';
import { getCardSurface } from '../Card/style';

const DRIVE_PICTURE_SIZE = 112;

export const useStyles = createStyleHook((theme) => ({
    shrink: { flexShrink: 1 },
    fill: { flex: 1 },
    wrappingRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 8,
    },
    iconRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    titleRow: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        gap: 8,
    },
    titleValue: { paddingTop: 2 },

    hikeRow: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 12,
        minHeight: 72,
        paddingVertical: 12,
    },
    hikeText: { flex: 1, gap: 3 },
    distanceTile: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: 48,
        minHeight: 48,
        padding: 4,
        borderRadius: RADII.tile,
        backgroundColor: theme.colors.surfaceMuted,
    },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 3 },

    driveList: { gap: CARD_GAP },
    driveCard: { ...getCardSurface(theme), overflow: 'hidden', flexDirection: 'row' },
    stackedDriveCard: { flexDirection: 'column' },
    drivePicture: {
        overflow: 'hidden',
        minWidth: DRIVE_PICTURE_SIZE,
        minHeight: DRIVE_PICTURE_SIZE,
    },
    poster: { position: 'absolute', width: '260%', height: '170%' },
    driveText: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 4, padding: 12 },

    factGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    factTile: {
        flexGrow: 1,
        flexBasis: '40%',
        gap: 4,
        padding: 12,
        borderRadius: RADII.card,
        backgroundColor: theme.colors.surfaceMuted,
    },
    wideFactTile: { flexBasis: '100%' },
}));
