export type SqliteValue = string | number | null;

export interface SqliteExecution {
  readonly changes: number;
  readonly lastInsertRowId: number;
  /** Returns each row as an array of column values. */
  getAllSync(): unknown[];
}

export interface SqliteStatement {
  executeForRawResultSync(parameters: SqliteValue[]): SqliteExecution;
  finalizeSync(): void;
}

/** The subset of expo-sqlite's synchronous API that the database layer calls. */
export interface SqliteConnection {
  execSync(source: string): void;
  prepareSync(source: string): SqliteStatement;
  isInTransactionSync(): boolean;
  closeSync(): void;
}
