import { groupByKey } from '../../src/domain/collections';

export function groupBy<Item>(
    items: readonly Item[],
    getKey: (item: Item) => string,
): Record<string, Item[]> {
    return Object.fromEntries(groupByKey(items, getKey));
}

export function mapValues<Value, Result>(
    record: Record<string, Value>,
    mapValue: (value: Value, key: string) => Result,
): Record<string, Result> {
    return Object.fromEntries(
        Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]),
    );
}

/** Returns each value that occurs more than once in `values`. */
export function findDuplicates<Value>(values: readonly Value[]): Value[] {
    return [...new Set(values.filter((value, index) => values.indexOf(value) !== index))];
}

export function sumValues(values: readonly number[]): number {
    return values.reduce((total, value) => total + value, 0);
}
