import { fromByteArray, toByteArray } from 'base64-js';
import type {
  ByteReader,
  ByteWriter,
  FileInfo,
  FileStorage,
  StorageDirectory,
  StoredFile,
} from '../../src/services/fileStorage';

export interface MemoryFile {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAtMs: number;
}

export function getMemoryUri({ directory, name }: StoredFile): string {
  return `memory://${directory}/${name}`;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** File storage for the preview and for tests. */
export class MemoryFileStorage implements FileStorage {
  /** A write of more bytes than this fails as it does on a full disk. */
  availableBytes = 64_000_000_000;
  readonly filesByUri = new Map<string, MemoryFile>();
  private readonly getCurrentTime: () => Date;

  constructor(getCurrentTime: () => Date) {
    this.getCurrentTime = getCurrentTime;
  }

  readUri(uri: string): Uint8Array<ArrayBuffer> {
    const file = this.filesByUri.get(uri);
    if (!file) {
      throw new Error(`ENOENT: file ${uri} does not exist`);
    }
    return file.bytes;
  }

  writeUri(uri: string, bytes: Uint8Array): void {
    this.assertAvailableSpace(bytes.length);
    const modifiedAtMs = this.getCurrentTime().getTime();
    this.filesByUri.set(uri, { bytes: new Uint8Array(bytes), modifiedAtMs });
  }

  deleteUri(uri: string): void {
    this.filesByUri.delete(uri);
  }

  getUri(file: StoredFile): string {
    return getMemoryUri(file);
  }

  getFileInfo(file: StoredFile): FileInfo | null {
    const memoryFile = this.filesByUri.get(getMemoryUri(file));
    return memoryFile
      ? { sizeBytes: memoryFile.bytes.length, modifiedAtMs: memoryFile.modifiedAtMs }
      : null;
  }

  listFileNames(directory: StorageDirectory): string[] {
    const directoryUri = getMemoryUri({ directory, name: '' });
    return [...this.filesByUri.keys()]
      .filter((uri) => uri.startsWith(directoryUri))
      .map((uri) => uri.slice(directoryUri.length));
  }

  async readDirectory(directory: StorageDirectory): Promise<string[]> {
    return this.listFileNames(directory);
  }

  getAvailableBytes(): number {
    return this.availableBytes;
  }

  deleteFile(file: StoredFile): void {
    this.deleteUri(getMemoryUri(file));
  }

  deleteTemporaryFile(uri: string): void {
    this.deleteUri(uri);
  }

  async copyFile(sourceUri: string, destination: StoredFile): Promise<void> {
    this.writeUri(getMemoryUri(destination), this.readUri(sourceUri));
  }

  async moveFile(sourceUri: string, destination: StoredFile): Promise<void> {
    await this.copyFile(sourceUri, destination);
    this.deleteUri(sourceUri);
  }

  async readBase64(file: StoredFile): Promise<string> {
    return fromByteArray(this.readUri(getMemoryUri(file)));
  }

  writeBase64(file: StoredFile, base64: string): void {
    this.writeUri(getMemoryUri(file), toByteArray(base64));
  }

  openReader(file: StoredFile): ByteReader {
    const bytes = this.readUri(getMemoryUri(file));
    let currentOffset = 0;
    return {
      readBytes(maxLength) {
        const chunk = bytes.slice(currentOffset, currentOffset + maxLength);
        currentOffset += chunk.length;
        return chunk;
      },
      seek(offset) {
        currentOffset = offset;
      },
      close() {},
    };
  }

  openWriter(file: StoredFile): ByteWriter {
    const uri = getMemoryUri(file);
    const chunks: Uint8Array[] = [];
    let writtenBytes = 0;
    this.writeUri(uri, new Uint8Array());
    return {
      writeBytes: (bytes) => {
        this.assertAvailableSpace(writtenBytes + bytes.length);
        chunks.push(new Uint8Array(bytes));
        writtenBytes += bytes.length;
      },
      close: () => this.writeUri(uri, concatenateChunks(chunks)),
    };
  }

  private assertAvailableSpace(sizeBytes: number): void {
    if (sizeBytes > this.availableBytes) {
      throw new Error(`ENOSPC: ${sizeBytes} bytes exceed availableBytes ${this.availableBytes}`);
    }
  }
}
