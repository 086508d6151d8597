import * as v from 'valibot';

import type { BookingRule } from '../../src/domain/bookingRule';
import type { Climate } from '../../src/domain/park';
import { ContentError } from '../common/ContentError';
import { readJson } from '../common/files';
import { type OfficialDataSet, readDataSet } from '../common/official';
import { CORRECTIONS_PATH, FEE_RULES_PATH, getOfficialPath } from '../common/paths';
import { type FeeRules, feeRulesSchema } from '../schemas/feeRules';
import {
    type AnnualVisitors,
    annualVisitorsSchema,
    climateSchema,
    type Contact,
    contactSchema,
    type Correction,
    correctionSchema,
    monthlyValuesSchema,
    type OfficialCampground,
    officialCampgroundSchema,
    type OfficialFees,
    officialFeesSchema,
    type RegistryEntry,
    registryEntrySchema,
} from '../schemas/official';
import { positiveIntegerSchema } from '../schemas/primitives';
import { readBookingRules } from './readBookingRules';

/** The contents of content/official and content/rules. */
export interface ReferenceData {
    official: {
        registry: OfficialDataSet<RegistryEntry>;
        contacts: OfficialDataSet<Contact>;
        gateways: OfficialDataSet<number>;
        fees: OfficialDataSet<OfficialFees>;
        campgrounds: OfficialDataSet<OfficialCampground[]>;
        annualVisitors: OfficialDataSet<AnnualVisitors>;
        monthlyVisitors: OfficialDataSet<number[]>;
        climate: OfficialDataSet<Climate>;
    };
    corrections: Record<string, Correction>;
    feeRules: FeeRules;
    bookingRules: BookingRule[];
}

/** Returns the record of `key`, or throws a `ContentError` that names the data set's file. */
export function getOfficialRecord<Entry>(
    dataSet: OfficialDataSet<Entry>,
    dataSetName: string,
    key: string,
): Entry {
    const record = dataSet.records[key];
    if (record === undefined) {
        throw new ContentError([`${getOfficialPath(dataSetName)}: records.${key}: Missing record`]);
    }
    return record;
}

function assertKnownKeys(filePath: string, record: object, knownKeys: string[]): void {
    const unknownKey = Object.keys(record).find((key) => !knownKeys.includes(key));
    if (unknownKey !== undefined) {
        throw new ContentError([`${filePath}: "${unknownKey}" is not in the registry`]);
    }
}

export function readReferenceData(rootDirectory: string): ReferenceData {
    const official = {
        registry: readDataSet(rootDirectory, 'registry', registryEntrySchema),
        contacts: readDataSet(rootDirectory, 'contacts', contactSchema),
        gateways: readDataSet(rootDirectory, 'gateways', positiveIntegerSchema),
        fees: readDataSet(rootDirectory, 'fees', officialFeesSchema),
        campgrounds: readDataSet(rootDirectory, 'campgrounds', v.array(officialCampgroundSchema)),
        annualVisitors: readDataSet(rootDirectory, 'annualVisitors', annualVisitorsSchema),
        monthlyVisitors: readDataSet(rootDirectory, 'monthlyVisitors', monthlyValuesSchema),
        climate: readDataSet(rootDirectory, 'climate', climateSchema),
    };
    const parkIds = Object.keys(official.registry.records);
    const agencyCodes = Object.values(official.registry.records).map((entry) => entry.agencyCode);

    const corrections = readJson(
        rootDirectory,
        CORRECTIONS_PATH,
        v.record(v.string(), correctionSchema),
    );
    assertKnownKeys(CORRECTIONS_PATH, corrections, parkIds);
    const feeRules = readJson(rootDirectory, FEE_RULES_PATH, feeRulesSchema);
    assertKnownKeys(FEE_RULES_PATH, feeRules.parks, agencyCodes);

    return {
        official,
        corrections,
        feeRules,
        bookingRules: readBookingRules(rootDirectory, parkIds),
    };
}

/** Returns the latest date on which a data set was retrieved or a rule was checked. */
export function getContentDate({ official, feeRules, bookingRules }: ReferenceData): string {
    const dates = [
        ...Object.values(official).map((dataSet) => dataSet.retrievedOn),
        ...bookingRules.map((rule) => rule.checkedOn),
        feeRules.national.checkedOn,
    ];
    return dates.reduce((latest, date) => (date > latest ? date : latest));
}
