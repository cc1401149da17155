import type { Database } from './database';

type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

/**
 * Runs `writeRows` atomically. It must be synchronous: on the shared connection, any query issued
 * during an `await` would join the transaction.
 */
export function runTransaction<Result>(
  { connection }: Database,
  writeRows: () => Synchronous<Result>,
): Result {
  connection.execSync('BEGIN IMMEDIATE');
  try {
    const result = writeRows();
    if (typeof result === 'object' && result !== null && 'then' in result) {
      throw new TypeError('runTransaction requires a synchronous writeRows callback');
    }
    connection.execSync('COMMIT');
    return result;
  } catch (error) {
    // SQLITE_FULL can end the transaction itself. A ROLLBACK would then fail and hide the cause.
    if (connection.isInTransactionSync()) {
      connection.execSync('ROLLBACK');
    }
    throw error;
  }
}
