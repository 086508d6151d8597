import {
    CalendarAccessLevel,
    createCalendarAsync,
    EntityTypes,
    getCalendarsAsync,
    getDefaultCalendarAsync,
    getSourcesAsync,
    SourceType,
    type Calendar,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../../theme/colors';
import { hasErrorCode } from './errorCode';

const LOCAL_CALENDAR_NAME = 'Parkward';

export async function listWritableCalendars(): Promise<Calendar[]> {
    // Without an entity type, iOS also requires the Reminders permission.
    const calendars = await getCalendarsAsync(EntityTypes.EVENT);
    return calendars.filter(({ allowsModifications }) => allowsModifications);
}

/** Resolves to the calendar for new events. Creates a local one when none is suitable. */
export function selectCalendarId(): Promise<string> {
    return Platform.OS === 'ios' ? selectIosCalendarId() : selectAndroidCalendarId();
}

async function selectIosCalendarId(): Promise<string> {
    const calendar = (await findIosDefaultCalendar()) ?? (await listWritableCalendars())[0];
    if (calendar) {
        return calendar.id;
    }
    const sources = await getSourcesAsync();
    return createCalendarAsync({
        title: LOCAL_CALENDAR_NAME,
        color: LIGHT_COLORS.progressFill,
        entityType: EntityTypes.EVENT,
        sourceId: sources.find(({ type }) => type === SourceType.LOCAL)?.id,
    });
}

async function findIosDefaultCalendar(): Promise<Calendar | null> {
    try {
        return await getDefaultCalendarAsync();
    } catch (error) {
        if (hasErrorCode(error, ['ERR_DEFAULT_CALENDAR_NOT_FOUND'])) {
            return null;
        }
        throw error;
    }
}

/** Android has no default calendar. */
async function selectAndroidCalendarId(): Promise<string> {
    const writableCalendars = await listWritableCalendars();
    const visibleCalendars = writableCalendars.filter(({ isVisible }) => isVisible);
    const calendar =
        visibleCalendars.find(({ isPrimary, isSynced }) => isPrimary && isSynced) ??
        visibleCalendars.find(({ isSynced }) => isSynced) ??
        visibleCalendars[0] ??
        writableCalendars.find(({ name }) => name === LOCAL_CALENDAR_NAME);
    if (calendar) {
        return calendar.id;
    }
    return createCalendarAsync({
        name: LOCAL_CALENDAR_NAME,
        title: LOCAL_CALENDAR_NAME,
        color: LIGHT_COLORS.progressFill,
        ownerAccount: LOCAL_CALENDAR_NAME,
        accessLevel: CalendarAccessLevel.OWNER,
        source: { isLocalAccount: true, name: LOCAL_CALENDAR_NAME, type: SourceType.LOCAL },
        isVisible: true,
        isSynced: true,
    });
}
