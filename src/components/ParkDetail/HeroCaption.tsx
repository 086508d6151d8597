import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Park } from '../../domain/park';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';
import { Pill } from '../Pill/Pill';
import { Text } from '../Text/Text';
import { useTextStyle } from '../Text/useTextStyle';
import { useStyles } from './style';

/** The average glyph width of the display font, as a fraction of its size. */
const GLYPH_WIDTH_RATIO = 0.56;
const HORIZONTAL_PADDING = 40;

export function HeroCaption({ park }: { park: Park }): ReactNode {
    const { t, formatStates, joinFacts } = useFormatter();
    const styles = useStyles();
    const { width } = useWindowDimensions();
    const { fontSize = 0 } = useTextStyle('display');
    const isVisited = useAppSelector((state) => park.id in state.visits);
    const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_PADDING;
    const isLongName = park.name.length * fontSize * GLYPH_WIDTH_RATIO > availableWidth;
    const designation = park.fullName.endsWith('Preserve')
        ? t('parkDetail.nationalParkAndPreserve')
        : t('parkDetail.nationalPark');
    return (
        <>
            {isVisited && (
                <Pill
                    tone="highlight"
                    icon="check-decagram"
                    label={t('parkDetail.visited')}
                    style={styles.visitedPill}
                />
            )}
            <Text role="heading" preset={isLongName ? 'displaySmall' : 'display'} color="onBrand">
                {park.name}
            </Text>
            <Text preset="label" color="onBrand">
                {joinFacts(designation, formatStates(park.states))}
            </Text>
        </>
    );
}
