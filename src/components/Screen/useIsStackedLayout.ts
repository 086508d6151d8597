import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../store/hooks';

const MIN_SIDE_BY_SIDE_WIDTH = 360;

/** Returns whether large text or a narrow window requires side-by-side content to stack. */
export function useIsStackedLayout(): boolean {
    const { width } = useWindowDimensions();
    return useIsLargeText() || width < MIN_SIDE_BY_SIDE_WIDTH;
}
