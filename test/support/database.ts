import { Database as SqliteConnection } from 'node-sqlite3-wasm';
import type { Database, SqlValue } from '../../src/storage/database';

/** Opens real SQLite with the semantics of expo-sqlite. The default is an in-memory database. */
export function openTestDatabase(filePath = ':memory:'): Database & { close(): void } {
    const connection = new SqliteConnection(filePath);
    connection.exec('PRAGMA foreign_keys = OFF');
    return {
        close: () => connection.close(),
        execAsync: async (sql) => connection.exec(sql),
        runAsync: async (sql, parameters) => connection.run(sql, parameters),
        getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
            connection.all(sql, parameters) as Row[],
        async withTransactionAsync(task) {
            connection.exec('BEGIN');
            try {
                await task();
                connection.exec('COMMIT');
            } catch (error) {
                connection.exec('ROLLBACK');
                throw error;
            }
        },
    };
}
