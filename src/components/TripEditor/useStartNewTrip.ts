import { useAppNavigation } from '../../navigation/routes';

/** Opens an empty trip editor with the park picker above it, since the park is its first field. */
export function useStartNewTrip(): () => void {
    const navigation = useAppNavigation();
    return () => {
        // `pop` keeps a double tap from opening a second editor.
        navigation.navigate('TripEditor', {}, { pop: true });
        navigation.navigate('ParkPicker', {});
    };
}
