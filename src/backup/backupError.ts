import type { TableName } from './backupFormat';

export interface RecordProblem {
  kind: 'invalidRecord' | 'duplicateId' | 'missingReference';
  tableName: TableName;
  recordIndex: number;
  /** Empty if the record is not an object. */
  fieldName: string;
}

export type BackupProblem =
  | { kind: 'empty' | 'notJson' | 'notBackup' | 'truncated' | 'valueTooLarge' | 'recordsTooLarge' }
  | { kind: 'invalidJson'; byteOffset: number }
  | { kind: 'newerVersion'; schemaVersion: number }
  | { kind: 'invalidField'; fieldName: string }
  | { kind: 'invalidImage'; imageIndex: number }
  | RecordProblem;

/** A file or a collection violates the backup format or its limits. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, options?: ErrorOptions) {
    super(`Backup format violation: ${JSON.stringify(problem)}`, options);
    this.problem = problem;
  }
}
