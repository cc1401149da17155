import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Platform } from 'react-native';
import { createDeviceServices } from './createDeviceServices';
import { DialogDatePicker } from './DialogDatePicker';
import { InlineDatePicker } from './InlineDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('keeps the splash screen visible', () => {
  createDeviceServices();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('hides the splash screen on request', () => {
  createDeviceServices().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('opens a new connection to spruebook.db', async () => {
  await createDeviceServices().openSqliteConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('spruebook.db', { useNewConnection: true });
});

it('provides an inline date picker on iOS and a dialog on Android', () => {
  const expectedDatePicker = Platform.select({
    ios: { presentation: 'inline', Component: InlineDatePicker },
    android: { presentation: 'dialog', Component: DialogDatePicker },
  });

  expect(createDeviceServices().datePicker).toEqual(expectedDatePicker);
});

it('reads appVersion from the Expo configuration', () => {
  expect(createDeviceServices().appVersion).toBe('2.3.4');
});

it('generates IDs with expo-crypto', () => {
  expect(createDeviceServices().generateId()).toBe('native-uuid');
});

it('opens the system settings of the app', async () => {
  await createDeviceServices().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
