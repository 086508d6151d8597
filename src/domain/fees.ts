import type { LocalDate, MonthDayRange } from './dates';

export const ENTRY_MODES = ['vehicle', 'motorcycle', 'person'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

export interface Fee {
    /** `annual` is the park's own annual pass. */
    kind: EntryMode | 'annual';
    usd: number;
}

/** One price at which entry can be bought. */
export interface EntryRate {
    kind: EntryMode;
    usd: number;
    /** Consecutive calendar days that one purchase covers. */
    validDays: number;
    /** The motorcycles that one motorcycle fee admits. Absent when that is the standard two. */
    motorcycleCount?: number;
    /** Absent when the rate applies all year. */
    season?: MonthDayRange;
}

export interface ParkingTag {
    dailyUsd: number;
    weeklyUsd: number;
    annualUsd: number;
    url: string;
}

export interface FeePolicy {
    /** Every rate, including seasonal and one-day rates. Empty for a free park. */
    rates: EntryRate[];
    /** Parks with the same `feeGroupId` share one entrance fee. */
    feeGroupId: string;
    hasNonresidentFee: boolean;
    parkingTag?: ParkingTag;
}

/** The fee rules that apply to all parks. */
export interface NationalFeeRules {
    residentPassUsd: number;
    nonresidentPassUsd: number;
    nonresidentFeeUsd: number;
    nonresidentFeeStartDate: LocalDate;
    freeUnderAge: number;
    /** Adults that one pass admits where entry is charged per person, including the holder. */
    passAdultCount: number;
    /** Dates on which US residents pay no entrance fee. */
    feeFreeDates: LocalDate[];
    checkedOn: LocalDate;
    officialUrl: string;
}
