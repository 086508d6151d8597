/** The offsets of a reservation that has a booking-opens time. */
export const BOOKING_OFFSETS_MIN = [10080, 1440, 120, 15, 0] as const;
export type ReminderOffsetMin = (typeof BOOKING_OFFSETS_MIN)[number];

export const STANDARD_OFFSETS_MIN: readonly ReminderOffsetMin[] = [10080, 1440, 120, 0];
