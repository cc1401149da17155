import { setStringAsync } from 'expo-clipboard';
import { copyText } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('writes text to the clipboard', async () => {
  await copyText('C1 White');

  expect(setStringAsync).toHaveBeenCalledWith('C1 White');
});
