import type { Database } from './database';

type ColumnType = 'scalar' | 'boolean' | 'json';

interface Repository<Entity> {
    /** Selects one value: all rows as a JSON array, which `parseEntities` reads. */
    selectAllSql: string;
    parseEntities(json: string): Entity[];
    upsertMany(database: Database, entities?: Entity[]): Promise<void>;
    deleteMany(database: Database, keys?: string[]): Promise<void>;
}

/**
 * Maps each field of `Entity` to the snake_case column of the same name. A write binds all of its
 * rows as one JSON parameter, so it is a single statement for any row count.
 */
export function createRepository<Entity>(
    table: string,
    keyField: keyof Entity & string,
    columnTypes: Record<keyof Entity, ColumnType>,
): Repository<Entity> {
    const fields = Object.keys(columnTypes);
    const columns = fields.map(toColumnName);
    const keyColumn = toColumnName(keyField);
    const jsonMembers = Object.entries<ColumnType>(columnTypes).map(
        ([field, type]) => `'${field}', ${buildJsonValueSql(toColumnName(field), type)}`,
    );

    const selectAllSql = `
        SELECT json_group_array(json_object(${jsonMembers.join(', ')}) ORDER BY rowid)
        FROM ${table}`;
    // INSERT OR REPLACE would delete the row and cascade. SQLite requires a WHERE clause between
    // SELECT and ON CONFLICT.
    const upsertSql = `
        INSERT INTO ${table} (${columns.join(', ')})
        SELECT ${fields.map((field) => `value ->> '${field}'`).join(', ')}
        FROM json_each(?) WHERE true
        ON CONFLICT (${keyColumn}) DO UPDATE
        SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`;
    const deleteSql = `DELETE FROM ${table} WHERE ${keyColumn} IN (SELECT value FROM json_each(?))`;

    return {
        selectAllSql,
        parseEntities: (json) => JSON.parse(json),
        async upsertMany(database, entities = []) {
            if (entities.length > 0) {
                await database.runAsync(upsertSql, [JSON.stringify(entities)]);
            }
        },
        async deleteMany(database, keys = []) {
            if (keys.length > 0) {
                await database.runAsync(deleteSql, [JSON.stringify(keys)]);
            }
        },
    };
}

function buildJsonValueSql(column: string, type: ColumnType): string {
    switch (type) {
        case 'scalar':
            return column;
        case 'boolean':
            return `json(iif(${column}, 'true', 'false'))`;
        case 'json':
            return `json(${column})`;
    }
}

function toColumnName(field: string): string {
    return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
