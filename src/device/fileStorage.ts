import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { FileStorage, StorageDirectory, StoredFile } from '../services/fileStorage';

/** react-native-view-shot writes here if it has more free space than the internal cache. */
const ANDROID_EXTERNAL_CACHE_PATTERN = /^file:\/\/.*\/Android\/data\/[^/]+\/cache\//;

function resolveDirectory(directory: StorageDirectory): Directory {
  return new Directory(directory === 'photos' ? Paths.document : Paths.cache, directory);
}

function resolveFile({ directory, name }: StoredFile): File {
  return new File(resolveDirectory(directory), name);
}

/** Resolves `file` after creating its directory, which the OS may have purged from the cache. */
function prepareDestination(file: StoredFile): File {
  resolveDirectory(file.directory).create({ idempotent: true, intermediates: true });
  return resolveFile(file);
}

function deleteIfExists(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

/**
 * Android's image picker returns the URI of the user's original if the provider reports no image
 * MIME type. The iOS pickers always return a copy, in the cache or the tmp directory.
 */
function isAppOwnedUri(uri: string): boolean {
  return (
    Platform.OS === 'ios' ||
    uri.startsWith(Paths.cache.uri) ||
    uri.startsWith(Paths.document.uri) ||
    ANDROID_EXTERNAL_CACHE_PATTERN.test(uri)
  );
}

export const fileStorage: FileStorage = {
  getUri(file) {
    return resolveFile(file).uri;
  },

  getFileInfo(file) {
    const { exists, size, modificationTime } = resolveFile(file).info();
    return exists ? { sizeBytes: size ?? 0, modifiedAtMs: modificationTime ?? 0 } : null;
  },

  async readDirectory(directory) {
    const { exists, uri } = resolveDirectory(directory);
    // Directory.list and Directory.info block JavaScript while they stat each of thousands of photos.
    return exists ? readDirectoryAsync(uri) : [];
  },

  getAvailableBytes() {
    return Paths.availableDiskSpace;
  },

  deleteFile(file) {
    deleteIfExists(resolveFile(file));
  },

  deleteTemporaryFile(uri) {
    if (isAppOwnedUri(uri)) {
      deleteIfExists(new File(uri));
    }
  },

  async copyFile(sourceUri, destination) {
    await new File(sourceUri).copy(prepareDestination(destination), { overwrite: true });
  },

  async moveFile(sourceUri, destination) {
    if (isAppOwnedUri(sourceUri)) {
      await new File(sourceUri).move(prepareDestination(destination), { overwrite: true });
    } else {
      await fileStorage.copyFile(sourceUri, destination);
    }
  },

  readBase64(file) {
    return resolveFile(file).base64();
  },

  writeBase64(file, base64) {
    prepareDestination(file).write(base64, { encoding: 'base64' });
  },

  openReader(file) {
    const handle = resolveFile(file).open(FileMode.ReadOnly);
    return {
      readBytes: (maxLength) => handle.readBytes(maxLength),
      seek: (offset) => {
        handle.offset = offset;
      },
      close: () => handle.close(),
    };
  },

  openWriter(file) {
    const destination = prepareDestination(file);
    // iOS cannot open a missing file for writing.
    destination.create({ overwrite: true });
    return destination.open(FileMode.WriteOnly);
  },
};
