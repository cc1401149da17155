import {
  JSONParser,
  type ParsedElementInfo,
  type ParsedTokenInfo,
  TokenType,
} from '@streamparser/json';
import { SCHEMA_VERSION } from '../domain/settings';
import { BackupError } from './backupError';
import { BACKUP_FORMAT, MAX_RECORDS_BYTES, MAX_VALUE_BYTES, TABLE_NAMES } from './backupFormat';

const FIELD_NAMES = ['format', 'schemaVersion', 'exportedAt', 'settings', ...TABLE_NAMES];

/** The format nests 3 levels. The parser's time per value grows with the depth. */
const MAX_DEPTH = 64;

/**
 * Holds a typical image, which is then decoded in one call. Without a buffer, each escape sequence
 * costs a call of Expo's TextDecoder, which is JavaScript, and some writers escape every "/".
 */
const STRING_BUFFER_BYTES = 1024 * 1024;

/** The known top-level fields except `images`, not yet validated. */
export type BackupFields = Record<string, unknown>;

export interface ImageEntry {
  photoId: string;
  value: unknown;
}

/** Parses a backup in chunks and enforces its limits. It retains no image and no unknown field. */
export class BackupParser {
  private readonly jsonParser = new JSONParser({
    paths: [...FIELD_NAMES.map((fieldName) => `$.${fieldName}`), '$.images.*'],
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTES,
  });
  private readonly fields: BackupFields = {};
  private readonly completedImages: ImageEntry[] = [];
  private depth = 0;
  private lastTokenOffset: number | null = null;
  /** A lower bound of the size of the token that is still open. */
  private openTokenBytes = 0;
  /** Characters in the tokens outside `images`, which is a lower bound of their size in bytes. */
  private recordsLength = 0;

  constructor() {
    this.jsonParser.onToken = (token) => this.handleToken(token);
    this.jsonParser.onValue = (element) => this.handleValue(element);
  }

  /** Returns the entries of `images` that end in `chunk`. */
  parseChunk(chunk: Uint8Array): ImageEntry[] {
    this.openTokenBytes += chunk.length;
    try {
      this.jsonParser.write(chunk);
    } catch (cause) {
      throw cause instanceof BackupError ? cause : this.createSyntaxError(cause);
    }
    if (this.openTokenBytes > MAX_VALUE_BYTES) {
      throw new BackupError({ kind: 'valueTooLarge' });
    }
    if (this.recordsLength > MAX_RECORDS_BYTES) {
      throw new BackupError({ kind: 'recordsTooLarge' });
    }
    return this.completedImages.splice(0);
  }

  /** Call it after the last chunk. */
  finishParsing(): BackupFields {
    if (this.lastTokenOffset === null) {
      throw new BackupError({ kind: this.openTokenBytes === 0 ? 'empty' : 'notJson' });
    }
    if (this.depth > 0) {
      throw new BackupError({ kind: 'truncated' });
    }
    if (this.fields.format !== BACKUP_FORMAT) {
      throw new BackupError({ kind: 'notBackup' });
    }
    return this.fields;
  }

  private createSyntaxError(cause: unknown): BackupError {
    return this.fields.format === BACKUP_FORMAT
      ? new BackupError({ kind: 'invalidJson', byteOffset: this.lastTokenOffset ?? 0 }, { cause })
      : new BackupError({ kind: 'notJson' }, { cause });
  }

  private handleToken({ token, value, offset }: ParsedTokenInfo): void {
    const tokenLength = String(value).length;
    if (tokenLength > MAX_VALUE_BYTES) {
      throw new BackupError({ kind: 'valueTooLarge' });
    }
    this.lastTokenOffset = offset;
    this.openTokenBytes = 0;
    this.recordsLength += tokenLength;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      this.depth += 1;
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      this.depth -= 1;
    }
    if (this.depth > MAX_DEPTH) {
      throw new BackupError({ kind: 'notBackup' });
    }
  }

  private handleValue({ key, value, stack }: ParsedElementInfo): void {
    // A numeric key means that `images` is an array, whose elements name no photo.
    if (typeof key !== 'string') {
      throw new TypeError(`images has the non-string key ${key}`);
    }
    if (stack.length === 1) {
      this.fields[key] = value;
      this.assertSupportedHeader();
    } else {
      this.completedImages.push({ photoId: key, value });
      this.recordsLength -= key.length + (typeof value === 'string' ? value.length : 0);
    }
  }

  /** Fails as soon as the header is known, so that the rest of a large file is not read. */
  private assertSupportedHeader(): void {
    const { format, schemaVersion } = this.fields;
    if (format === undefined) {
      return;
    }
    if (format !== BACKUP_FORMAT) {
      throw new BackupError({ kind: 'notBackup' });
    }
    if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
      throw new BackupError({ kind: 'newerVersion', schemaVersion });
    }
  }
}
