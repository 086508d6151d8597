import type { Settings } from '../domain/settings';
import { commitChanges } from './commit.thunks';
import type { AppThunk } from './store';

export function updateSettings(settings: Partial<Settings>): AppThunk {
    return commitChanges(() => ({ settings }));
}
