import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DirectionViewProps } from '../services';

/** Unlike `I18nManager.forceRTL`, the `direction` style applies without a reload. */
export function DeviceDirectionView({ direction, style, ...props }: DirectionViewProps): ReactNode {
    return <View {...props} style={[style, { direction }]} />;
}
