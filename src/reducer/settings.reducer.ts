import type { Action } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { applyChanges } from './actions';

export function reduceSettings(state: Settings = DEFAULT_SETTINGS, action: Action): Settings {
    if (applyChanges.match(action) && action.payload.settings) {
        return { ...state, ...action.payload.settings };
    }
    return state;
}
