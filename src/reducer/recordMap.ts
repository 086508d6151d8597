export type RecordMap<Entity> = Readonly<Record<string, Entity>>;

/** Returns `records` itself when there is nothing to upsert or delete. */
export function updateRecordMap<KeyField extends string, Entity extends Record<KeyField, string>>(
    records: RecordMap<Entity>,
    keyField: KeyField,
    upserted: Entity[] = [],
    deletedKeys: string[] = [],
): RecordMap<Entity> {
    if (upserted.length === 0 && deletedKeys.length === 0) {
        return records;
    }
    const updated = { ...records };
    for (const entity of upserted) {
        updated[entity[keyField]] = entity;
    }
    for (const key of deletedKeys) {
        delete updated[key];
    }
    return updated;
}

export function findTripRecords<Entity extends { tripId: string | null }>(
    records: RecordMap<Entity>,
    tripIds: string[] = [],
): Entity[] {
    return tripIds.flatMap((id) => Object.values(records).filter(({ tripId }) => tripId === id));
}
