import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import { MemoryFileStorage } from '../../dev/services/memoryFileStorage';
import { createSqlJsConnection } from '../../dev/services/sqlJsConnection';
import type { PlatformServices } from '../../src/services/platformServices';
import { CURRENT_TIMESTAMP } from './fixtures';

const sqlJsPromise = initSqlJs();

/** A test picks a date with `fireEvent(screen.getByTestId('date-picker'), 'select', date)`. */
function TestDatePicker(props) {
  return createElement('View', { testID: 'date-picker', ...props });
}

/** Writes a file as a picker or an encoder would, and returns its URI. */
export function createTemporaryFile(files: MemoryFileStorage, bytes: Uint8Array) {
  const uri = `memory://temporary/${randomUUID()}`;
  files.writeUri(uri, bytes);
  return uri;
}

/** One simulated phone: real SQLite, in-memory files, and a Jest mock for each system UI. */
export async function createTestServices() {
  const { Database } = await sqlJsPromise;
  const connection = createSqlJsConnection(new Database());
  const getCurrentTime = jest.fn(() => new Date(CURRENT_TIMESTAMP));
  const files = new MemoryFileStorage(getCurrentTime);

  return {
    appVersion: '1.0.0',
    files,
    photoPicker: {
      requestCameraAccess: jest.fn(async () => true),
      takePhoto: jest.fn(async () => []),
      choosePhotos: jest.fn(async () => []),
      getPendingPhotos: jest.fn(async () => []),
    },
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      saveToDirectory: jest.fn(async () => true),
    },
    datePicker: { presentation: 'dialog', Component: TestDatePicker },
    openSqliteConnection: jest.fn(async () => connection),
    encodeJpeg: jest.fn(async (sourceUri) => ({
      uri: createTemporaryFile(files, files.readUri(sourceUri)),
      width: 1600,
      height: 1200,
    })),
    captureView: jest.fn(async () => createTemporaryFile(files, Buffer.from('PNG'))),
    pickDocument: jest.fn(async () => null),
    copyText: jest.fn(async () => {}),
    playLightHaptic: jest.fn(),
    setKeepAwake: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(),
    getRegionCurrencySymbol: jest.fn(() => '¥'),
    getCurrentTime,
    generateId: () => randomUUID(),
  } satisfies PlatformServices;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
