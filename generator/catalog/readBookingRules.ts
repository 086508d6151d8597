import type {
    BookingRelease,
    BookingRule,
    ScheduleFields,
    ScheduleKind,
} from '../../src/domain/bookingRule';
import { findDuplicates } from '../common/collections';
import { assertNoProblems } from '../common/ContentError';
import { readJson } from '../common/files';
import { BOOKING_RULES_PATH } from '../common/paths';
import { bookingRulesSchema } from '../schemas/bookingRules';

const REQUIRED_OPERANDS = {
    monthly_block: ['dayOfMonth', 'monthsAhead', 'blockStartDay'],
    fixed_date: ['monthDay', 'yearOffset'],
} as const;

function findOperandProblems(kind: ScheduleKind, fields: ScheduleFields): string[] {
    if (kind === 'rolling') {
        const offsets = [fields.daysAhead, fields.monthsAhead].filter(
            (offset) => offset !== undefined,
        );
        return offsets.length === 1
            ? []
            : ['daysAhead: Expected exactly one of daysAhead and monthsAhead'];
    }
    return REQUIRED_OPERANDS[kind]
        .filter((operand) => fields[operand] === undefined)
        .map((operand) => `${operand}: Required by a ${kind} schedule`);
}

function findReleaseProblems(release: BookingRelease): string[] {
    const kind = release.kind === 'lottery' ? release.schedule : release.kind;
    if (kind === undefined) {
        return ['schedule: Required when kind is "lottery"'];
    }
    const problems = findOperandProblems(kind, release);
    if (release.closes) {
        problems.push(
            ...findOperandProblems(kind, release.closes).map((problem) => `closes.${problem}`),
        );
    }
    if ((release.arrivalFrom === null) !== (release.arrivalTo === null)) {
        problems.push('arrivalTo: Expected both arrivalFrom and arrivalTo, or neither');
    }
    return problems;
}

function findRuleProblems(rule: BookingRule, parkIds: string[]): string[] {
    return [
        ...(parkIds.includes(rule.parkId) ? [] : [`parkId: Unknown park id "${rule.parkId}"`]),
        ...findDuplicates(rule.releases.map(({ id }) => id)).map(
            (id) => `releases: Duplicate id "${id}"`,
        ),
        ...rule.releases.flatMap((release) =>
            findReleaseProblems(release).map((problem) => `releases.${release.id}.${problem}`),
        ),
    ];
}

/** Reads and validates the booking rules. Of `provenance`, only `sourceYear` is kept. */
export function readBookingRules(rootDirectory: string, parkIds: string[]): BookingRule[] {
    const rules = readJson(rootDirectory, BOOKING_RULES_PATH, bookingRulesSchema).map(
        ({ provenance, ...rule }) => ({ ...rule, sourceYear: provenance.sourceYear }),
    );
    const problems = [
        ...findDuplicates(rules.map(({ id }) => id)).map((id) => `Duplicate id "${id}"`),
        ...rules.flatMap((rule) =>
            findRuleProblems(rule, parkIds).map((problem) => `${rule.id}: ${problem}`),
        ),
    ];
    assertNoProblems(problems.map((problem) => `${BOOKING_RULES_PATH}: ${problem}`));
    return rules;
}
