import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/layout';
import { SCENE_HEIGHT, SCENE_WIDTH } from './landscapes';

export const styles = StyleSheet.create({
    card: { padding: 0 },
    picture: {
        overflow: 'hidden',
        width: '100%',
        aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
        borderTopStartRadius: RADII.card,
        borderTopEndRadius: RADII.card,
    },
    polarText: { paddingHorizontal: 16, paddingVertical: 10 },
    figures: { gap: 8, paddingHorizontal: 16, paddingVertical: 10 },
    figureColumns: { flexDirection: 'row' },
    figureColumn: { flexGrow: 1, flexShrink: 1 },
    figureRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
    },
    figureRowNote: { width: '100%' },
    figureValue: { justifyContent: 'center', minHeight: 26 },
});
