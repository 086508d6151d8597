import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DirectionViewProps } from '../../src/services/services';

/** react-native-web reads the `dir` prop instead of the `direction` style. */
export function PreviewDirectionView({ direction, ...props }: DirectionViewProps): ReactNode {
    const webProps = { dir: direction, dataSet: { direction } };
    return <View {...props} {...webProps} />;
}
