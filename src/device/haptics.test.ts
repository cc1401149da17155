import { impactAsync } from 'expo-haptics';
import { playLightHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
}));

it('plays a light impact', () => {
  impactAsync.mockResolvedValue(undefined);

  playLightHaptic();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('handles a rejection of the native call', async () => {
  const rejectedPromise = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(rejectedPromise, 'catch');
  impactAsync.mockReturnValue(rejectedPromise);

  playLightHaptic();

  await expect(catchSpy.mock.results[0].value).resolves.toBeUndefined();
});
