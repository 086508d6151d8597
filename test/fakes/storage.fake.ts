import type { Database } from '../../src/storage/database';

/** Wraps a real SQLite connection to count statements and inject failures. */
export class FakeStorage {
    shouldFailToOpen = false;
    /** The number of write statements that succeed before every later one fails. */
    remainingWriteCount = Infinity;
    statementCount = 0;

    constructor(private readonly openConnection: () => Promise<Database>) {}

    async openDatabase(): Promise<Database> {
        if (this.shouldFailToOpen) {
            throw new Error('SQLITE_CANTOPEN: injected by shouldFailToOpen');
        }
        const connection = await this.openConnection();
        return {
            execAsync: (sql) => connection.execAsync(sql),
            withTransactionAsync: (task) => connection.withTransactionAsync(task),
            getAllAsync: (sql, parameters) => {
                this.statementCount += 1;
                return connection.getAllAsync(sql, parameters);
            },
            runAsync: async (sql, parameters) => {
                this.statementCount += 1;
                if (this.remainingWriteCount === 0) {
                    throw new Error('SQLITE_FULL: injected by remainingWriteCount 0');
                }
                this.remainingWriteCount -= 1;
                return connection.runAsync(sql, parameters);
            },
        };
    }
}
