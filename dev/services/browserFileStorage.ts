import { createStore, del, entries, set, type UseStore } from 'idb-keyval';
import type { StoredFile } from '../../src/services/fileStorage';
import { getMemoryUri, type MemoryFile, MemoryFileStorage } from './memoryFileStorage';

const PHOTO_DIRECTORY_URI = getMemoryUri({ directory: 'photos', name: '' });

/** Fails to decode like a missing file, and without a network request. */
const MISSING_FILE_URL = 'data:image/jpeg;base64,';

/** Exposes each file under an object URL, and mirrors the photo directory to IndexedDB. */
export class BrowserFileStorage extends MemoryFileStorage {
  private readonly objectUrlsByUri = new Map<string, string>();
  private readonly urisByObjectUrl = new Map<string, string>();
  private photoStore: UseStore | null = null;

  static async open(isPersistent: boolean): Promise<BrowserFileStorage> {
    const storage = new BrowserFileStorage(() => new Date());
    if (isPersistent) {
      storage.photoStore = createStore('spruebook-photos', 'files');
      for (const [uri, file] of await entries<string, MemoryFile>(storage.photoStore)) {
        storage.filesByUri.set(uri, file);
      }
    }
    return storage;
  }

  /** Stores `blob` as a picker or an encoder would, and returns its object URL. */
  async createTemporaryFile(blob: Blob): Promise<string> {
    const uri = `memory://temporary/${crypto.randomUUID()}`;
    const bytes = new Uint8Array(await blob.arrayBuffer());
    this.filesByUri.set(uri, { bytes, modifiedAtMs: Date.now() });
    return this.getObjectUrl(uri);
  }

  async downloadTemporaryFile(url: string): Promise<string> {
    const response = await fetch(url);
    return this.createTemporaryFile(await response.blob());
  }

  override getUri(file: StoredFile): string {
    return this.getFileInfo(file) ? this.getObjectUrl(getMemoryUri(file)) : MISSING_FILE_URL;
  }

  override readUri(url: string): Uint8Array<ArrayBuffer> {
    return super.readUri(this.urisByObjectUrl.get(url) ?? url);
  }

  override writeUri(uri: string, bytes: Uint8Array): void {
    super.writeUri(uri, bytes);
    this.revokeObjectUrl(uri);
    if (this.photoStore && uri.startsWith(PHOTO_DIRECTORY_URI)) {
      void set(uri, this.filesByUri.get(uri), this.photoStore);
    }
  }

  override deleteUri(url: string): void {
    const uri = this.urisByObjectUrl.get(url) ?? url;
    super.deleteUri(uri);
    this.revokeObjectUrl(uri);
    if (this.photoStore) {
      void del(uri, this.photoStore);
    }
  }

  private getObjectUrl(uri: string): string {
    const objectUrl =
      this.objectUrlsByUri.get(uri) ?? URL.createObjectURL(new Blob([this.readUri(uri)]));
    this.objectUrlsByUri.set(uri, objectUrl);
    this.urisByObjectUrl.set(objectUrl, uri);
    return objectUrl;
  }

  private revokeObjectUrl(uri: string): void {
    const objectUrl = this.objectUrlsByUri.get(uri);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      this.objectUrlsByUri.delete(uri);
      this.urisByObjectUrl.delete(objectUrl);
    }
  }
}
