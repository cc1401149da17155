import { failDatabaseWrites } from '../../dev/services/sqlJsConnection';
import type { TestContext } from './createTestContext';

/** Makes file and database writes fail. Returns a function that frees the space again. */
export function fillDisk({ database: { connection }, services: { files } }: TestContext) {
  const workingConnection = { ...connection };
  const { availableBytes } = files;
  Object.assign(connection, failDatabaseWrites(workingConnection));
  files.availableBytes = 0;

  return function freeDiskSpace() {
    Object.assign(connection, workingConnection);
    files.availableBytes = availableBytes;
  };
}
