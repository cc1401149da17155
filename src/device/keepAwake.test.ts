import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('activates keep-awake when isEnabled is true', async () => {
  await setKeepAwake(true);

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

it('deactivates keep-awake when isEnabled is false', async () => {
  await setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
