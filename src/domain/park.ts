import type { LocalDate, LocalTime, MonthDayRange } from './dates';
import type { Fee, FeePolicy } from './fees';

export const ACTIVITIES = [
    'hiking',
    'camping',
    'wildlife',
    'paddling',
    'stargazing',
    'scenic_driving',
    'caves',
    'snorkeling',
    'climbing',
    'winter_sports',
] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const FAMILY_ACTIVITY_KINDS = [
    'ranger',
    'walk',
    'wildlife',
    'water',
    'stars',
    'history',
    'ride',
    'cave',
    'sand',
    'snow',
] as const;
export type FamilyActivityKind = (typeof FAMILY_ACTIVITY_KINDS)[number];

export const DIFFICULTIES = ['easy', 'moderate', 'strenuous'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** `official`: a government page or record states the fact. `secondary`: another source does. */
export type Evidence = 'official' | 'secondary';

export interface Hike {
    id: string;
    name: string;
    /** The total distance, including the return of an out-and-back route. */
    distanceMi: number;
    route: 'out_and_back' | 'loop' | 'one_way';
    elevationGainFt?: number;
    difficulty: Difficulty;
    isPermitRequired: boolean;
    summary: string;
    sourceUrl: string;
    evidence: Evidence;
}

export interface Drive {
    id: string;
    name: string;
    lengthMi: number;
    season: string;
    vehicleLimits?: string;
    summary: string;
    sourceUrl: string;
    evidence: Evidence;
}

export interface Campground {
    id: string;
    name: string;
    kind: 'developed' | 'primitive' | 'backcountry' | 'group';
    /** `null` when the count is unknown. */
    sites: number | null;
    season: string;
    /** `season` rounded out to whole months. Absent when it names no range of months. */
    seasonRange?: MonthDayRange;
    reservable: boolean;
    reserveUrl?: string;
    isClosed?: boolean;
    note?: string;
    bookingRuleId?: string;
}

type ReservationStatus = 'required' | 'not_required' | 'dropped';

/** An area and period that need an entry reservation. Hours are in the park's time zone. */
export interface EntryRule {
    area: string;
    startDate: LocalDate;
    endDate: LocalDate;
    startTime?: LocalTime;
    endTime?: LocalTime;
    priceUsd?: number;
    pricePer?: 'vehicle' | 'person';
    bookingUrl?: string;
    bookingRuleId?: string;
    note?: string;
}

interface ReservationOutlook {
    year: number;
    status: 'not_announced' | 'no_change_found' | 'standing_rule' | 'not_required';
    summary?: string;
    checkedOn?: LocalDate;
}

export interface ParkReservation {
    status: ReservationStatus;
    details: string;
    year: number;
    rules: EntryRule[];
    otherPermits: { name: string; summary: string; bookingRuleId?: string }[];
    outlook: ReservationOutlook;
    evidence: Evidence;
    officialUrl?: string;
}

/** Each array has 12 entries, January first. */
export interface Climate {
    /** `null` when the figures are a reanalysis estimate instead of station normals. */
    stationName: string | null;
    elevationFt: number;
    period: string;
    highF: number[];
    lowF: number[];
    precipitationIn: number[];
}

export interface ParkPicture {
    altText: string;
    /** Fractions of the poster's width and height. */
    focalPoint: { x: number; y: number };
    placeholderColor: string;
}

export interface Park {
    id: string;
    /** The name without its designation, such as "Yosemite". */
    name: string;
    fullName: string;
    /** Postal codes. */
    states: string[];
    lat: number;
    lon: number;
    timeZone: string;
    established: number;
    annualVisitors: number;
    visitorYear: number;
    /** The multi-year median of each month, January first. */
    monthlyVisitors: number[];
    climate: Climate;
    summary: string;
    bestMonths: number[];
    bestMonthsReason: string;
    activities: Activity[];
    hikes: Hike[];
    drives: Drive[];
    /** The standard rate of each kind that applies. A free park has `usd: 0` for the entry kinds. */
    fees: Fee[];
    feePolicy: FeePolicy;
    feeNote?: string;
    campgrounds: Campground[];
    familyActivities: string[];
    /** The kind of the `familyActivities` entry at the same index. */
    familyActivityKinds: FamilyActivityKind[];
    /** Explains each section that has no entries. */
    emptySections: Partial<Record<'hikes' | 'drives' | 'campgrounds', string>>;
    reservation: ParkReservation;
    reserveUrl: string;
    officialUrl: string;
    gettingThere: string;
    practicalTips: string[];
    visitorCenter: string;
    /** E.164 format. */
    phone?: string;
    stampLocations: string[];
    picture: ParkPicture;
    contentDate: LocalDate;
}
