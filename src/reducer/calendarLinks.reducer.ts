import type { Action } from '@reduxjs/toolkit';
import type { CalendarLink } from '../domain/calendarEvents';
import { applyChanges } from './actions';
import { updateRecordMap, type RecordMap } from './recordMap';

export function reduceCalendarLinks(
    state: RecordMap<CalendarLink> = {},
    action: Action,
): RecordMap<CalendarLink> {
    if (!applyChanges.match(action)) {
        return state;
    }
    const { calendarLinks, deletedCalendarRecordIds } = action.payload;
    return updateRecordMap(state, 'recordId', calendarLinks, deletedCalendarRecordIds);
}
