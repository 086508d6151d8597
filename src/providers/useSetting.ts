import type { Settings } from '../domain/settings';
import { useAppSelector } from '../store/hooks';
import { updateSettings } from '../store/settings.thunks';
import { useSave } from './useSave';

/** Returns the setting `name` and a function that stores it. A failed write shows a toast. */
export function useSetting<Name extends keyof Settings>(
    name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
    const save = useSave();
    const storedValue = useAppSelector((state) => state.settings[name]);
    return [storedValue, (value) => void save(updateSettings({ [name]: value }))];
}
