export type SqlValue = string | number | null;

/** The subset of the expo-sqlite connection that the app uses. */
export interface Database {
    execAsync(sql: string): Promise<void>;
    runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
    getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
    withTransactionAsync(task: () => Promise<void>): Promise<void>;
}
