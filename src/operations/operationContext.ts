import type { Database } from '../database/database';
import type { PlatformServices } from '../services/platformServices';

/** The first parameter of every operation. */
export interface OperationContext {
  database: Database;
  services: PlatformServices;
}

/** `isSuccess` is false after a failure that the user has been told about, or after cancellation. */
export type OperationResult<Value> = { isSuccess: true; value: Value } | { isSuccess: false };
