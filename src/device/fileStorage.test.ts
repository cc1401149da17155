import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { fileStorage } from './fileStorage';

// jest-expo backs expo-file-system with the library's own in-memory file system.

const PHOTO = { directory: 'photos', name: 'photo.jpg' };
const CACHE_URI = `${Paths.cache.uri}ImagePicker/picked.jpg`;

function createSourceFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write('source');
  return file;
}

function writeText(file, text) {
  fileStorage.writeBase64(file, btoa(text));
}

async function readText(file) {
  return atob(await fileStorage.readBase64(file));
}

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

it.each([
  ['photos', Paths.document.uri],
  ['exports', Paths.cache.uri],
  ['imports', Paths.cache.uri],
])('resolves %s under %s', (directory, rootUri) => {
  expect(fileStorage.getUri({ directory, name: 'file' })).toBe(`${rootUri}${directory}/file`);
});

it('reports the available disk space', () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1234);

  expect(fileStorage.getAvailableBytes()).toBe(1234);
});

describe('getFileInfo', () => {
  it('returns null for a missing file', () => {
    expect(fileStorage.getFileInfo(PHOTO)).toBeNull();
  });

  it('returns the size and modification time', () => {
    writeText(PHOTO, 'abc');
    const { lastModified } = new File(fileStorage.getUri(PHOTO));

    expect(fileStorage.getFileInfo(PHOTO)).toEqual({ sizeBytes: 3, modifiedAtMs: lastModified });
  });
});

describe('readDirectory', () => {
  it('returns no names for a missing directory', async () => {
    expect(await fileStorage.readDirectory('exports')).toEqual([]);
  });

  it('reads an existing directory asynchronously', async () => {
    writeText({ directory: 'exports', name: 'backup.json' }, 'abc');
    readDirectoryAsync.mockImplementationOnce(async (uri) =>
      new Directory(uri).list().map((file) => file.name),
    );

    expect(await fileStorage.readDirectory('exports')).toEqual(['backup.json']);
  });
});

describe('deleteFile', () => {
  it('deletes an existing file', () => {
    writeText(PHOTO, 'abc');

    fileStorage.deleteFile(PHOTO);

    expect(fileStorage.getFileInfo(PHOTO)).toBeNull();
  });

  it('ignores a missing file', () => {
    expect(() => fileStorage.deleteFile(PHOTO)).not.toThrow();
  });
});

describe.each(['copyFile', 'moveFile'])('%s', (methodName) => {
  it('creates the destination directory', async () => {
    createSourceFile(CACHE_URI);

    await fileStorage[methodName](CACHE_URI, PHOTO);

    expect(await readText(PHOTO)).toBe('source');
  });

  it('replaces an existing destination', async () => {
    createSourceFile(CACHE_URI);
    writeText(PHOTO, 'previous');

    await fileStorage[methodName](CACHE_URI, PHOTO);

    expect(await readText(PHOTO)).toBe('source');
  });
});

it('ignores a missing temporary file', () => {
  expect(() => fileStorage.deleteTemporaryFile(CACHE_URI)).not.toThrow();
});

describe.each([
  ['ios', CACHE_URI],
  ['ios', 'file:///private/var/mobile/Containers/Data/Application/1/tmp/ReactNative/card.png'],
  ['android', CACHE_URI],
  ['android', 'file:///storage/emulated/0/Android/data/app.spruebook/cache/card.png'],
])('on %s, the temporary file %s', (platform, uri) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it.each(['deleteTemporaryFile', 'moveFile'])('is removed by %s', async (methodName) => {
    const sourceFile = createSourceFile(uri);

    await fileStorage[methodName](uri, PHOTO);

    expect(sourceFile.exists).toBe(false);
  });
});

describe.each(['content://media/external/images/1', 'file:///storage/emulated/0/DCIM/kit.jpg'])(
  "on android, the user's original %s",
  (uri) => {
    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', 'android');
    });

    it('is kept by deleteTemporaryFile', () => {
      const sourceFile = createSourceFile(uri);

      fileStorage.deleteTemporaryFile(uri);

      expect(sourceFile.exists).toBe(true);
    });

    it('is copied by moveFile', async () => {
      const sourceFile = createSourceFile(uri);

      await fileStorage.moveFile(uri, PHOTO);

      expect(sourceFile.exists).toBe(true);
      expect(await readText(PHOTO)).toBe('source');
    });
  },
);

describe('openReader', () => {
  it('reads consecutive chunks until an empty one', () => {
    writeText(PHOTO, '\x01\x02\x03');
    const reader = fileStorage.openReader(PHOTO);

    expect([...reader.readBytes(2)]).toEqual([1, 2]);
    expect([...reader.readBytes(2)]).toEqual([3]);
    expect([...reader.readBytes(2)]).toEqual([]);
  });

  it('reads from the offset passed to seek', () => {
    writeText(PHOTO, '\x01\x02\x03');
    const reader = fileStorage.openReader(PHOTO);

    reader.seek(1);

    expect([...reader.readBytes(2)]).toEqual([2, 3]);
  });

  it('throws for a missing file', () => {
    expect(() => fileStorage.openReader(PHOTO)).toThrow('does not exist');
  });
});

describe('openWriter', () => {
  it('writes consecutive chunks to a new file', async () => {
    const writer = fileStorage.openWriter(PHOTO);

    writer.writeBytes(Buffer.from('ab'));
    writer.writeBytes(Buffer.from('c'));
    writer.close();

    expect(await readText(PHOTO)).toBe('abc');
  });

  it('truncates an existing file', async () => {
    writeText(PHOTO, 'previous');

    fileStorage.openWriter(PHOTO).close();

    expect(await readText(PHOTO)).toBe('');
  });
});
