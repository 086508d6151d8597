import { createSelector } from '@reduxjs/toolkit';
import { PARKS } from '../catalog/parks';
import { buildSearchIndex } from '../domain/parkSearchIndex';
import { sortStateCodes } from '../domain/parkSort';
import { loadStrings, type Strings } from '../i18n/resources';
import { selectLanguage } from './locale.selectors';

export const selectSearchIndex = createSelector([selectLanguage], (language) => {
    const nameTables = [loadStrings(language).states, loadStrings('en').states];
    return buildSearchIndex(PARKS, (stateCode) =>
        nameTables.map((names) => names[stateCode as keyof Strings['states']]),
    );
});

export const selectSortedStateCodes = createSelector([selectLanguage], (language) =>
    sortStateCodes(loadStrings(language).states, language),
);
