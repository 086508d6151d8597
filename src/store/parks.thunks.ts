import { selectSearchIndex } from './parks.selectors';
import type { AppThunk } from './store';

/** Fills the cache of `selectSearchIndex`, so that the first keystroke does not build the index. */
export function prepareSearchIndex(): AppThunk<void> {
    return (_dispatch, getState) => {
        selectSearchIndex(getState());
    };
}
