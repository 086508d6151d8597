import type { CalendarLink } from './calendarEvents';
import type { PackingItem } from './packingItem';
import type { PlanItem } from './planItem';
import type { Reservation } from './reservation';
import type { Settings } from './settings';
import type { Trip } from './trip';
import type { Visit } from './visit';

/** Every record that the user entered. */
export interface UserData {
    trips: Trip[];
    reservations: Reservation[];
    visits: Visit[];
    planItems: PlanItem[];
    packingItems: PackingItem[];
}

/** The records to upsert and the keys to delete in one transaction. */
export interface ChangeSet extends Partial<UserData> {
    calendarLinks?: CalendarLink[];
    settings?: Partial<Settings>;
    /** Also deletes each trip's reservations and items, and clears `tripId` of its visit. */
    deletedTripIds?: string[];
    deletedReservationIds?: string[];
    deletedVisitParkIds?: string[];
    deletedPlanItemIds?: string[];
    deletedPackingItemIds?: string[];
    deletedCalendarRecordIds?: string[];
}
