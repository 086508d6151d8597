import type { Database } from './database';

type ColumnType = 'scalar' | 'boolean' | 'json';

export interface Repository<Entity> {
    readAll(database: Database): Promise<Entity[]>;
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
    const encodedFields = Object.entries<ColumnType>(columnTypes).filter(
        ([, type]) => type !== 'scalar',
    );

    const selectSql = `
        SELECT ${fields.map((field) => `${toColumnName(field)} AS ${field}`).join(', ')}
        FROM ${table} ORDER BY rowid`;
    // INSERT OR REPLACE would delete the row and cascade. SQLite requires a WHERE clause between
    // SELECT and ON CONFLICT.
    const upsertSql = `
        INSERT INTO ${table} (${columns.join(', ')})
        SELECT ${fields.map((field) => `value ->> '${field}'`).join(', ')}
        FROM json_each(?) WHERE true
        ON CONFLICT (${keyColumn}) DO UPDATE
        SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`;
    const deleteSql = `DELETE FROM ${table} WHERE ${keyColumn} IN (SELECT value FROM json_each(?))`;

    function decodeRow(row: Record<string, unknown>): Entity {
        for (const [field, type] of encodedFields) {
            const value = row[field];
            if (value !== null) {
                row[field] = type === 'boolean' ? value === 1 : JSON.parse(value as string);
            }
        }
        return row as Entity;
    }

    return {
        async readAll(database) {
            const rows = await database.getAllAsync<Record<string, unknown>>(selectSql, []);
            return rows.map(decodeRow);
        },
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

function toColumnName(field: string): string {
    return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
