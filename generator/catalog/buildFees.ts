import { addDays, isInMonthDayRange, LEAP_YEAR, type LocalDate } from '../../src/domain/dates';
import { ENTRY_MODES, type EntryRate, type Fee } from '../../src/domain/fees';
import type { Park } from '../../src/domain/park';
import { findDuplicates } from '../common/collections';
import { assertNoProblems, ContentError } from '../common/ContentError';
import { FEE_RULES_PATH } from '../common/paths';
import type { FeeRules, Rate } from '../schemas/feeRules';
import type { OfficialFees } from '../schemas/official';

const LEAP_YEAR_DATES = Array.from({ length: 366 }, (_, index) =>
    addDays(`${LEAP_YEAR}-01-01`, index),
);

function isSamePrice(first: Rate, second: Rate): boolean {
    return first.kind === second.kind && first.usd === second.usd;
}

function isChargedOn({ season }: Rate, date: LocalDate): boolean {
    return !season || isInMonthDayRange(date, season);
}

function findClassificationProblems(importedRates: Rate[], classifiedRates: Rate[]): string[] {
    const repeatedKinds = findDuplicates(importedRates.map((rate) => rate.kind));
    const unclassifiedRates = importedRates.filter(
        (rate) =>
            repeatedKinds.includes(rate.kind) &&
            !classifiedRates.some((other) => isSamePrice(rate, other)),
    );
    const obsoleteRates = classifiedRates.filter(
        (rate) => !importedRates.some((other) => isSamePrice(rate, other)),
    );
    return [
        ...unclassifiedRates.map(
            ({ kind, usd }) =>
                `classifiedRates: The imported ${kind} rate of $${usd} needs a season or validDays`,
        ),
        ...obsoleteRates.map(
            ({ kind, usd }) => `classifiedRates: No imported ${kind} rate is $${usd}`,
        ),
    ];
}

/** Each kind that is sold needs a rate on every day, and only one for each `validDays`. */
function findSeasonProblems(rates: EntryRate[]): string[] {
    const soldKinds = [...new Set(rates.map((rate) => rate.kind))];
    return soldKinds.flatMap((kind) => {
        const invalidDate = LEAP_YEAR_DATES.find((date) => {
            const validities = rates
                .filter((rate) => rate.kind === kind && isChargedOn(rate, date))
                .map((rate) => rate.validDays);
            return validities.length === 0 || findDuplicates(validities).length > 0;
        });
        const monthDay = invalidDate?.slice('YYYY-'.length);
        return monthDay
            ? [`classifiedRates: The ${kind} seasons have a gap or overlap on ${monthDay}`]
            : [];
    });
}

/** The standard rate of a kind is its highest: the peak season's, at the longest validity. */
function getStandardFees(rates: EntryRate[]): Fee[] {
    if (rates.length === 0) {
        return ENTRY_MODES.map((kind) => ({ kind, usd: 0 }));
    }
    return ENTRY_MODES.flatMap((kind) => {
        const prices = rates.filter((rate) => rate.kind === kind).map((rate) => rate.usd);
        return prices.length > 0 ? [{ kind, usd: Math.max(...prices) }] : [];
    });
}

function assertValidRule(agencyCode: string, problems: string[]): void {
    assertNoProblems(
        problems.map((problem) => `${FEE_RULES_PATH}: parks.${agencyCode}.${problem}`),
    );
}

/** Joins the imported prices of `agencyCode` with their authored seasons and validity. */
export function buildFees(
    agencyCode: string,
    officialFees: OfficialFees,
    feeRules: FeeRules,
): Pick<Park, 'fees' | 'feePolicy'> {
    const parkRule = feeRules.parks[agencyCode];
    const classifiedRates = parkRule?.classifiedRates ?? [];
    assertValidRule(agencyCode, findClassificationProblems(officialFees.rates, classifiedRates));

    const importedRates: Rate[] = officialFees.rates.map(
        (rate) => classifiedRates.find((other) => isSamePrice(rate, other)) ?? rate,
    );
    const rates = [...importedRates, ...(parkRule?.additionalRates ?? [])].map((rate) => ({
        ...rate,
        validDays: rate.validDays ?? parkRule?.validDays ?? feeRules.defaultValidDays,
    }));
    assertValidRule(agencyCode, findSeasonProblems(rates));

    const { nonresidentFeeUsd } = officialFees;
    const hasNonresidentFee = nonresidentFeeUsd !== undefined;
    if (hasNonresidentFee && nonresidentFeeUsd !== feeRules.national.nonresidentFeeUsd) {
        throw new ContentError([
            `${FEE_RULES_PATH}: national.nonresidentFeeUsd: ${agencyCode} charges $${nonresidentFeeUsd}`,
        ]);
    }

    const fees = getStandardFees(rates);
    const annualPassUsd = officialFees.annualPassUsd ?? parkRule?.annualPassUsd;
    if (annualPassUsd !== undefined) {
        fees.push({ kind: 'annual', usd: annualPassUsd });
    }
    return {
        fees,
        feePolicy: {
            rates,
            feeGroupId: agencyCode,
            hasNonresidentFee,
            parkingTag: parkRule?.parkingTag,
        },
    };
}
