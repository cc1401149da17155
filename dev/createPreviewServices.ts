import appConfig from '../app.json';
import { encodeJpeg } from '../src/device/imageEncoder';
import type { PlatformServices } from '../src/services/platformServices';
import { BrowserDatePicker } from './services/BrowserDatePicker';
import { BrowserFileStorage } from './services/browserFileStorage';
import { createBrowserPhotoPicker, pickBrowserDocument } from './services/browserPickers';
import { createBrowserSharing } from './services/browserSharing';
import { createBrowserSqliteConnection } from './services/browserSqlite';
import { captureBrowserView } from './services/browserViewCapture';

export interface PreviewServices extends PlatformServices {
  files: BrowserFileStorage;
}

/** Browser stand-ins for the device services. If `isPersistent`, data is kept in IndexedDB. */
export async function createPreviewServices({
  isPersistent,
}: {
  isPersistent: boolean;
}): Promise<PreviewServices> {
  const [files, connection] = await Promise.all([
    BrowserFileStorage.open(isPersistent),
    createBrowserSqliteConnection(isPersistent),
  ]);

  return {
    appVersion: appConfig.expo.version,
    files,
    photoPicker: createBrowserPhotoPicker(files),
    sharing: createBrowserSharing(files),
    datePicker: { presentation: 'inline', Component: BrowserDatePicker },
    openSqliteConnection: async () => connection,
    async encodeJpeg(sourceUri, options) {
      const image = await encodeJpeg(sourceUri, options);
      return { ...image, uri: await files.downloadTemporaryFile(image.uri) };
    },
    captureView: async (viewRef, pixelSize) =>
      files.downloadTemporaryFile(await captureBrowserView(viewRef, pixelSize)),
    pickDocument: () => pickBrowserDocument(files),
    copyText: (text) => navigator.clipboard.writeText(text),
    getRegionCurrencySymbol: () => null,
    getCurrentTime: () => new Date(),
    generateId: () => crypto.randomUUID(),
    // A browser tab has no counterpart of these.
    playLightHaptic: () => {},
    setKeepAwake: async () => {},
    openSystemSettings: async () => {},
    hideSplashScreen: () => {},
  };
}
