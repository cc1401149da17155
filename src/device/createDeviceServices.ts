import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Platform } from 'react-native';
import type { PlatformServices } from '../services/platformServices';
import { copyText } from './clipboard';
import { DialogDatePicker } from './DialogDatePicker';
import { saveToDirectory } from './directoryExport';
import { pickDocument } from './documentPicker';
import { fileStorage } from './fileStorage';
import { playLightHaptic } from './haptics';
import { encodeJpeg } from './imageEncoder';
import { InlineDatePicker } from './InlineDatePicker';
import { setKeepAwake } from './keepAwake';
import { getRegionCurrencySymbol } from './locale';
import { photoPicker } from './photoPicker';
import { shareFile, shareText } from './shareSheet';
import { captureView } from './viewCapture';

const DATABASE_NAME = 'spruebook.db';

/** Call before the first render: it keeps the splash screen visible until `hideSplashScreen`. */
export function createDeviceServices(): PlatformServices {
  void SplashScreen.preventAutoHideAsync();

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    files: fileStorage,
    photoPicker,
    sharing: { shareFile, shareText, saveToDirectory },
    datePicker:
      Platform.OS === 'ios'
        ? { presentation: 'inline', Component: InlineDatePicker }
        : { presentation: 'dialog', Component: DialogDatePicker },
    // The app opens the database again after Android recreates its activity. By default both handles
    // share one native connection, which closes when the first handle is garbage-collected.
    openSqliteConnection: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
    encodeJpeg,
    captureView,
    pickDocument,
    copyText,
    playLightHaptic,
    setKeepAwake,
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
    getRegionCurrencySymbol,
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
  };
}
