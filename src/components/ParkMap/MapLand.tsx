import { Fragment, memo, type ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { MAP } from '../../catalog/map';
import { RADII } from '../../theme/layout';
import { useAppTheme } from '../../theme/theme';

export const MapLand = memo(function MapLand(): ReactNode {
    const { colors } = useAppTheme();
    return (
        <G fill="none" strokeLinejoin="round">
            <Path d={MAP.landPath} fill={colors.mapLand} />
            <Path d={MAP.borderPath} stroke={colors.surface} strokeWidth={0.7} />
            {MAP.insets.map(({ stateCode, landPath, ...frame }) => (
                <Fragment key={stateCode}>
                    <Rect {...frame} rx={RADII.panel} stroke={colors.divider} />
                    <Path d={landPath} fill={colors.mapLand} />
                </Fragment>
            ))}
        </G>
    );
});
