import type { LocalDate, LocalTime, MonthDay } from './dates';
import type { Evidence } from './park';

export const SCHEDULE_KINDS = ['rolling', 'monthly_block', 'fixed_date'] as const;
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];

/** The values of `anchorWeekday`, in ISO 8601 order. */
export const WEEKDAYS = [
    'monday',
    'tuesday',
    'wednesday',
    'thursday',
    'friday',
    'saturday',
    'sunday',
];

/** The operands of a schedule. Each `ScheduleKind` reads its own subset; see docs/content.md. */
export interface ScheduleFields {
    daysAhead?: number;
    monthsAhead?: number;
    anchorWeekday?: string;
    dayOfMonth?: number;
    blockStartDay?: number;
    monthDay?: MonthDay;
    yearOffset?: number;
    /** `null` when the hour is unknown. */
    time: LocalTime | null;
}

export interface BookingRelease extends ScheduleFields {
    /** Unique within its rule and stable across content updates: reservations store it. */
    id: string;
    kind: ScheduleKind | 'lottery';
    /** The schedule on which a lottery's applications open and close. */
    schedule?: ScheduleKind;
    closes?: ScheduleFields | null;
    results?: string | null;
    timeZone: string;
    timeBasis: 'stated' | 'platform_default' | null;
    arrivalFrom: MonthDay | null;
    arrivalTo: MonthDay | null;
    /** The only arrival year for which the release is confirmed; `null` for a standing rule. */
    year: number | null;
    /** The fraction of the inventory that this release offers. */
    share: number | null;
    note: string | null;
    url?: string;
}

export interface BookingRule {
    id: string;
    parkId: string;
    name: string;
    type: 'campground' | 'permit' | 'tour' | 'lodging' | 'timed_entry' | 'transport';
    url: string;
    season: { from: MonthDay; to: MonthDay; year: number | null } | null;
    releases: BookingRelease[];
    note: string | null;
    needsRecheck: boolean;
    /** The rule's campground was closed when last checked. Set by `listBookableRules`. */
    isClosed?: boolean;
    evidence: Evidence;
    checkedOn: LocalDate;
    /** The year of the newest source, which can be earlier than that of `checkedOn`. */
    sourceYear: number;
    officialUrl: string;
}
